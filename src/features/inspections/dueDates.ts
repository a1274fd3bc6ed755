import { addDays } from 'date-fns';

import type { StoredInspectionStatus } from '../../shared/database/repositories/inspectionStatusRepository';
import { countDaysSince, toZonedDate } from '../../shared/utils/dates';

export type DueState = 'done' | 'due' | 'overdue';

/** Times are milliseconds since the epoch. */
export interface DueInfo {
  /** The time that the rest is relative to. */
  now: number;
  lastDoneAt: number | null;
  /** Null for a template without an interval. */
  schedule: { state: DueState; dueAt: number } | null;
}

/** `dueAt` is some time on the due date: only calendar days in `timezone` are compared. */
export function getDueInfo(
  { status, pending }: StoredInspectionStatus,
  templateId: string,
  timezone: string,
  phoneTime: number,
): DueInfo {
  // A phone whose clock is behind would otherwise show everything as done until it caught up.
  const now = Math.max(phoneTime, status ? Date.parse(status.generatedAt) : phoneTime);
  const template = status?.templates.find((item) => item.templateId === templateId);
  const ownTimes = pending
    .filter((inspection) => inspection.template.id === templateId)
    .map((inspection) => Date.parse(inspection.submittedAt))
    // A later day comes from a clock that has since been corrected.
    .filter((time) => countDaysSince(time, timezone, now) >= 0);
  const doneTimes = template?.lastDoneAt
    ? [Date.parse(template.lastDoneAt), ...ownTimes]
    : ownTimes;
  const lastDoneAt = doneTimes.length > 0 ? Math.max(...doneTimes) : null;
  if (!template?.intervalDays) return { now, lastDoneAt, schedule: null };

  const startDate = toZonedDate(lastDoneAt ?? template.scheduledAt, timezone);
  const dueAt = addDays(startDate, template.intervalDays).getTime();
  const state = getDueState(countDaysSince(dueAt, timezone, now), lastDoneAt !== null);
  return { now, lastDoneAt, schedule: { state, dueAt } };
}

function getDueState(daysPastDue: number, wasEverDone: boolean): DueState {
  if (daysPastDue > 0) return 'overdue';
  return daysPastDue === 0 || !wasEverDone ? 'due' : 'done';
}
