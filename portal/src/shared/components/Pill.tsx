import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import classes from './status.module.css';

export interface PillProps {
  tone: Tone;
  icon?: string;
  label: ReactNode;
}

export function Pill({ tone, icon, label }: PillProps) {
  return (
    <span className={classes.pill} data-tone={tone}>
      {icon && <Icon path={icon} size={15} />}
      {label}
    </span>
  );
}
