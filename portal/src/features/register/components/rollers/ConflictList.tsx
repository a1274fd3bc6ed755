import { Button, Group, Stack } from '@mantine/core';
import { mdiCallSplit } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { Card, IconTile, TitleCell } from '../../../../shared/components';
import { useSite } from '../../../../shared/session/workspace';
import { formatCalendarDate } from '../../../../shared/utils/dates';
import { SLOT_LABELS } from '../../../../shared/utils/idlerLabels';
import { getRollerPath } from '../../../../shared/utils/paths';
import { formatCount } from '../../../../shared/utils/text';
import { getConflictsQuery } from '../../rollerApi';

export function ConflictList() {
  const { data: conflicts } = useQuery(getConflictsQuery(useSite().id));
  if (!conflicts?.totalCount) return null;
  return (
    <Card
      title={`${formatCount(conflicts.totalCount, 'replacement')} to review`}
      description="Each was logged for a roller that someone else had just changed. It does not count until you confirm it."
    >
      <Stack gap={12}>
        {conflicts.items.map(({ replacement, conveyorCode, stationCode, slot }) => (
          <Group key={replacement.id} justify="space-between" wrap="nowrap">
            <TitleCell
              title={`${conveyorCode} · ${stationCode} · ${SLOT_LABELS[slot]}`}
              subtitle={`${replacement.newPartNumber} on ${formatCalendarDate(replacement.replacedAt)}, logged by ${replacement.loggedByName}`}
              leading={<IconTile icon={mdiCallSplit} tone="corrective" size={36} />}
            />
            <Button
              component={Link}
              to={getRollerPath(replacement.rollerId)}
              size="xs"
              variant="light"
              flex="none"
            >
              Review
            </Button>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
