import { UnstyledButton, VisuallyHidden } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiUnfoldMoreHorizontal } from '@mdi/js';

import { Icon } from '../Icon';
import { getCellAttributes } from './cellAttributes';
import classes from './table.module.css';
import type { Column, TableSource } from './types';

interface Props<Row, Key extends string> {
  column: Column<Row, Key>;
  /** Without it, the column cannot be sorted. */
  source?: TableSource<Row, Key>;
}

export function TableHeader<Row, Key extends string>({ column, source }: Props<Row, Key>) {
  const { label, sortKey, firstDirection = 'asc' } = column;
  if (!sortKey || !source) {
    return (
      <th scope="col" {...getCellAttributes(column)}>
        {column.isLabelHidden ? <VisuallyHidden>{label}</VisuallyHidden> : label}
      </th>
    );
  }
  const isSorted = source.sort === sortKey;
  const { name, icon, opposite } = DIRECTIONS[source.direction];
  return (
    <th scope="col" aria-sort={isSorted ? name : undefined} {...getCellAttributes(column)}>
      <UnstyledButton
        className={classes.sortButton}
        onClick={() =>
          source.setSort({ sort: sortKey, direction: isSorted ? opposite : firstDirection })
        }
      >
        {label}
        <Icon path={isSorted ? icon : mdiUnfoldMoreHorizontal} size={15} />
      </UnstyledButton>
    </th>
  );
}

const DIRECTIONS = {
  asc: { name: 'ascending', icon: mdiArrowUp, opposite: 'desc' },
  desc: { name: 'descending', icon: mdiArrowDown, opposite: 'asc' },
} as const;
