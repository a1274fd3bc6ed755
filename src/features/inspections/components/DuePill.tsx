import { useTranslation } from 'react-i18next';

import { Pill } from '../../../shared/components/Pill';
import type { DueState } from '../dueDates';

const DUE_STATE_STYLES = {
  done: { tone: 'ok', icon: 'check' },
  due: { tone: 'info', icon: 'calendar-today' },
  overdue: { tone: 'corrective', icon: 'clock-alert-outline' },
} as const;

export function DuePill({ state }: { state: DueState }) {
  const { t } = useTranslation();
  return <Pill {...DUE_STATE_STYLES[state]} label={t(`inspections.due.states.${state}`)} />;
}
