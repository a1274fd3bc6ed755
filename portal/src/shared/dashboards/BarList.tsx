import { Text } from '@mantine/core';
import { Link } from 'react-router';

import classes from './dashboards.module.css';
import type { RowsLink } from './useRowsLink';

interface Bar {
  label: string;
  description?: string;
  segments: { size: number; color: string }[];
  value: string;
  caption?: string;
  link: RowsLink;
}

const sumSizes = ({ segments }: Bar) => segments.reduce((sum, { size }) => sum + size, 0);

interface Props {
  bars: Bar[];
  /** The size that fills a track. By default, that of the longest bar. */
  maxSize?: number;
}

/** Horizontal bars. Put it in a flush `Card`. */
export function BarList({ bars, maxSize = Math.max(...bars.map(sumSizes)) }: Props) {
  return (
    <ul className={classes.bars}>
      {bars.map(({ label, description, segments, value, caption, link }) => (
        <li key={label}>
          <Link className={classes.bar} {...link}>
            <TwoLines first={label} second={description} />
            <span className={classes.track}>
              {segments
                .filter(({ size }) => size > 0)
                .map(({ size, color }) => (
                  <span
                    key={color}
                    style={{ background: color, width: `${(100 * size) / maxSize}%` }}
                  />
                ))}
            </span>
            <div className={classes.value}>
              <TwoLines first={value} second={caption} />
            </div>
          </Link>
        </li>
      ))}
    </ul>
  );
}

function TwoLines({ first, second }: { first: string; second?: string }) {
  return (
    <div style={{ overflowWrap: 'anywhere' }}>
      <Text size="sm" fw={600}>
        {first}
      </Text>
      {second && (
        <Text size="xs" c="dimmed">
          {second}
        </Text>
      )}
    </div>
  );
}
