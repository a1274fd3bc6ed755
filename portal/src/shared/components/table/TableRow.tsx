import type { MouseEvent, ReactNode } from 'react';

import { getCellAttributes } from './cellAttributes';
import type { Column } from './types';

interface Props<Row> {
  row: Row;
  columns: Column<Row>[];
  isSelected?: boolean;
  /** Goes in a cell before the columns. */
  checkbox?: ReactNode;
}

function followRowLink({ target, currentTarget: row }: MouseEvent<HTMLElement>): void {
  const element = target as HTMLElement;
  // React also bubbles clicks from a row's menus, which are outside it in the DOM.
  if (!row.contains(element) || element.closest('a, button, input, [data-selection]')) return;
  if (getSelection()?.isCollapsed) row.querySelector<HTMLElement>('[data-row-link]')?.click();
}

export function TableRow<Row>({ row, columns, isSelected, checkbox }: Props<Row>) {
  return (
    <tr data-selected={isSelected || undefined} onClick={followRowLink}>
      {checkbox && (
        <td data-compact data-selection>
          {checkbox}
        </td>
      )}
      {columns.map((column) => (
        <td key={column.label} {...getCellAttributes(column)}>
          {column.render(row)}
        </td>
      ))}
    </tr>
  );
}
