import { Button, CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getConveyorsQuery } from '../services/conveyorApi';
import { useSite } from '../session/workspace';
import { formatConveyor } from '../utils/text';
import { Icon } from './Icon';
import { type Option, SelectMenu } from './SelectMenu';
import classes from './table/table.module.css';

const SEARCH_DELAY_MS = 250;

interface FilterProps<Value = string> {
  value: Value;
  onChange: (value: Value) => void;
}

interface FilterBarProps {
  isFiltered: boolean;
  onReset: () => void;
  children: ReactNode;
}

export function FilterBar({ isFiltered, onReset, children }: FilterBarProps) {
  return (
    <div className={classes.toolbar} role="search" data-print="hidden">
      {children}
      {isFiltered && (
        <Button size="xs" variant="subtle" onClick={onReset}>
          Reset
        </Button>
      )}
    </div>
  );
}

export function SearchFilter({ label, value, onChange }: FilterProps & { label: string }) {
  // The typed text, from a keystroke until the field loses focus. The URL follows after a delay.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DELAY_MS);
  const text = typedText ?? value;
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      classNames={{ root: classes.search, input: classes.searchInput }}
      leftSection={<Icon path={mdiMagnify} size={18} />}
      rightSection={
        text && <CloseButton aria-label="Clear search" radius="xl" onClick={() => onChange('')} />
      }
      maxLength={200}
      value={text}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        reportChange(currentTarget.value);
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(null);
      }}
    />
  );
}

interface MenuFilterProps<Value extends string> extends FilterProps<Value> {
  name: string;
  /** The first is the default. */
  options: Option<Value>[];
}

export function MenuFilter<Value extends string>(props: MenuFilterProps<Value>) {
  const isDefault = props.value === props.options[0]?.value;
  return <SelectMenu size="xs" variant={isDefault ? 'default' : 'light'} {...props} />;
}

export function ConveyorFilter(props: FilterProps) {
  const { data: conveyors = [] } = useQuery(getConveyorsQuery(useSite().id));
  const options = conveyors.map(({ id, code, name }) => ({
    value: id,
    label: formatConveyor(code, name),
  }));
  return (
    <MenuFilter
      name="Conveyor"
      options={[{ value: '', label: 'All conveyors' }, ...options]}
      {...props}
    />
  );
}
