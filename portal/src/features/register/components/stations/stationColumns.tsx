import { Group, Text } from '@mantine/core';
import { Link, useLocation } from 'react-router';

import type { Schemas } from '../../../../shared/api/types';
import { type Column, Pill, TextCell, TitleCell } from '../../../../shared/components';
import { formatChainage, POSITION_LABELS, SLOT_LABELS } from '../../../../shared/utils/idlerLabels';
import { getRollerPath } from '../../../../shared/utils/paths';
import { getStationPath } from '../../paths';
import type { Station } from '../../stationApi';
import classes from '../register.module.css';
import { describeRollerStatus, listRollersInUse } from '../rollerStatus';

function SlotLinks({ station }: { station: Station }) {
  const location = useLocation();
  const rollers = listRollersInUse(station);
  if (rollers.length === 0) {
    return (
      <Text inherit c="dimmed">
        No rollers
      </Text>
    );
  }
  return (
    <Group gap={4}>
      {rollers.map((roller) => {
        const { tone, icon, label } = describeRollerStatus(roller);
        const slot = SLOT_LABELS[roller.slot];
        return (
          <Link
            key={roller.id}
            className={classes.slotLink}
            to={getRollerPath(roller.id)}
            state={{ origin: location }}
            aria-label={`${station.code} ${slot}: ${label}`}
            title={label}
          >
            <Pill tone={tone} icon={icon} label={slot} />
          </Link>
        );
      })}
    </Group>
  );
}

export const STATION_COLUMNS: Column<Station, Schemas['StationSort']>[] = [
  {
    label: 'Station',
    sortKey: 'code',
    render: ({ id, code, conveyorCode, position }) => (
      <TitleCell
        title={code}
        subtitle={`${conveyorCode} · ${POSITION_LABELS[position]}`}
        to={getStationPath(id)}
      />
    ),
  },
  { label: 'Chainage', sortKey: 'chainage', render: ({ chainage }) => formatChainage(chainage) },
  { label: 'Rollers', render: (station) => <SlotLinks station={station} /> },
  {
    label: 'Part',
    isSecondary: true,
    render: (station) => {
      const partNumbers = new Set(listRollersInUse(station).map(({ partNumber }) => partNumber));
      return <TextCell>{[...partNumbers].join(', ')}</TextCell>;
    },
  },
];
