import { Table } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './register.module.css';

interface Props {
  label: string;
  headers: string[];
  rows: ReactNode[][];
  /** Otherwise a long table scrolls under its header. */
  isFullHeight?: boolean;
}

/** A few rows that need no sorting or paging. */
export function PlainTable({ label, headers, rows, isFullHeight }: Props) {
  return (
    <div
      className={classes.tableFrame}
      data-full-height={isFullHeight}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      <Table
        className={classes.table}
        stickyHeader
        borderColor="var(--color-divider)"
        data={{ head: headers, body: rows }}
      />
    </div>
  );
}
