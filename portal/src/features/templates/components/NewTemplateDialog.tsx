import { Select, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useNavigate } from 'react-router';

import type { Conveyor } from '../../../shared/api/types';
import { FormDialog, RadioCards } from '../../../shared/components';
import { buildConveyorOption } from '../../../shared/utils/conveyorOption';
import { createQuestion } from '../questions';
import { createTemplate, getStarterChecklist } from '../templateApi';

const SOURCES = [
  {
    value: 'starter',
    label: 'The conveyor checklist',
    description: 'Safety devices, belt, rollers, pulleys and drive. Edit it to fit your site.',
  },
  { value: 'blank', label: 'A blank template', description: 'Write your own questions.' },
];

export function NewTemplateDialog(props: { conveyors: Conveyor[]; onClose: () => void }) {
  const { conveyors, onClose } = props;
  const navigate = useNavigate();
  const form = useForm({
    initialValues: {
      name: '',
      conveyorId: conveyors.length === 1 ? conveyors[0]!.id : '',
      source: 'starter',
    },
    validate: {
      name: isNotEmpty('Enter the name that technicians will see.'),
      conveyorId: isNotEmpty('Choose a conveyor.'),
    },
  });

  async function save({ name, conveyorId, source }: typeof form.values) {
    const questions =
      source === 'starter' ? (await getStarterChecklist()).questions : [createQuestion()];
    return createTemplate({ conveyorId, content: { name, questions } });
  }

  return (
    <FormDialog
      title="New template"
      form={form}
      submitLabel="Create draft"
      save={save}
      onSaved={({ id }) => void navigate(`/templates/${id}`)}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Such as Weekly running inspection."
        maxLength={100}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <Select
        label="Conveyor"
        description="You can copy the template to other conveyors afterwards."
        placeholder="Choose a conveyor"
        searchable
        nothingFoundMessage="No conveyor matches."
        data={conveyors.map(buildConveyorOption)}
        {...form.getInputProps('conveyorId')}
      />
      <RadioCards label="Start from" options={SOURCES} {...form.getInputProps('source')} />
    </FormDialog>
  );
}
