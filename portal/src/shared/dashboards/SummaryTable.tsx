import type { Column } from '../components';
import { followRowLink } from '../components/table/DataTable';
import classes from '../components/table/table.module.css';
import { getCellAttributes } from '../components/table/TableHeader';

interface Props<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowId: (row: Row) => string;
}

/** A few rows, without sorting or paging. Put it in a flush `Card`. */
export function SummaryTable<Row>({ label, columns, rows, getRowId }: Props<Row>) {
  return (
    <table className={classes.table} aria-label={label}>
      <thead>
        <tr>
          {columns.map((column) => (
            <th key={column.label} scope="col" {...getCellAttributes(column)}>
              {column.label}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={getRowId(row)} onClick={followRowLink}>
            {columns.map((column) => (
              <td key={column.label} {...getCellAttributes(column)}>
                {column.render(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
