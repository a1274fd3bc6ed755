const NAMED_INTERVALS: Partial<Record<number, string>> = { 1: 'Daily', 7: 'Weekly' };

/** "Weekly" or "Every 28 days". */
export function formatInterval(intervalDays: number): string {
  return NAMED_INTERVALS[intervalDays] ?? `Every ${intervalDays} days`;
}
