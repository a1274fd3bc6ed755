import type { ReactNode } from 'react';

import classes from './table.module.css';

/** For text that users have typed, where one long word must not widen the table. */
export function TextCell({ children }: { children: ReactNode }) {
  return <div className={classes.cellText}>{children}</div>;
}
