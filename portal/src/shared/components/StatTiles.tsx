import { Box, Text, UnstyledButton } from '@mantine/core';

import type { Tone } from '../theme/theme';
import { formatNumber } from '../utils/text';
import classes from './Card.module.css';
import { IconTile } from './IconTile';

export interface Stat {
  label: string;
  /** Undefined while it is unknown. */
  value: number | string | undefined;
  caption?: string;
  icon?: string;
  tone?: Tone;
  /** Opens the rows behind the figure. */
  onClick?: () => void;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  return (
    <div className={classes.tiles}>
      {stats.map(({ label, value, caption, icon, tone = 'neutral', onClick }) => {
        const Tile = onClick ? UnstyledButton : Box;
        return (
          <Tile key={label} className={classes.tile} onClick={onClick}>
            <Text size="sm" c="dimmed" pr={icon ? 36 : 0}>
              {label}
            </Text>
            <div className={classes.tileValue}>
              {typeof value === 'number' ? formatNumber(value) : (value ?? '–')}
            </div>
            {caption && (
              <Text size="xs" c="dimmed">
                {caption}
              </Text>
            )}
            {icon && (
              <span className={classes.tileIcon}>
                <IconTile icon={icon} tone={tone} size={34} />
              </span>
            )}
          </Tile>
        );
      })}
    </div>
  );
}
