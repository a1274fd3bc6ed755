import { Box } from '@mantine/core';
import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import classes from './status.module.css';

interface Props {
  tone: Tone;
  icon?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, icon, action, children }: Props) {
  const isWarning = tone === 'critical' || tone === 'corrective';
  return (
    <div className={classes.notice} data-tone={tone} role={tone === 'critical' ? 'alert' : 'note'}>
      <Icon path={icon ?? (isWarning ? mdiAlertCircleOutline : mdiInformationOutline)} />
      <Box flex={1} miw={0}>
        {children}
      </Box>
      {action}
    </div>
  );
}
