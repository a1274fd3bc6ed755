import { ActionIcon, Popover, Stack, Text } from '@mantine/core';
import { mdiInformationOutline } from '@mdi/js';

import { Icon } from '../components';
import { DEFINITIONS, type Term } from './definitions';

/** A button that says how the figures beside it are defined. */
export function DefinitionsButton({ terms }: { terms: [Term, ...Term[]] }) {
  return (
    <Popover width={360} trapFocus returnFocus>
      <Popover.Target>
        <ActionIcon size={32} aria-label={`Definitions: ${terms.join(', ')}`} data-print="hidden">
          <Icon path={mdiInformationOutline} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown p="md">
        <Stack component="dl" gap="sm" m={0}>
          {terms.map((term) => (
            <div key={term}>
              <Text component="dt" size="sm" fw={600}>
                {term}
              </Text>
              <Text component="dd" size="sm" c="dimmed">
                {DEFINITIONS[term]}
              </Text>
            </div>
          ))}
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
