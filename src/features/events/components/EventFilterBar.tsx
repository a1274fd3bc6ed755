import { useTranslation } from 'react-i18next';

import { Chip } from '../../../shared/components/Chip';
import { Select } from '../../../shared/components/Select';
import type { SelectOption } from '../../../shared/components/SelectOptionRow';
import { WrapRow } from '../../../shared/components/Stack';
import { type EventFilters, PRIORITY_FILTERS, STATUS_FILTERS } from '../eventFilters';

interface EventFilterBarProps {
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
}

export function EventFilterBar({ filters, onChange }: EventFilterBarProps) {
  const { t } = useTranslation();
  return (
    <WrapRow>
      <FilterSelect
        name={t('events.statusFilter.name')}
        options={STATUS_FILTERS.map((value) => ({
          value,
          label: t(`events.statusFilter.${value}`),
          description: value === 'active' ? t('events.statusFilter.activeDescription') : undefined,
        }))}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterSelect
        name={t('events.priorityFilter.name')}
        options={PRIORITY_FILTERS.map((value) => ({
          value,
          label: t(`events.priorityFilter.${value}`),
        }))}
        value={filters.priority}
        onChange={(priority) => onChange({ ...filters, priority })}
      />
    </WrapRow>
  );
}

interface FilterSelectProps<Value extends string> {
  name: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterSelect<Value extends string>({ name, ...props }: FilterSelectProps<Value>) {
  const { t } = useTranslation();
  const valueLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <Select
      {...props}
      label={name}
      renderTrigger={(open) => (
        <Chip
          opensMenu
          label={t('events.filter', { name, value: valueLabel })}
          isSelected={props.value !== 'all'}
          onPress={open}
        />
      )}
    />
  );
}
