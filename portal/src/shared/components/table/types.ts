import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';

export const PAGE_SIZE = 25;

export interface Sort<Key extends string = string> {
  sort: Key;
  direction: Schemas['SortDirection'];
}

export interface Column<Row, Key extends string = string> {
  label: string;
  render: (row: Row) => ReactNode;
  /** Makes the column sortable. */
  sortKey?: Key;
  /** The direction of the first click. Ascending by default. */
  firstDirection?: Sort['direction'];
  /** As narrow as its content, on one line. */
  isCompact?: boolean;
  isNumeric?: boolean;
  /** Left out on narrow screens. */
  isSecondary?: boolean;
  isLabelHidden?: boolean;
}

/** What `useServerTable` and `useLocalTable` give to `DataTable`. */
export interface TableSource<Row, Key extends string = string> extends Sort<Key> {
  query: UseQueryResult<unknown>;
  rows: Row[];
  totalCount: number;
  pageIndex: number;
  setSort: (sort: Sort<Key>) => void;
  /** Undefined on the first page. */
  showPreviousPage?: () => void;
  /** Undefined on the last page. */
  showNextPage?: () => void;
}

export interface RowSelection<Row> {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  isSelectable: (row: Row) => boolean;
  getLabel: (row: Row) => string;
}
