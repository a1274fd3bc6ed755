import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { format, subDays } from 'date-fns';

import type { Phone } from './Phone';
import { type Account, callApiAs, type TestSite } from './server';

/** A test site's rollers were installed 300 days ago, except those of C-0003. */
export function getPastDate(ageDays: number): string {
  return format(subDays(TZDate.tz('Australia/Perth'), ageDays), 'yyyy-MM-dd');
}

export async function openStation(phone: Phone, code: string) {
  await phone.openTab('Idlers');
  await phone.tap(new RegExp(`^${code}`));
}

export async function searchStation(phone: Phone, input: string) {
  await phone.getButton('Search by station code').last().click();
  await phone.page.getByRole('textbox', { name: 'Station code' }).fill(input);
}

export async function logFault(phone: Phone, type: string, severity: string) {
  await phone.tap('Log fault');
  await phone.choose(type);
  await phone.choose(severity);
  await phone.tap('Save fault');
}

export async function startReplacement(phone: Phone, reason: string) {
  await phone.tap('Log replacement');
  await phone.selectOption(/^Reason/, reason);
}

export async function pickDate(phone: Phone, date: string) {
  await phone.tap(/^Replacement date/);
  await phone.page.getByLabel('Pick the replacement date').fill(date);
}

/** `fraction` is from 0 at the tail to 1 at the head. */
export async function tapBeltStrip(phone: Phone, fraction: number) {
  const strip = phone.getButton(/^Belt from tail to head/).last();
  await strip.scrollIntoViewIfNeeded();
  const { width, height } = (await strip.boundingBox())!;
  await strip.click({ position: { x: 16 + fraction * (width - 32), y: height / 2 } });
}

export function postLog(site: TestSite, author: Account, path: string, fields: object) {
  const rollerId = site.rollerIds['C-0001 centre'];
  const log = { id: randomUUID(), rollerId, loggedAt: new Date().toISOString() };
  return callApiAs(author, path, { ...log, ...fields });
}

export async function listServerLogs(site: TestSite, rollerKey = 'C-0001 centre') {
  const path = `/rollers/${site.rollerIds[rollerKey]}/history`;
  return (await callApiAs(site.users.planner, path)).items;
}
