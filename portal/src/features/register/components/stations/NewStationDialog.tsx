import { SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { FormDialog } from '../../../../shared/components';
import { showSuccess } from '../../../../shared/utils/toasts';
import { createStation } from '../../stationApi';
import { buildFitting, FITTING_ERROR_FIELDS, FittingFields } from '../FittingFields';
import {
  ConveyorSelect,
  getNewStationValues,
  MetresInput,
  NEW_STATION_RULES,
  PositionSelect,
  ROLLER_SETS,
  RollerSetSelect,
  validateChainage,
} from './stationFields';

export function NewStationDialog(props: { conveyorId: string; onClose: () => void }) {
  const form = useForm({
    initialValues: { ...getNewStationValues(props.conveyorId), code: '', chainage: '' },
    validate: {
      ...NEW_STATION_RULES,
      code: isNotEmpty('Enter the station’s code.'),
      chainage: validateChainage,
    },
  });
  return (
    <FormDialog
      title="Add station"
      form={form}
      size={620}
      submitLabel="Add station"
      save={(values) =>
        createStation(values.conveyorId!, {
          code: values.code,
          chainage: Number(values.chainage),
          position: values.position,
          slots: ROLLER_SETS[values.rollerSet],
          ...buildFitting(values),
        })
      }
      errorFields={{ ...FITTING_ERROR_FIELDS, station_code_in_use: 'code' }}
      onSaved={({ code }) => showSuccess(`${code} added`)}
      onClose={props.onClose}
    >
      <ConveyorSelect {...form.getInputProps('conveyorId')} />
      <SimpleGrid cols={2}>
        <TextInput label="Code" maxLength={40} data-autofocus {...form.getInputProps('code')} />
        <MetresInput label="Chainage (m)" {...form.getInputProps('chainage')} />
        <PositionSelect {...form.getInputProps('position')} />
        <RollerSetSelect {...form.getInputProps('rollerSet')} />
        <FittingFields form={form} />
      </SimpleGrid>
    </FormDialog>
  );
}
