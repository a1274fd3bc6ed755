import type { Column } from './types';

/** What table.module.css styles a column's header and cells by. */
export function getCellAttributes<Row>({ isCompact, isNumeric, isSecondary }: Column<Row>) {
  return {
    'data-compact': isCompact || undefined,
    'data-numeric': isNumeric || undefined,
    'data-secondary': isSecondary || undefined,
  };
}
