import { ActionIcon, CopyButton, Group, Text, Tooltip } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';

import { Icon } from './Icon';

export function Coordinates({ lat, lng }: { lat: number | null; lng: number | null }) {
  if (lat === null || lng === null) {
    return (
      <Text inherit span c="dimmed" fw={400}>
        Not recorded
      </Text>
    );
  }
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return (
    <Group gap={4} justify="space-between" wrap="nowrap">
      {coordinates}
      <CopyButton value={coordinates}>
        {({ copied, copy }) => (
          <Tooltip label={copied ? 'Copied' : 'Copy coordinates'}>
            <ActionIcon aria-label="Copy coordinates" my={-8} onClick={copy}>
              <Icon path={copied ? mdiCheck : mdiContentCopy} size={17} />
            </ActionIcon>
          </Tooltip>
        )}
      </CopyButton>
    </Group>
  );
}
