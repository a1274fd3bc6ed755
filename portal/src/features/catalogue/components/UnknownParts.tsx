import { Button, Group, Stack } from '@mantine/core';
import { mdiHelpCircleOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import { Card, IconTile, TitleCell } from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useSite } from '../../../shared/session/workspace';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { getRollerPath } from '../../../shared/utils/paths';
import { formatCount } from '../../../shared/utils/text';
import { getUnknownPartsQuery, type UnknownPart } from '../catalogueApi';
import { MatchPartDialog } from './MatchPartDialog';
import { PartDialog } from './PartDialog';

export function UnknownParts() {
  const { data: parts = [] } = useQuery(getUnknownPartsQuery(useSite().id));
  const adoption = useDialog<UnknownPart>();
  const correction = useDialog<UnknownPart>();
  return (
    <>
      {parts.length > 0 && (
        <Card
          title={`${formatCount(parts.length, 'part number')} to review`}
          description="Technicians fitted these, but the catalogue lacks them. Their rollers keep the earlier specification until you decide."
        >
          <Stack>
            {parts.map((part) => (
              <Group
                key={part.partNumber}
                justify="space-between"
                role="group"
                aria-label={part.partNumber}
              >
                <TitleCell
                  title={part.partNumber}
                  to={getRollerPath(part.lastRollerId)}
                  subtitle={`${formatCount(part.replacementCount, 'replacement')} · last by ${part.lastLoggedByName} on ${formatCalendarDate(part.lastReplacedAt)}, instead of ${part.replacedPartNumber}`}
                  leading={<IconTile icon={mdiHelpCircleOutline} tone="corrective" size={36} />}
                />
                <Group gap={8}>
                  <Button size="xs" variant="default" onClick={() => correction.open(part)}>
                    Correct a typing mistake
                  </Button>
                  <Button size="xs" variant="light" onClick={() => adoption.open(part)}>
                    Add to catalogue
                  </Button>
                </Group>
              </Group>
            ))}
          </Stack>
        </Card>
      )}
      {adoption.subject && <PartDialog unknownPart={adoption.subject} onClose={adoption.close} />}
      {correction.subject && (
        <MatchPartDialog unknownPart={correction.subject} onClose={correction.close} />
      )}
    </>
  );
}
