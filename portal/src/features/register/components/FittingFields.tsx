import { TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';

import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { PartSelect } from '../../catalogue';

interface FittingValues {
  partNumber: string | null;
  installedAt: string;
}

export const EMPTY_FITTING: FittingValues = { partNumber: null, installedAt: '' };

export const FITTING_RULES = {
  partNumber: isNotEmpty('Choose a part.'),
  installedAt: (date: string) => (date && date < '1950' ? 'Enter the year in full.' : null),
};

export const FITTING_ERROR_FIELDS = {
  part_not_in_catalogue: 'partNumber',
  date_in_future: 'installedAt',
} as const;

export function buildFitting({ partNumber, installedAt }: FittingValues) {
  return { partNumber: partNumber ?? '', installedAt: installedAt || null };
}

/** The part and the install date, for any form that has `FittingValues`. */
export function FittingFields({ form }: { form: { getInputProps: (name: string) => object } }) {
  const today = useSiteDates().getPastDate(0);
  return (
    <>
      <PartSelect {...form.getInputProps('partNumber')} />
      <TextInput
        type="date"
        label="Install date"
        description="Leave it empty if it is not known."
        max={today}
        {...form.getInputProps('installedAt')}
      />
    </>
  );
}
