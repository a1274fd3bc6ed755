import { Box } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import {
  AddButton,
  ArchivePill,
  buildActionsColumn,
  Card,
  type Column,
  Page,
  Pill,
  QueryState,
  SummaryTable,
  TitleCell,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useIsAdmin, useRecordSite } from '../../../shared/session/workspace';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { formatRollerSize, SLOT_LABELS } from '../../../shared/utils/idlerLabels';
import { getRollerPath } from '../../../shared/utils/paths';
import { StationLabelButton } from '../../labels';
import { RollerActions } from '../components/rollers/RollerActions';
import { listEmptySlots, RollerDialog } from '../components/rollers/RollerDialog';
import { RollerSetDiagram } from '../components/RollerSetDiagram';
import { describeRollerStatus } from '../components/rollerStatus';
import { EditStationDialog, StationActions } from '../components/stations/StationActions';
import { describeLocation } from '../location';
import { REGISTER_LINK } from '../paths';
import type { Roller } from '../rollerApi';
import { getStationQuery, type Station } from '../stationApi';

const COLUMNS: Column<Roller>[] = [
  {
    label: 'Slot',
    render: ({ id, slot }) => <TitleCell title={SLOT_LABELS[slot]} to={getRollerPath(id)} />,
  },
  {
    label: 'Part',
    render: (roller) => (
      <TitleCell
        title={roller.partNumber}
        subtitle={`${formatRollerSize(roller)} · ${roller.bearing}`}
      />
    ),
  },
  {
    label: 'Installed',
    render: ({ installedAt }) => (installedAt ? formatCalendarDate(installedAt) : 'Not known'),
  },
  { label: 'Status', render: (roller) => <Pill {...describeRollerStatus(roller)} /> },
];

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
      actions={
        station && (
          <>
            <StationLabelButton station={station} />
            {isAdmin && <StationActions station={station} onEdit={editing.open} />}
          </>
        )
      }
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
  const actionsColumn = buildActionsColumn((roller: Roller) => (
    <RollerActions roller={roller} onEdit={() => dialog.open(roller)} />
  ));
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
      <SummaryTable
        label="Rollers"
        columns={isAdmin ? [...COLUMNS, actionsColumn] : COLUMNS}
        rows={station.rollers}
        getRowId={(roller) => roller.id}
      />
      {dialog.isOpen && (
        <RollerDialog station={station} roller={dialog.subject} onClose={dialog.close} />
      )}
    </Card>
  );
}
