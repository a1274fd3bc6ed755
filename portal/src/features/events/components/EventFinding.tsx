import { Anchor, Group, Stack, Text } from '@mantine/core';
import { Link } from 'react-router';

import type { SiteEvent } from '../../../shared/api/types';
import {
  Card,
  Comment,
  IconTile,
  Notice,
  OUTCOMES,
  PhotoGallery,
} from '../../../shared/components';
import { FAULT_TYPE_LABELS, SLOT_LABELS } from '../../../shared/utils/idlerLabels';

export function EventFinding({ event }: { event: SiteEvent }) {
  const { inspection, fault, station, comment, photoIds } = event;
  const inspectionLink = inspection && (
    <Anchor component={Link} to={`/inspections/${inspection.id}`} size="sm" fw={600}>
      Open the inspection
    </Anchor>
  );
  return (
    <Card title="Finding" action={inspectionLink}>
      <Stack>
        <Group wrap="nowrap" gap={14}>
          <IconTile icon={OUTCOMES[event.priority].icon} tone={event.priority} size={48} />
          <div>
            <Text size="sm" c="dimmed">
              {fault
                ? `${SLOT_LABELS[fault.slot]} roller at station ${station?.code}`
                : inspection?.questionText}
            </Text>
            <Text fz={18} fw={700}>
              {fault ? FAULT_TYPE_LABELS[fault.type] : inspection?.choiceLabel}
            </Text>
          </div>
        </Group>
        {comment && <Comment>{comment}</Comment>}
        <PhotoGallery photoIds={photoIds} />
        {!comment && photoIds.length === 0 && (
          <Text size="sm" c="dimmed">
            No comment or photos were added.
          </Text>
        )}
        {fault?.isOpen && event.status === 'closed' && (
          <Notice tone="corrective">The event is closed, but the roller is still faulty.</Notice>
        )}
      </Stack>
    </Card>
  );
}
