import { formatAge, formatDay, formatDayAndTime } from './dates';

// 00:30 on 11 January in Perth, and 13:30 on 10 January in Santiago.
const NOW = Date.parse('2027-01-10T16:30:00Z');

it.each([
  ['Australia/Perth', 'Yesterday 23:30'],
  ['America/Santiago', 'Today 12:30'],
])('formatDayAndTime uses the calendar of %s', (timezone, expectedText) => {
  expect(formatDayAndTime('2027-01-10T15:30:00Z', timezone, NOW)).toBe(expectedText);
});

it('formatDay adds the year when it is not the current one', () => {
  expect(formatDay('2026-12-02T04:00:00Z', 'Australia/Perth', NOW)).toBe('2 Dec 2026');
});

it.each([
  ['2027-01-10T16:29:30Z', 'Just now'],
  ['2027-01-10T16:18:00Z', '12 min ago'],
  ['2027-01-10T13:00:00Z', '3 h ago'],
  ['2027-01-09T13:00:00Z', 'Yesterday'],
  ['2027-01-08T13:00:00Z', '8 Jan'],
])('formatAge of %s is "%s"', (instant, expectedText) => {
  expect(formatAge(instant, 'America/Santiago', NOW)).toBe(expectedText);
});
