import { Checkbox, Stack } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';

import { FormDialog, Notice, QueryState } from '../../../shared/components';
import { getConveyorsQuery } from '../../../shared/services/conveyorApi';
import { formatConveyor, formatCount } from '../../../shared/utils/text';
import { showSuccess } from '../../../shared/utils/toasts';
import { copyTemplate, getTemplatesQuery, type TemplateSummary } from '../templateApi';

export function CopyTemplateDialog(props: { template: TemplateSummary; onClose: () => void }) {
  const { template, onClose } = props;
  const { data: templates = [] } = useQuery(getTemplatesQuery(template.siteId));
  const query = useQuery({
    ...getConveyorsQuery(template.siteId),
    select: (conveyors) =>
      conveyors.filter(({ id, archivedAt }) => !archivedAt && id !== template.conveyorId),
  });
  const form = useForm({
    initialValues: { conveyorIds: [] as string[] },
    validate: { conveyorIds: isNotEmpty('Choose at least one conveyor.') },
  });
  const hasDuplicateName = (conveyorId: string) =>
    templates.some(
      (other) =>
        other.conveyorId === conveyorId && other.name === template.name && !other.retiredAt,
    );
  const effect = template.currentVersion
    ? `Version ${template.currentVersion} is published on each conveyor at once.`
    : 'Each conveyor gets the saved draft.';

  return (
    <FormDialog
      title={`Copy ${template.name}`}
      description={`${effect} Later changes to one copy do not affect the others.`}
      form={form}
      submitLabel="Copy"
      save={({ conveyorIds }) => copyTemplate(template.id, conveyorIds)}
      onSaved={({ items }) => showSuccess(`Copied to ${formatCount(items.length, 'conveyor')}`)}
      onClose={onClose}
    >
      <QueryState query={query}>
        {(conveyors) =>
          conveyors.length === 0 ? (
            <Notice tone="info">
              This site has no other conveyor yet. Add one under Conveyors.
            </Notice>
          ) : (
            <Checkbox.Group label="Conveyors" {...form.getInputProps('conveyorIds')}>
              <Stack gap={12} mt={6}>
                {conveyors.map(({ id, code, name }) => (
                  <Checkbox
                    key={id}
                    value={id}
                    label={formatConveyor(code, name)}
                    description={hasDuplicateName(id) && 'Already has a template of this name'}
                  />
                ))}
              </Stack>
            </Checkbox.Group>
          )
        }
      </QueryState>
    </FormDialog>
  );
}
