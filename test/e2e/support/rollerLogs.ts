import { randomUUID } from 'node:crypto';

import { callApiAs, type TestSite } from './server';

function buildLog(site: TestSite, rollerKey: string) {
  const loggedAt = new Date().toISOString();
  return { id: randomUUID(), rollerId: site.rollerIds[rollerKey], loggedAt };
}

/** Logs a fault that needs repair, as the site's technician. `rollerKey` is like "C-0001 left". */
export function logFault(site: TestSite, rollerKey: string, type = 'seized', comment?: string) {
  const body = { ...buildLog(site, rollerKey), type, severity: 'needs_repair', comment };
  return callApiAs(site.users.technician, '/faults', body);
}

/** Replaces a roller today with the same part, as the site's technician. */
export async function logReplacement(site: TestSite, rollerKey: string, reason: string) {
  const log = buildLog(site, rollerKey);
  const { rollers } = await callApiAs(site.users.technician, `/sites/${site.siteId}/bundle`);
  const roller = rollers.find(({ id }) => id === log.rollerId);
  return callApiAs(site.users.technician, '/replacements', {
    ...log,
    reason,
    newPartNumber: roller.partNumber,
    previousInstalledAt: roller.installedAt,
    replacedAt: new Date().toLocaleDateString('en-CA', { timeZone: 'Australia/Perth' }),
  });
}
