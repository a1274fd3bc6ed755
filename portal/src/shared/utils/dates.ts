import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, format, parseISO, subDays } from 'date-fns';

/** "8 Jan 2027", for a calendar date such as "2027-01-08". */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Formats ISO 8601 timestamps in `timezone`. */
export function createDateFormatter(timezone: string, now: number) {
  const options = { in: tz(timezone) };

  /** "8 Jan 2027". */
  function formatDay(timestamp: string): string {
    return format(timestamp, 'd MMM yyyy', options);
  }

  /** "Today", "Yesterday" or "8 Jan 2027". */
  function formatRelativeDay(timestamp: string): string {
    const ageDays = differenceInCalendarDays(now, timestamp, options);
    return ['Today', 'Yesterday'][ageDays] ?? formatDay(timestamp);
  }

  /** "08:12". */
  function formatClockTime(timestamp: string): string {
    return format(timestamp, 'HH:mm', options);
  }

  /** "Today, 08:12" or "8 Jan 2027, 08:12". */
  function formatTime(timestamp: string): string {
    return `${formatRelativeDay(timestamp)}, ${formatClockTime(timestamp)}`;
  }

  /** The calendar date `dayCount` days before today, as "2027-01-08". */
  function getPastDate(dayCount: number): string {
    return format(subDays(now, dayCount, options), 'yyyy-MM-dd', options);
  }

  return { formatDay, formatRelativeDay, formatClockTime, formatTime, getPastDate };
}
