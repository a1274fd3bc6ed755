import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './table/table.module.css';

interface Props {
  isFiltered: boolean;
  onReset: () => void;
  children: ReactNode;
}

export function FilterBar({ isFiltered, onReset, children }: Props) {
  return (
    <div className={classes.toolbar} role="search" data-print="hidden">
      {children}
      {isFiltered && (
        <Button size="xs" variant="subtle" onClick={onReset}>
          Reset
        </Button>
      )}
    </div>
  );
}
