import { TZDate } from '@date-fns/tz';
import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  parseISO,
} from 'date-fns';
import { t } from 'i18next';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
type Instant = string | number;

/** A calendar date is a day without a time or a timezone, in this format. */
export const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

export function toZonedDate(instant: Instant, timezone: string): TZDate {
  return new TZDate(new Date(instant).getTime(), timezone);
}

export function countDaysSince(instant: Instant, timezone: string, now: number): number {
  return differenceInCalendarDays(toZonedDate(now, timezone), toZonedDate(instant, timezone));
}

/** "8 Jan", with the year when it is not the current one. */
export function formatDay(instant: Instant, timezone: string, now: number): string {
  const date = toZonedDate(instant, timezone);
  return format(date, isSameYear(date, toZonedDate(now, timezone)) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today 08:12", "Yesterday 08:12" or "8 Jan 08:12". */
export function formatDayAndTime(instant: Instant, timezone: string, now: number): string {
  const time = format(toZonedDate(instant, timezone), 'HH:mm');
  const dayCount = countDaysSince(instant, timezone, now);
  if (dayCount === 0) return `${t('time.today')} ${time}`;
  if (dayCount === 1) return `${t('time.yesterday')} ${time}`;
  return `${formatDay(instant, timezone, now)} ${time}`;
}

/** "8 Jan 2027, 08:12", for text that is read on another day. */
export function formatFullDateAndTime(instant: Instant, timezone: string): string {
  return format(toZonedDate(instant, timezone), 'd MMM yyyy, HH:mm');
}

/** "12 min ago", "3 h ago", "Yesterday" or "8 Jan". */
export function formatAge(instant: Instant, timezone: string, now: number): string {
  const minuteCount = differenceInMinutes(now, instant);
  const dayCount = countDaysSince(instant, timezone, now);
  if (minuteCount < 1) return t('time.justNow');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
  if (dayCount === 0) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return dayCount === 1 ? t('time.yesterday') : formatDay(instant, timezone, now);
}

export function getSiteDate(instant: Instant, timezone: string): string {
  return format(toZonedDate(instant, timezone), CALENDAR_DATE_FORMAT);
}

export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** "16 Mar 2026". */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy');
}
