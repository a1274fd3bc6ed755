import { useTranslation } from 'react-i18next';

import type { SiteEvent } from '../../../shared/api/types';
import { CheckboxField } from '../../../shared/components/fields';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { RepeatSelection } from '../hooks/useRepeatSelection';
import { useRepeatText } from '../hooks/useRepeatText';

export function RepeatChecklist({ selection }: { selection: RepeatSelection }) {
  const { t } = useTranslation();
  if (selection.events.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('events.repeats.closeLabel')} />
      {selection.events.map((event) => (
        <RepeatCheckbox key={event.id} event={event} selection={selection} />
      ))}
    </>
  );
}

function RepeatCheckbox({ event, selection }: { event: SiteEvent; selection: RepeatSelection }) {
  return (
    <CheckboxField
      {...useRepeatText(event)}
      isChecked={selection.selectedIds.includes(event.id)}
      onChange={() => selection.toggle(event.id)}
    />
  );
}
