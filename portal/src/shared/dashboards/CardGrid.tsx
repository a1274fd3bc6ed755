import type { ReactNode } from 'react';

import classes from './dashboards.module.css';

/** Two cards to a row, or one on small screens. */
export function CardGrid({ children }: { children: ReactNode }) {
  return <div className={classes.grid}>{children}</div>;
}
