import { format } from 'date-fns';

import cases from '../../../test/dueDateCases.json';
import { createTemplate, site } from '../../../test/helpers/builders';
import { createInspectionStatus } from '../../../test/helpers/inspectionStatus';
import type { PendingInspection } from '../../shared/database/repositories/inspectionStatusRepository';
import { toZonedDate } from '../../shared/utils/dates';
import { getDueInfo } from './dueDates';

const template = createTemplate();
const NOW = '2027-01-10T02:00:00Z';

it.each(cases)('$name', ({ timezone, now, expected, intervalDays, scheduledAt, lastDoneAt }) => {
  const status = createInspectionStatus({ intervalDays, scheduledAt, lastDoneAt });
  const stored = { status: { ...status, generatedAt: now }, pending: [] };
  const { state, dueAt } = getDueInfo(stored, template.id, timezone, Date.parse(now)).schedule!;

  expect({ state, dueOn: format(toZonedDate(dueAt, timezone), 'yyyy-MM-dd') }).toEqual(expected);
});

describe('for a weekly template that the server last saw done nine days ago', () => {
  function getState(phoneTime: string, submittedAt?: string) {
    const status = createInspectionStatus({ intervalDays: 7, lastDoneAt: '2027-01-01T02:00:00Z' });
    const pending = submittedAt ? [{ template, submittedAt } as PendingInspection] : [];
    const info = getDueInfo({ status, pending }, template.id, site.timezone, Date.parse(phoneTime));
    return info.schedule?.state;
  }

  it('counts a pending inspection', () => {
    expect(getState(NOW, NOW)).toBe('done');
  });

  it('counts it after the clock moves back an hour', () => {
    expect(getState(NOW, '2027-01-10T03:00:00Z')).toBe('done');
  });

  it('ignores one that a wrong clock dated years ahead', () => {
    expect(getState(NOW, '2040-01-01T00:00:00Z')).toBe('overdue');
  });

  it('stays overdue on a phone whose clock is in 1970', () => {
    expect(getState('1970-01-02T00:00:00Z')).toBe('overdue');
  });
});
