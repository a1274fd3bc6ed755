import { Stack } from '@mantine/core';
import { mdiCalendarClockOutline, mdiCheck } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '../../../shared/api/types';
import { Card, Notice, QueryState } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { getScheduleQuery } from '../scheduleApi';
import { DueList } from './DueList';
import { OnTimeShare } from './OnTimeShare';

export function ScheduleCard() {
  const query = useQuery(getScheduleQuery(useSite().id));
  return (
    <Card title="Inspections due" isFlush={!query.data}>
      <QueryState query={query} loadingRowCount={2}>
        {(schedule) => <ScheduleSummary schedule={schedule} />}
      </QueryState>
    </Card>
  );
}

function ScheduleSummary({ schedule }: { schedule: Schemas['SiteSchedule'] }) {
  const [earliest] = schedule.templates;
  if (!earliest) {
    return (
      <Notice tone="info" icon={mdiCalendarClockOutline}>
        No template has an interval yet. An administrator sets one on the template’s page.
      </Notice>
    );
  }
  const dueTemplates = schedule.templates.filter(({ state }) => state !== 'done');
  return (
    <Stack gap="lg">
      <OnTimeShare schedule={schedule} />
      {dueTemplates.length > 0 ? (
        <DueList templates={dueTemplates} />
      ) : (
        <Notice tone="ok" icon={mdiCheck}>
          Nothing is due. Next: {earliest.conveyorCode} · {earliest.templateName}, on{' '}
          {formatCalendarDate(earliest.dueOn)}.
        </Notice>
      )}
    </Stack>
  );
}
