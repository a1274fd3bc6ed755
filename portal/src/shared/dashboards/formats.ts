import { formatNumber } from '../utils/text';

const MIN_SHOWN_SHARE = 0.005;

/** "14%". A share that would round to 0% or 100% without being so says "<1%" or ">99%". */
export function formatShare(share: number): string {
  if (share > 0 && share < MIN_SHOWN_SHARE) return '<1%';
  if (share < 1 && share >= 1 - MIN_SHOWN_SHARE) return '>99%';
  return `${formatNumber(share * 100)}%`;
}

/** "1,364 d". */
export function formatDays(days: number): string {
  return `${formatNumber(days)} d`;
}
