import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import classes from './status.module.css';

export interface PillProps {
  tone: Tone;
  icon?: string;
  label: ReactNode;
  /** For a label that users have typed, which may be longer than a line. */
  canWrap?: boolean;
}

export function Pill({ tone, icon, label, canWrap }: PillProps) {
  return (
    <span className={classes.pill} data-tone={tone} data-wrap={canWrap || undefined}>
      {icon && <Icon path={icon} size={15} />}
      {label}
    </span>
  );
}
