import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import type { Conveyor } from '../../../shared/api/types';
import { FormDialog } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { showSuccess } from '../../../shared/utils/toasts';
import { createConveyor, updateConveyor } from '../siteApi';

export function ConveyorDialog(props: { conveyor?: Conveyor; onClose: () => void }) {
  const { conveyor, onClose } = props;
  const site = useSite();
  const form = useForm({
    initialValues: { code: conveyor?.code ?? '', name: conveyor?.name ?? '' },
    validate: {
      code: isNotEmpty('Enter the conveyor’s code.'),
      name: isNotEmpty('Enter the conveyor’s name.'),
    },
  });
  return (
    <FormDialog
      title={conveyor ? 'Edit conveyor' : 'Add conveyor'}
      form={form}
      submitLabel="Save"
      save={(body) =>
        conveyor ? updateConveyor(conveyor.id, body) : createConveyor(site.id, body)
      }
      errorFields={{ conveyor_code_in_use: 'code' }}
      onSaved={({ code }) => showSuccess(`${code} saved`)}
      onClose={onClose}
    >
      <TextInput
        label="Code"
        description="As on the conveyor’s sign, such as CV-101."
        maxLength={40}
        data-autofocus
        {...form.getInputProps('code')}
      />
      <TextInput
        label="Name"
        description="What the crew calls it, such as Crusher discharge."
        maxLength={100}
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}
