import { SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { ArchivableActions, FormDialog } from '../../../../shared/components';
import { showSuccess } from '../../../../shared/utils/toasts';
import { archiveStation, restoreStation, type Station, updateStation } from '../../stationApi';
import { MetresInput, PositionSelect, validateChainage } from './stationFields';

export function StationActions({ station, onEdit }: { station: Station; onEdit: () => void }) {
  return (
    <ArchivableActions
      name={station.code}
      isArchived={Boolean(station.archivedAt)}
      warning="Phones stop listing this station and its rollers."
      archive={() => archiveStation(station.id)}
      restore={() => restoreStation(station.id)}
      onEdit={onEdit}
    />
  );
}

export function EditStationDialog({ station, onClose }: { station: Station; onClose: () => void }) {
  const form = useForm({
    initialValues: { code: station.code, chainage: station.chainage, position: station.position },
    validate: { code: isNotEmpty('Enter the station’s code.'), chainage: validateChainage },
  });
  return (
    <FormDialog
      title="Edit station"
      description="Its rollers and their history stay with it."
      form={form}
      submitLabel="Save"
      save={(values) => updateStation(station.id, { ...values, chainage: Number(values.chainage) })}
      errorFields={{ station_code_in_use: 'code' }}
      onSaved={({ code }) => showSuccess(`${code} saved`)}
      onClose={onClose}
    >
      <TextInput label="Code" maxLength={40} data-autofocus {...form.getInputProps('code')} />
      <SimpleGrid cols={2}>
        <MetresInput label="Chainage (m)" {...form.getInputProps('chainage')} />
        <PositionSelect {...form.getInputProps('position')} />
      </SimpleGrid>
    </FormDialog>
  );
}
