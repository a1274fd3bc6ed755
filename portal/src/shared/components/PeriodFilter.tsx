import { Button, Group, Popover, Stack, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCalendarBlankOutline } from '@mdi/js';
import { useState } from 'react';

import { useSiteDates } from '../hooks/useSiteDates';
import { formatCalendarDate } from '../utils/dates';
import { Icon } from './Icon';

/** Calendar dates in the site's timezone, both included. An empty one leaves that end open. */
export interface Period {
  from: string;
  to: string;
}

interface Props {
  value: Period;
  onChange: (period: Period) => void;
}

const PRESET_DAY_COUNTS = { Today: 1, 'Last 7 days': 7, 'Last 30 days': 30, 'Last 90 days': 90 };

function describePeriod({ from, to }: Period): string {
  if (!from) return `Until ${formatCalendarDate(to)}`;
  if (!to) return `Since ${formatCalendarDate(from)}`;
  return [...new Set([from, to])].map(formatCalendarDate).join(' – ');
}

export function PeriodFilter({ value, onChange }: Props) {
  const [isOpen, { toggle, close }] = useDisclosure();
  const { getPastDate } = useSiteDates();
  const presets = [
    { label: 'Any time', from: '' },
    ...Object.entries(PRESET_DAY_COUNTS).map(([label, dayCount]) => ({
      label,
      from: getPastDate(dayCount - 1),
    })),
  ];
  const preset = value.to ? undefined : presets.find(({ from }) => from === value.from);
  const label = preset?.label ?? describePeriod(value);

  function applyPeriod({ from, to }: Period): void {
    onChange({ from, to });
    close();
  }

  return (
    <Popover opened={isOpen} onDismiss={close} position="bottom-start" trapFocus returnFocus>
      <Popover.Target>
        <Button
          size="xs"
          variant={value.from || value.to ? 'light' : 'default'}
          aria-label={`Period: ${label}`}
          leftSection={<Icon path={mdiCalendarBlankOutline} size={16} />}
          onClick={toggle}
        >
          {label}
        </Button>
      </Popover.Target>
      <Popover.Dropdown w={360} p="md">
        <Group gap={6} mb="md">
          {presets.map((option) => (
            <Button
              key={option.label}
              size="xs"
              variant={option === preset ? 'light' : 'default'}
              onClick={() => applyPeriod({ from: option.from, to: '' })}
            >
              {option.label}
            </Button>
          ))}
        </Group>
        <CustomPeriodForm value={value} onChange={applyPeriod} />
      </Popover.Dropdown>
    </Popover>
  );
}

function CustomPeriodForm({ value, onChange }: Props) {
  const [from, setFrom] = useState(value.from);
  const [to, setTo] = useState(value.to);
  const isReversed = Boolean(from && to && to < from);
  return (
    <Stack gap="sm">
      <Group grow gap={8} align="start">
        <TextInput
          type="date"
          label="From"
          max="9999-12-31"
          value={from}
          onChange={(event) => setFrom(event.currentTarget.value)}
        />
        <TextInput
          type="date"
          label="To"
          max="9999-12-31"
          value={to}
          error={isReversed && 'Before the first day'}
          onChange={(event) => setTo(event.currentTarget.value)}
        />
      </Group>
      <Button disabled={isReversed} onClick={() => onChange({ from, to })}>
        Apply dates
      </Button>
    </Stack>
  );
}
