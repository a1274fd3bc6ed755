import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

import type { SiteEvent } from '../../../shared/api/types';
import { Card, Coordinates, FactList } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { formatChainage, POSITION_LABELS, SLOT_LABELS } from '../../../shared/utils/idlerLabels';
import { getRollerPath } from '../../../shared/utils/paths';
import { formatConveyor } from '../../../shared/utils/text';

export function EventFacts({ event }: { event: SiteEvent }) {
  const { station, fault } = event;
  return (
    <Card title="Details">
      <FactList
        facts={{
          Site: useSite().name,
          Conveyor: formatConveyor(event.conveyorCode, event.conveyorName),
          Station: station && `${station.code} · ${POSITION_LABELS[station.position]}`,
          Chainage: station && formatChainage(station.chainage),
          Roller: fault && (
            <Anchor component={Link} to={getRollerPath(fault.rollerId)} inherit fw={600}>
              {SLOT_LABELS[fault.slot]} roller’s history
            </Anchor>
          ),
          Part: fault?.partNumber,
          Inspection: event.inspection?.templateName,
          Location: <Coordinates lat={event.lat} lng={event.lng} />,
        }}
      />
    </Card>
  );
}
