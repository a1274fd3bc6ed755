import type { ReactNode } from 'react';

import type { Column } from './types';

/** The last column, for each row's `ActionMenu`. */
export function buildActionsColumn<Row>(render: (row: Row) => ReactNode): Column<Row, never> {
  return { label: 'Actions', isLabelHidden: true, isCompact: true, render };
}
