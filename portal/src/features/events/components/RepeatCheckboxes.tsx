import { Checkbox, Stack } from '@mantine/core';

import type { Schemas } from '../../../shared/api/types';
import { OUTCOMES } from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { describeRepeat } from '../repeatText';

interface Props {
  repeats: Schemas['EventRepeat'][];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function RepeatCheckboxes({ repeats, selectedIds, onChange }: Props) {
  const dates = useSiteDates();
  return (
    <Checkbox.Group label="Also close these repeats" value={selectedIds} onChange={onChange}>
      <Stack gap={12} mt={6}>
        {repeats.map(({ event }) => {
          const { title, subtitle } = describeRepeat(event, dates);
          return (
            <Checkbox
              key={event.id}
              value={event.id}
              label={title}
              description={`${OUTCOMES[event.priority].label} · ${subtitle}`}
            />
          );
        })}
      </Stack>
    </Checkbox.Group>
  );
}
