import { Anchor, Group, Progress, Stack, Text } from '@mantine/core';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { Link } from 'react-router';

import { Card, FactList } from '../../../../shared/components';
import { useSiteDates } from '../../../../shared/hooks/useSiteDates';
import { tones } from '../../../../shared/theme/theme';
import { formatCalendarDate } from '../../../../shared/utils/dates';
import { formatRollerSize } from '../../../../shared/utils/idlerLabels';
import { formatCount, formatNumber } from '../../../../shared/utils/text';
import { getStationPath } from '../../paths';
import type { RollerDetail } from '../../rollerApi';
import { RollerSetDiagram } from '../RollerSetDiagram';

function ServiceLife({
  installedAt,
  ratedLifeDays,
}: {
  installedAt: string;
  ratedLifeDays: number;
}) {
  const today = useSiteDates().getPastDate(0);
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(installedAt));
  const percentage = Math.round((100 * dayCount) / ratedLifeDays);
  return (
    <Stack gap={6} mb={10}>
      <Group justify="space-between" align="baseline" gap={4}>
        <Text fw={700}>{formatCount(dayCount, 'day')} in service</Text>
        <Text size="xs" c="dimmed">
          {formatNumber(percentage)}% of rated life
        </Text>
      </Group>
      <Progress
        aria-label="Share of rated life used"
        value={Math.min(percentage, 100)}
        color={tones[dayCount > ratedLifeDays ? 'corrective' : 'ok'].graphic}
      />
    </Stack>
  );
}

export function RollerFacts({ roller }: { roller: RollerDetail }) {
  const { station, installedAt, ratedLifeDays } = roller;
  return (
    <>
      <Card title="Fitted now">
        {installedAt && <ServiceLife installedAt={installedAt} ratedLifeDays={ratedLifeDays} />}
        <FactList
          facts={{
            Part: roller.partNumber,
            'Item number': roller.itemNumber,
            Size: formatRollerSize(roller),
            Bearing: roller.bearing,
            'Rated life': formatCount(ratedLifeDays, 'day'),
            Installed: installedAt ? formatCalendarDate(installedAt) : 'Not known',
          }}
        />
      </Card>
      <Card
        title="Roller set"
        description="Facing belt travel"
        action={
          <Anchor component={Link} to={getStationPath(station.id)} size="sm" fw={600}>
            Open station
          </Anchor>
        }
      >
        <RollerSetDiagram station={station} currentRollerId={roller.id} />
      </Card>
    </>
  );
}
