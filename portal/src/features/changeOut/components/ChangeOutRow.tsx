import { Checkbox, Stack, Text } from '@mantine/core';
import { memo } from 'react';

import { Pill, TextCell, TitleCell } from '../../../shared/components';
import { formatDays } from '../../../shared/dashboards';
import {
  FAULT_TYPE_LABELS,
  formatChainage,
  POSITION_LABELS,
  SEVERITIES,
  SLOT_LABELS,
} from '../../../shared/utils/idlerLabels';
import { getRollerPath } from '../../../shared/utils/paths';
import type { ChangeOutItem } from '../changeOutApi';
import type { SetTicked } from '../useTicks';
import classes from './changeOut.module.css';

interface Props {
  item: ChangeOutItem;
  isTicked: boolean;
  setTicked: SetTicked;
}

/** Memoised, because a tick would otherwise redraw a thousand rows. */
export const ChangeOutRow = memo(function ChangeOutRow({ item, isTicked, setTicked }: Props) {
  const slot = SLOT_LABELS[item.slot];
  const position = POSITION_LABELS[item.position];
  return (
    <tr data-selected={isTicked || undefined}>
      <td data-compact>
        <div data-print="hidden">
          <Checkbox
            aria-label={`${item.conveyorCode} ${item.stationCode} ${position} ${slot}`}
            checked={isTicked}
            onChange={() => setTicked([item], !isTicked)}
          />
        </div>
        <span className={classes.tickBox}>{isTicked && '✓'}</span>
      </td>
      <td className={classes.station}>
        <TitleCell
          title={item.stationCode}
          subtitle={
            <>
              <span className={classes.conveyorCode}>{item.conveyorCode} · </span>
              {position}
            </>
          }
          to={getRollerPath(item.rollerId)}
        />
      </td>
      <td data-compact data-numeric>
        {formatChainage(item.chainage)}
      </td>
      <td data-compact>{slot}</td>
      <td>
        <Reasons {...item} />
      </td>
      <td className={classes.part}>
        <TextCell>
          {item.partNumber}
          <Text size="xs" c="dimmed">
            {item.itemNumber ?? 'No item number'}
          </Text>
        </TextCell>
      </td>
    </tr>
  );
});

function Reasons({ faults, isPastRatedLife, ageDays, ratedLifeDays }: ChangeOutItem) {
  return (
    <Stack gap={4} align="start">
      {faults.map(({ id, type, severity, comment }) => (
        <div key={id}>
          <Pill
            {...SEVERITIES[severity]}
            label={`${FAULT_TYPE_LABELS[type]} · ${SEVERITIES[severity].label.toLowerCase()}`}
          />
          {comment && (
            <Text size="xs" c="dimmed" className={classes.comment}>
              {comment}
            </Text>
          )}
        </div>
      ))}
      {isPastRatedLife && faults.length === 0 && (
        <div>
          Past rated life
          <Text size="xs" c="dimmed">
            {formatDays(ageDays!)}, rated {formatDays(ratedLifeDays)}
          </Text>
        </div>
      )}
    </Stack>
  );
}
