import classes from './table.module.css';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import type { Column } from './types';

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
            <TableHeader key={column.label} column={column} />
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <TableRow key={getRowId(row)} row={row} columns={columns} />
        ))}
      </tbody>
    </table>
  );
}
