// Rules that the server applies too. Both test suites read test/idlerRuleCases.json.
import type { ReplacementLog, RollerStatus } from '../api/types';
import { countCalendarDays } from '../utils/dates';

export const MAX_PART_NUMBER_LENGTH = 40;

export type DateError = 'date_before_install' | 'date_in_future';

export function calculateServiceLife(
  installedAt: string | null,
  replacedAt: string,
  ratedLifeDays: number,
): Pick<ReplacementLog, 'serviceDays' | 'premature'> {
  if (installedAt === null) return { serviceDays: null, premature: false };
  const serviceDays = countCalendarDays(installedAt, replacedAt);
  return { serviceDays, premature: 2 * serviceDays < ratedLifeDays };
}

export function findDateError(
  installedAt: string | null,
  replacedAt: string,
  today: string,
): DateError | null {
  if (installedAt !== null && replacedAt < installedAt) return 'date_before_install';
  return replacedAt > today ? 'date_in_future' : null;
}

export function getRollerStatus(hasOpenFault: boolean, hasReplacement: boolean): RollerStatus {
  if (hasOpenFault) return 'faulty';
  return hasReplacement ? 'replaced' : 'ok';
}
