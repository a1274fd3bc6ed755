import { Button, Checkbox } from '@mantine/core';
import { mdiFilterOffOutline } from '@mdi/js';

import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { QueryState } from '../QueryState';
import classes from './table.module.css';
import { TableFooter } from './TableFooter';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import type { Column, RowSelection, TableSource } from './types';

interface Props<Row, Key extends string> {
  label: string;
  source: TableSource<Row, Key>;
  columns: Column<Row, NoInfer<Key>>[];
  getRowId: (row: Row) => string;
  empty: EmptyStateProps;
  /** Give it while filters are set: an empty table then offers to reset them. */
  onResetFilters?: () => void;
  selection?: RowSelection<Row>;
}

/** A sortable, paged table with its loading, failed and empty states. Put it in a flush `Card`. */
export function DataTable<Row, Key extends string>(props: Props<Row, Key>) {
  const { source, empty, onResetFilters } = props;
  return (
    <QueryState query={source.query}>
      {() => {
        if (source.totalCount > 0) return <PagedTable {...props} />;
        if (!onResetFilters) return <EmptyState {...empty} />;
        return (
          <EmptyState
            icon={mdiFilterOffOutline}
            tone="neutral"
            title="Nothing matches"
            message="Try other words, or widen the filters."
            action={<Button onClick={onResetFilters}>Reset filters</Button>}
          />
        );
      }}
    </QueryState>
  );
}

function PagedTable<Row, Key extends string>(props: Props<Row, Key>) {
  const { label, source, columns, getRowId, selection } = props;
  const selectedIds = selection?.selectedIds ?? [];
  const selectableIds = selection ? source.rows.filter(selection.isSelectable).map(getRowId) : [];
  const selectedCount = selectableIds.filter((id) => selectedIds.includes(id)).length;

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    selection?.onChange(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  return (
    <>
      <div className={classes.scroller}>
        <table
          className={classes.table}
          aria-label={label}
          aria-busy={source.query.isPlaceholderData}
        >
          <thead>
            <tr>
              {selection && (
                <th scope="col" data-compact>
                  <Checkbox
                    aria-label="Select all on this page"
                    disabled={selectableIds.length === 0}
                    checked={selectedCount > 0 && selectedCount === selectableIds.length}
                    indeterminate={selectedCount > 0 && selectedCount < selectableIds.length}
                    onChange={() => setSelected(selectableIds, selectedCount === 0)}
                  />
                </th>
              )}
              {columns.map((column) => (
                <TableHeader key={column.label} column={column} source={source} />
              ))}
            </tr>
          </thead>
          <tbody>
            {source.rows.map((row) => {
              const id = getRowId(row);
              const isSelected = selectedIds.includes(id);
              const checkbox = selection && (
                <Checkbox
                  aria-label={`Select ${selection.getLabel(row)}`}
                  disabled={!selection.isSelectable(row)}
                  checked={isSelected}
                  onChange={() => setSelected([id], !isSelected)}
                />
              );
              return (
                <TableRow
                  key={id}
                  row={row}
                  columns={columns}
                  isSelected={isSelected}
                  checkbox={checkbox}
                />
              );
            })}
          </tbody>
        </table>
      </div>
      <TableFooter source={source} />
    </>
  );
}
