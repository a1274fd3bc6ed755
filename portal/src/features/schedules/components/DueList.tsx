import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCalendarToday, mdiClockAlertOutline } from '@mdi/js';

import type { Schemas } from '../../../shared/api/types';
import { Pill, TitleCell } from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { formatInterval } from '../../../shared/utils/intervals';
import { formatCount } from '../../../shared/utils/text';

type ScheduledTemplate = Schemas['ScheduledTemplate'];

const COLLAPSED_COUNT = 5;

export function DueList({ templates }: { templates: ScheduledTemplate[] }) {
  const [isExpanded, { toggle }] = useDisclosure();
  return (
    <Stack gap={14}>
      {(isExpanded ? templates : templates.slice(0, COLLAPSED_COUNT)).map((template) => (
        <DueRow key={template.templateId} template={template} />
      ))}
      {templates.length > COLLAPSED_COUNT && (
        <Button variant="default" size="xs" aria-expanded={isExpanded} onClick={toggle}>
          {isExpanded ? 'Show fewer' : `Show all ${templates.length}`}
        </Button>
      )}
    </Stack>
  );
}

function DueRow({ template }: { template: ScheduledTemplate }) {
  const { formatDay, getPastDate } = useSiteDates();
  const { lastDoneAt, dueOn, overdueDays } = template;
  const lastDone = lastDoneAt ? `last done ${formatDay(lastDoneAt)}` : 'not done yet';
  const dueLabel = dueOn === getPastDate(0) ? 'Due today' : `Due by ${formatCalendarDate(dueOn)}`;
  return (
    <Group justify="space-between" gap={8}>
      <TitleCell
        title={`${template.conveyorCode} · ${template.templateName}`}
        subtitle={`${formatInterval(template.intervalDays)} · ${lastDone}`}
        to={`/inspections?conveyorId=${template.conveyorId}`}
      />
      {template.state === 'overdue' ? (
        <Pill
          tone="corrective"
          icon={mdiClockAlertOutline}
          label={`${formatCount(overdueDays, 'day')} overdue`}
        />
      ) : (
        <Pill tone="info" icon={mdiCalendarToday} label={dueLabel} />
      )}
    </Group>
  );
}
