import { Select } from '@mantine/core';
import { useForm } from '@mantine/form';

import { FormDialog } from '../../../../shared/components';
import { SLOT_LABELS } from '../../../../shared/utils/idlerLabels';
import { showSuccess } from '../../../../shared/utils/toasts';
import { createRoller, type Roller, updateRoller } from '../../rollerApi';
import type { Station } from '../../stationApi';
import { buildFitting, FITTING_ERROR_FIELDS, FITTING_RULES, FittingFields } from '../FittingFields';

export function listEmptySlots(station: Station): Roller['slot'][] {
  const slots = Object.keys(SLOT_LABELS) as Roller['slot'][];
  return slots.filter((slot) => !station.rollers.some((roller) => roller.slot === slot));
}

export function RollerDialog(props: { station: Station; roller?: Roller; onClose: () => void }) {
  const { station, roller, onClose } = props;
  const emptySlots = listEmptySlots(station);
  const form = useForm({
    initialValues: {
      slot: roller?.slot ?? emptySlots[0]!,
      partNumber: (roller ?? station.rollers[0])?.partNumber ?? null,
      installedAt: roller?.installedAt ?? '',
    },
    validate: FITTING_RULES,
  });
  return (
    <FormDialog
      title={roller ? 'Edit roller' : 'Add roller'}
      description={
        roller && 'This corrects the register. If a new roller was fitted, record a replacement.'
      }
      form={form}
      submitLabel="Save"
      save={(values) =>
        roller
          ? updateRoller(roller.id, buildFitting(values))
          : createRoller(station.id, { slot: values.slot, ...buildFitting(values) })
      }
      errorFields={{ ...FITTING_ERROR_FIELDS, slot_in_use: 'slot' }}
      onSaved={() => showSuccess('Roller saved')}
      onClose={onClose}
    >
      {!roller && (
        <Select
          label="Slot"
          description="Left and right are seen facing belt travel."
          data={emptySlots.map((slot) => ({ value: slot, label: SLOT_LABELS[slot] }))}
          {...form.getInputProps('slot')}
        />
      )}
      <FittingFields form={form} />
    </FormDialog>
  );
}
