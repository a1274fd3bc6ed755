import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { mdiCalendarClockOutline } from '@mdi/js';

import { FormDialog, Icon } from '../../../shared/components';
import { formatInterval } from '../../../shared/utils/intervals';
import { showSuccess } from '../../../shared/utils/toasts';
import { setTemplateInterval, type TemplateSummary } from '../templateApi';

const MAX_INTERVAL_DAYS = 1825;
const PRESETS = { Daily: '1', Weekly: '7', '4 weeks': '28', '13 weeks': '91', None: '' };

function validateInterval(text: string): string | null {
  const dayCount = Number(text);
  const isValid =
    text.trim() === '' ||
    (Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_INTERVAL_DAYS);
  return isValid ? null : `Enter a whole number from 1 to ${MAX_INTERVAL_DAYS}.`;
}

/** Shows the template's interval, and opens the dialog that changes it. */
export function IntervalButton({ template }: { template: TemplateSummary }) {
  const [isOpen, dialog] = useDisclosure();
  const { intervalDays } = template;
  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiCalendarClockOutline} size={18} />}
        onClick={dialog.open}
      >
        {intervalDays ? `Due ${formatInterval(intervalDays).toLowerCase()}` : 'Set interval'}
      </Button>
      {isOpen && <IntervalDialog template={template} onClose={dialog.close} />}
    </>
  );
}

function IntervalDialog({ template, onClose }: { template: TemplateSummary; onClose: () => void }) {
  const form = useForm({
    initialValues: { intervalDays: String(template.intervalDays ?? '') },
    validate: { intervalDays: validateInterval },
  });
  return (
    <FormDialog
      title="Inspection interval"
      description="The template is due this many days after it was last done. A change applies at once, without a new version, and restarts its on-time count."
      form={form}
      submitLabel="Save interval"
      save={({ intervalDays }) => setTemplateInterval(template.id, Number(intervalDays) || null)}
      onSaved={({ intervalDays }) =>
        showSuccess(intervalDays ? 'Interval saved' : 'Interval removed')
      }
      onClose={onClose}
    >
      <TextInput
        label="Interval in days"
        description="Leave it empty for a template that is never due."
        inputMode="numeric"
        data-autofocus
        {...form.getInputProps('intervalDays')}
      />
      <Group gap={8}>
        {Object.entries(PRESETS).map(([label, value]) => (
          <Button
            key={label}
            size="xs"
            variant={value === form.values.intervalDays ? 'filled' : 'default'}
            aria-pressed={value === form.values.intervalDays}
            onClick={() => form.setFieldValue('intervalDays', value)}
          >
            {label}
          </Button>
        ))}
      </Group>
    </FormDialog>
  );
}
