import { Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useState } from 'react';

import { FormDialog } from '../../../../shared/components';
import { showSuccess } from '../../../../shared/utils/toasts';
import { clearFault, type Fault } from '../../rollerApi';

export function ClearFaultDialog({ fault, onClose }: { fault: Fault; onClose: () => void }) {
  // One id for every attempt, so that saving again after a lost response stores one log.
  const [id] = useState(() => crypto.randomUUID());
  const form = useForm({
    initialValues: { note: '' },
    validate: { note: isNotEmpty('Say what was done.') },
  });
  return (
    <FormDialog
      title="Clear fault"
      description="For a fault that was fixed without a new roller. It also closes the fault’s event."
      form={form}
      submitLabel="Clear fault"
      save={({ note }) =>
        clearFault({ id, faultId: fault.id, note, loggedAt: new Date().toISOString() })
      }
      onSaved={() => showSuccess('Fault cleared')}
      onClose={onClose}
    >
      <Textarea
        label="What was done"
        maxLength={1000}
        autosize
        minRows={3}
        data-autofocus
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}
