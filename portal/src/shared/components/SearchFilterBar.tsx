import { CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { type ReactNode, useState } from 'react';

import { FilterBar } from './FilterBar';
import { Icon } from './Icon';
import classes from './table/table.module.css';

const SEARCH_DELAY_MS = 250;

interface Props {
  label: string;
  /** The result of `useUrlFilters`, for filters that include `search`. */
  urlFilters: {
    filters: { search: string };
    setFilters: (changes: { search: string }) => void;
    isFiltered: boolean;
    resetFilters: () => void;
  };
  /** The other filters. */
  children?: ReactNode;
}

/** A `FilterBar` that starts with a search field. */
export function SearchFilterBar({ label, urlFilters, children }: Props) {
  const { filters, setFilters, isFiltered, resetFilters } = urlFilters;
  return (
    <FilterBar isFiltered={isFiltered} onReset={resetFilters}>
      <SearchInput
        label={label}
        value={filters.search}
        onChange={(search) => setFilters({ search })}
      />
      {children}
    </FilterBar>
  );
}

interface InputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function SearchInput({ label, value, onChange }: InputProps) {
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
