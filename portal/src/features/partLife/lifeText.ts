import type { Schemas } from '../../shared/api/types';
import { formatShare, type PartLife } from '../../shared/dashboards';
import { formatCount, formatNumber } from '../../shared/utils/text';

const PATTERN_ADVICE: Record<Schemas['FailurePattern'], string> = {
  wear_out: 'Failures grow more likely with age, so changing old rollers prevents some.',
  early_life: 'New rollers fail most often. Check fitting, storage and the supplier’s batch.',
  unclear: 'Age makes no clear difference yet, so changing by age may not prevent failures.',
};

export function formatConfidenceInterval(
  { lower, upper }: Schemas['Interval'],
  fractionDigits = 0,
): string {
  return `${formatNumber(lower, fractionDigits)} to ${formatNumber(upper, fractionDigits)}`;
}

/** "1 in 10 fails within 117 days". */
export function describeB10(b10Days: number): string {
  return `1 in 10 fails within ${formatCount(Math.max(1, Math.round(b10Days)), 'day')}`;
}

/** Advice for a fitted part. */
export function describeLife({ ratedLifeSurvival, ratedLifeDays, failurePattern }: PartLife) {
  const ratedLife = formatCount(ratedLifeDays, 'day');
  return `${formatShare(ratedLifeSurvival!)} reach the rated life of ${ratedLife}. ${PATTERN_ADVICE[failurePattern!]}`;
}

export function describeMissingFit(part: PartLife, minFailureCount: number): string {
  if (part.status === 'undetermined') {
    return 'The failures so far are too alike in age to show a pattern. The figures appear as more are logged.';
  }
  return `A life estimate needs ${minFailureCount} failures of rollers with a known install date. This part has ${part.failureCount || 'none'} so far.`;
}

export function formatExpectedCount(count: number): string {
  return count > 0 && count < 1 ? 'Under 1' : formatNumber(count);
}
