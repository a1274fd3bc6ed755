import cases from '../../../test/idlerRuleCases.json';
import { getSiteDate } from '../utils/dates';
import { calculateServiceLife, findDateError, getRollerStatus } from './idlers';

it.each(cases.serviceLife)('service life: $name', (item) => {
  expect(calculateServiceLife(item.installedAt, item.replacedAt, item.ratedLifeDays)).toEqual({
    serviceDays: item.serviceDays,
    premature: item.premature,
  });
});

it.each(cases.replacementDate)('replacement date: $name', (item) => {
  expect(findDateError(item.installedAt, item.replacedAt, item.today)).toBe(item.error);
});

it.each(cases.siteDate)('site date: $name', ({ instant, timezone, date }) => {
  expect(getSiteDate(instant, timezone)).toBe(date);
});

it.each(cases.rollerStatus)('roller status: $name', (item) => {
  expect(getRollerStatus(item.hasOpenFault, item.hasReplacement)).toBe(item.status);
});
