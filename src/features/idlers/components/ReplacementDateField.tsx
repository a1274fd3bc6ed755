import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldError } from '../../../shared/components/FieldError';
import { FieldButton, LabelledField } from '../../../shared/components/fields';
import { Text } from '../../../shared/components/Text';
import { useDevice } from '../../../shared/session/contexts';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { joinParts } from '../../../shared/utils/text';
import type { ReplacementPlan } from '../replacementPlan';

interface ReplacementDateFieldProps {
  plan: ReplacementPlan;
  today: string;
  onChange: (date: string) => void;
}

export function ReplacementDateField({ plan, today, onChange }: ReplacementDateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { replacedAt } = plan;
  const { dateError, roller } = plan.items.find((item) => item.dateError) ?? {};
  const label = t('idlers.replacement.date');
  return (
    <LabelledField label={label}>
      <FieldButton
        label={label}
        value={joinParts(replacedAt === today && t('time.today'), formatCalendarDate(replacedAt))}
        icon="calendar-outline"
        isInvalid={Boolean(dateError)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DatePicker
          label={t('idlers.replacement.datePicker')}
          value={replacedAt}
          maximumDate={today}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {dateError && <FieldError message={t(`idlers.replacement.dateErrors.${dateError}`)} />}
      {dateError === 'date_before_install' && roller?.installedAt && (
        <Text variant="secondary">
          {t('idlers.replacement.installedOn', {
            slot: t(`idlers.slots.${roller.slot}`),
            date: formatCalendarDate(roller.installedAt),
          })}
        </Text>
      )}
    </LabelledField>
  );
}
