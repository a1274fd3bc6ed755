import { screen } from '@testing-library/react-native';

import { openLogDraft, submitFault, submitReplacements } from '../../src/features/idlers/drafts';
import { BLANK_REPLACEMENT_FORM, planReplacement } from '../../src/features/idlers/replacementPlan';
import { findStationDetail } from '../../src/features/idlers/stations';
import type { SiteBundle } from '../../src/shared/api/types';
import { site, technician } from './builders';
import { flushPromises } from './flushPromises';
import { carryPart, createIdlerBundle, impactPart, TODAY } from './idlerBuilders';
import { openTab, renderApp, tap } from './renderApp';
import { TestPhone } from './TestPhone';

const ROLLER_ID = 'C-0001 centre';
const target = { stationId: 'C-0001', rollerId: ROLLER_ID, faultId: null };
const authorship = {
  loggedBy: technician.id,
  loggedByName: technician.name,
  loggedAt: '2027-01-10T02:00:00Z',
};

export async function createIdlerPhone(overrides: Partial<SiteBundle> = {}) {
  const phone = new TestPhone();
  phone.server.bundle = createIdlerBundle(overrides);
  await phone.signIn();
  return phone;
}

export function refreshBundle(phone: TestPhone, bundle: SiteBundle) {
  phone.server.bundle = bundle;
  return phone.session.bundleSync.refreshSite(site.id);
}

export function readStation(phone: TestPhone, stationId = 'C-0001') {
  return phone.session.database.read((queries) => findStationDetail(queries, stationId, 'all'));
}

/** The centre roller of C-0001, which the functions below log against. */
export async function readRoller(phone: TestPhone) {
  return (await readStation(phone))!.station.rollers.find(({ id }) => id === ROLLER_ID)!;
}

export async function logFault(phone: TestPhone) {
  const id = await phone.session.database.write(async (queries) => {
    const draftId = await openLogDraft(queries, { ...target, kind: 'fault' });
    const form = { type: 'seized', severity: 'needs_repair', comment: '' } as const;
    await submitFault(queries, draftId, form, authorship);
    return draftId;
  });
  await flushPromises();
  return id;
}

export async function logReplacement(phone: TestPhone, entry: object = { reason: 'worn' }) {
  const form = { ...BLANK_REPLACEMENT_FORM, entries: { [ROLLER_ID]: entry } };
  const snapshot = (await readStation(phone))!;
  const plan = planReplacement({ ...target, snapshot }, form, [carryPart, impactPart], TODAY);
  const id = await phone.session.database.write(async (queries) => {
    const draftId = await openLogDraft(queries, { ...target, kind: 'replacement' });
    await submitReplacements(queries, draftId, plan, authorship);
    return draftId;
  });
  await flushPromises();
  return id;
}

export async function renderIdlersTab(phone: TestPhone) {
  await renderApp(phone);
  await openTab('Idlers');
}

/** Opens the centre roller of C-0001, unless another of its rollers is faulty. */
export async function renderRoller(phone: TestPhone) {
  await renderIdlersTab(phone);
  await tap(/^C-0001/);
  await screen.findByText('Facing belt travel');
}
