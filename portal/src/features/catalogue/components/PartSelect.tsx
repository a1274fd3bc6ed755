import { Select, type SelectProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import { describeError } from '../../../shared/api/errors';
import { useSite } from '../../../shared/session/workspace';
import { formatRollerSize } from '../../../shared/utils/idlerLabels';
import { formatCount } from '../../../shared/utils/text';
import { getPartsQuery } from '../catalogueApi';

const MAX_OPTION_COUNT = 50;

/** Its value is a part number. One that is archived or unknown stays selectable while chosen. */
export function PartSelect({ error, ...selectProps }: SelectProps) {
  const query = useQuery(getPartsQuery(useSite().id));
  const parts = query.data ?? [];
  const chosenNumber = selectProps.value;
  const partNumbers = new Set(parts.map(({ partNumber }) => partNumber));
  if (chosenNumber) partNumbers.add(chosenNumber);
  const part = parts.find(({ partNumber }) => partNumber === chosenNumber);

  let description: string | undefined;
  if (part) {
    description = `${formatRollerSize(part)} · ${part.bearing} · ${formatCount(part.ratedLifeDays, 'day')}`;
  } else if (query.isSuccess && parts.length === 0) {
    description = 'The catalogue is empty. Add the part there first.';
  }

  return (
    <Select
      label="Part"
      placeholder="Search the catalogue"
      searchable
      limit={MAX_OPTION_COUNT}
      nothingFoundMessage={query.isPending ? 'Loading…' : 'Not in the catalogue'}
      data={[...partNumbers]}
      description={description}
      error={query.isLoadingError ? describeError(query.error) : error}
      {...selectProps}
    />
  );
}
