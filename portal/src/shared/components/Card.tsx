import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './Card.module.css';

interface Props {
  title?: string;
  description?: ReactNode;
  action?: ReactNode;
  /** For tables and lists whose rows reach the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, description, action, isFlush, children }: Props) {
  return (
    <section className={classes.card} aria-label={title}>
      {title && (
        <div className={classes.header}>
          <div>
            <Title order={2}>{title}</Title>
            {description && (
              <Text size="sm" c="dimmed">
                {description}
              </Text>
            )}
          </div>
          {action}
        </div>
      )}
      <div className={classes.body} data-flush={isFlush || undefined}>
        {children}
      </div>
    </section>
  );
}

/** A main column of cards and a narrow one, which moves below it on small screens. */
export function CardColumns({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  return (
    <div className={classes.columns}>
      <Stack>{children}</Stack>
      <Stack>{aside}</Stack>
    </div>
  );
}
