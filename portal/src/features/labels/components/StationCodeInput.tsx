import { Autocomplete, type AutocompleteProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';

import type { Conveyor, Schemas } from '../../../shared/api/types';
import { useSite } from '../../../shared/session/workspace';
import { getStationCodesQuery } from '../labelApi';

const SEARCH_DELAY_MS = 200;
const MAX_CODE_LENGTH = 100;

interface Props extends AutocompleteProps {
  conveyor: Conveyor;
  position?: Schemas['StationPosition'] | null;
}

export function StationCodeInput({ conveyor, position, ...inputProps }: Props) {
  const [search] = useDebouncedValue(inputProps.value, SEARCH_DELAY_MS);
  const filters = { conveyorId: conveyor.id, position, search };
  const { data: codes } = useQuery(getStationCodesQuery(useSite().id, filters));
  return (
    <Autocomplete
      data={codes}
      // The server has already searched.
      filter={({ options }) => options}
      maxLength={MAX_CODE_LENGTH}
      {...inputProps}
    />
  );
}
