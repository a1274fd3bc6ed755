import { Box, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import {
  AddButton,
  ArchivePill,
  Card,
  Page,
  Pill,
  QueryState,
  TitleCell,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useRecordSite } from '../../../shared/session/workspace';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { formatRollerSize, SLOT_LABELS } from '../../../shared/utils/idlerLabels';
import { PlainTable } from '../components/PlainTable';
import { RollerActions } from '../components/rollers/RollerActions';
import { listEmptySlots, RollerDialog } from '../components/rollers/RollerDialog';
import { RollerSetDiagram } from '../components/RollerSetDiagram';
import { describeRollerStatus } from '../components/rollerStatus';
import { EditStationDialog, StationActions } from '../components/stations/StationActions';
import { useIsAdmin } from '../hooks/useIsAdmin';
import { describeLocation } from '../location';
import { getRollerPath, REGISTER_LINK } from '../paths';
import type { Roller } from '../rollerApi';
import { getStationQuery, type Station } from '../stationApi';

export function StationPage() {
  const query = useQuery(getStationQuery(useParams().stationId!));
  const station = query.data;
  const isAdmin = useIsAdmin();
  const [isEditing, editing] = useDisclosure();
  useRecordSite(station?.siteId);
  return (
    <Page
      title={station ? `Station ${station.code}` : 'Station'}
      description={station && describeLocation(station)}
      parent={REGISTER_LINK}
      badges={station && <ArchivePill archivedAt={station.archivedAt} />}
      actions={station && isAdmin && <StationActions station={station} onEdit={editing.open} />}
    >
      <QueryState query={query} isPage>
        {(station) => <StationRollers station={station} />}
      </QueryState>
      {station && isEditing && <EditStationDialog station={station} onClose={editing.close} />}
    </Page>
  );
}

function StationRollers({ station }: { station: Station }) {
  const isAdmin = useIsAdmin();
  const dialog = useDialog<Roller>();
  const canAdd = isAdmin && listEmptySlots(station).length > 0;
  return (
    <Card
      title="Rollers"
      description="From left to right, facing belt travel"
      action={canAdd && <AddButton label="Add roller" onClick={() => dialog.open()} />}
      isFlush
    >
      <Box p={20} pt={4}>
        <RollerSetDiagram station={station} />
      </Box>
      <PlainTable
        label="Rollers"
        isFullHeight
        headers={['Slot', 'Part', 'Installed', 'Status']}
        rows={station.rollers.map((roller) => [
          <TitleCell key="slot" title={SLOT_LABELS[roller.slot]} to={getRollerPath(roller.id)} />,
          <TitleCell
            key="part"
            title={roller.partNumber}
            subtitle={`${formatRollerSize(roller)} · ${roller.bearing}`}
          />,
          roller.installedAt ? formatCalendarDate(roller.installedAt) : 'Not known',
          <Group key="status" justify="space-between" wrap="nowrap">
            <Pill {...describeRollerStatus(roller)} />
            {isAdmin && <RollerActions roller={roller} onEdit={() => dialog.open(roller)} />}
          </Group>,
        ])}
      />
      {dialog.isOpen && (
        <RollerDialog station={station} roller={dialog.subject} onClose={dialog.close} />
      )}
    </Card>
  );
}
