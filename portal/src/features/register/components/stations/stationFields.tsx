import { NumberInput, type NumberInputProps, Select, type SelectProps } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';

import { describeError } from '../../../../shared/api/errors';
import type { Schemas } from '../../../../shared/api/types';
import { getConveyorsQuery } from '../../../../shared/services/conveyorApi';
import { useSite } from '../../../../shared/session/workspace';
import { buildConveyorOption } from '../../../../shared/utils/conveyorOption';
import { POSITION_LABELS } from '../../../../shared/utils/idlerLabels';
import { EMPTY_FITTING, FITTING_RULES } from '../FittingFields';

const MAX_CHAINAGE = 200_000;

export const ROLLER_SETS = {
  '3-roll trough': ['left', 'centre', 'right'],
  '5-roll trough': ['left', 'inner_left', 'centre', 'inner_right', 'right'],
  '2-roll V': ['left', 'right'],
  'Single flat roller': ['single'],
} satisfies Record<string, Schemas['RollerSlot'][]>;

export const POSITION_OPTIONS = Object.entries(POSITION_LABELS).map(([value, label]) => ({
  value: value as Schemas['StationPosition'],
  label,
}));

/** What the forms for one new station and for a range share. */
export function getNewStationValues(conveyorId: string) {
  return {
    conveyorId: conveyorId || null,
    position: 'carry' as Schemas['StationPosition'],
    rollerSet: '3-roll trough' as keyof typeof ROLLER_SETS,
    ...EMPTY_FITTING,
  };
}

export const NEW_STATION_RULES = { conveyorId: isNotEmpty('Choose a conveyor.'), ...FITTING_RULES };

export function validateChainage(chainage: number | string): string | null {
  if (chainage === '') return 'Enter the metres from the tail.';
  return Number(chainage) <= MAX_CHAINAGE ? null : 'The limit is 200,000 m.';
}

export function ConveyorSelect({ error, ...selectProps }: SelectProps) {
  const query = useQuery(getConveyorsQuery(useSite().id));
  const options = (query.data ?? [])
    .filter(({ archivedAt }) => !archivedAt)
    .map(buildConveyorOption);
  const isEmpty = query.isSuccess && options.length === 0;
  return (
    <Select
      label="Conveyor"
      placeholder="Choose a conveyor"
      description={isEmpty ? 'This site has none yet. Add one under Conveyors first.' : undefined}
      searchable
      data={options}
      error={query.isLoadingError ? describeError(query.error) : error}
      {...selectProps}
    />
  );
}

export function PositionSelect(props: SelectProps) {
  return <Select label="Position" data={POSITION_OPTIONS} {...props} />;
}

export function RollerSetSelect(props: SelectProps) {
  return <Select label="Roller set" data={Object.keys(ROLLER_SETS)} {...props} />;
}

export function MetresInput(props: NumberInputProps) {
  return <NumberInput allowNegative={false} decimalScale={3} hideControls {...props} />;
}
