import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './table.module.css';

interface Props {
  selectedCount: number;
  onClear: () => void;
  /** The actions for the selected rows. */
  children: ReactNode;
}

/** Floats at the bottom of the window while rows are selected. */
export function SelectionBar({ selectedCount, onClear, children }: Props) {
  if (selectedCount === 0) return null;
  return (
    <div className={classes.selectionBar} role="region" aria-label="Selection" data-print="hidden">
      <Text size="sm" fw={600} mr="md">
        {selectedCount} selected
      </Text>
      <Button variant="default" onClick={onClear}>
        Clear
      </Button>
      {children}
    </div>
  );
}
