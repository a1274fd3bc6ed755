import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { api, readBody } from '../../../shared/api/client';
import { FormDialog } from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { useSite } from '../../../shared/session/workspace';
import { showSuccess } from '../../../shared/utils/toasts';

export function ObservationStartDialog({ onClose }: { onClose: () => void }) {
  const { id, name, timezone, observationStartDate } = useSite();
  const form = useForm({
    initialValues: { observationStartDate },
    validate: { observationStartDate: isNotEmpty('Choose a date.') },
  });
  const params = { path: { site_id: id } };
  return (
    <FormDialog
      title="Change start of records"
      description="The day from which every roller replacement has been logged. A date that is too early makes parts look longer-lived than they are. Replacements before it are left out."
      form={form}
      submitLabel="Save"
      save={(values) =>
        readBody(api.PUT('/sites/{site_id}', { params, body: { name, timezone, ...values } }))
      }
      errorFields={{ invalid_input: 'observationStartDate' }}
      onSaved={() => showSuccess('Start of records changed')}
      onClose={onClose}
    >
      <TextInput
        type="date"
        label="Start of records"
        max={useSiteDates().getPastDate(0)}
        data-autofocus
        {...form.getInputProps('observationStartDate')}
      />
    </FormDialog>
  );
}
