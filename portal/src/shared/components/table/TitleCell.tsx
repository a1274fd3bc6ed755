import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import classes from './table.module.css';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** An `IconTile` or an avatar. */
  leading?: ReactNode;
  /** The row's page. A click anywhere in the row follows this link. */
  to?: string;
}

export function TitleCell({ title, subtitle, leading, to }: Props) {
  const location = useLocation();
  return (
    <Group gap={12} wrap="nowrap">
      {leading}
      <div className={classes.cellText}>
        {to ? (
          <Link className={classes.cellTitle} to={to} state={{ origin: location }} data-row-link>
            {title}
          </Link>
        ) : (
          <span className={classes.cellTitle}>{title}</span>
        )}
        {subtitle && (
          <Text size="xs" c="dimmed">
            {subtitle}
          </Text>
        )}
      </div>
    </Group>
  );
}
