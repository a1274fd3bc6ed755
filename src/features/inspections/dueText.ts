import { t } from 'i18next';

import { countDaysSince, formatDay } from '../../shared/utils/dates';
import { joinParts } from '../../shared/utils/text';
import type { DueInfo } from './dueDates';

const MAX_RELATIVE_DAYS = 14;

/** "today", "yesterday", "tomorrow", or else "8 Jan". */
export function formatNearDay(time: number, timezone: string, now: number): string {
  const dayCount = countDaysSince(time, timezone, now);
  if (dayCount === 0) return t('inspections.days.today');
  if (dayCount === 1) return t('inspections.days.yesterday');
  return dayCount === -1 ? t('inspections.days.tomorrow') : formatDay(time, timezone, now);
}

function formatPastDay(time: number, timezone: string, now: number): string {
  const dayCount = countDaysSince(time, timezone, now);
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAYS
    ? t('inspections.days.ago', { count: dayCount })
    : formatNearDay(time, timezone, now);
}

/** Two lines, "Last done 3 days ago" and "Next due 14 Jan", or "31 questions · last done 12 Nov". */
export function describeDueInfo(info: DueInfo, questionCount: number, timezone: string): string {
  const { now, lastDoneAt, schedule } = info;
  const day = lastDoneAt !== null && formatPastDay(lastDoneAt, timezone, now);
  if (!schedule) {
    return joinParts(
      t('inspections.questionCount', { count: questionCount }),
      day && t('inspections.due.lastDoneClause', { day }),
    );
  }
  const isDueToday = countDaysSince(schedule.dueAt, timezone, now) === 0;
  const dueDay = formatNearDay(schedule.dueAt, timezone, now);
  return [
    day ? t('inspections.due.lastDone', { day }) : t('inspections.due.neverDone'),
    t(`inspections.due.dates.${isDueToday ? 'today' : schedule.state}`, { day: dueDay }),
  ].join('\n');
}
