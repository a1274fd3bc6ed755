import { randomUUID } from 'node:crypto';

import { milliseconds } from 'date-fns';

import type { Phone } from './Phone';
import { callApi, getAccessToken, type TestSite } from './server';

export async function setTemplateInterval(site: TestSite, intervalDays: number) {
  const token = await getAccessToken(site.users.admin);
  const body = { intervalDays };
  await callApi(`/templates/${site.templateId}/interval`, { method: 'PUT', body, token });
}

interface TrackingReport {
  outcome?: 'ok' | 'corrective' | 'critical';
  stationCode?: string;
  ageDays?: number;
}

/** Submits one daily walk for each report, as the second technician. */
export async function reportTracking(site: TestSite, reports: TrackingReport[]) {
  const token = await getAccessToken(site.users.secondTechnician);
  const { stations } = await callApi(`/sites/${site.siteId}/bundle`, { token });
  for (const { outcome = 'corrective', stationCode, ageDays = 0 } of reports) {
    const time = new Date(Date.now() - milliseconds({ days: ageDays })).toISOString();
    const stationId = stations.find(({ code }) => code === stationCode)?.id;
    const body = {
      id: randomUUID(),
      templateId: site.templateId,
      templateVersion: 1,
      conveyorId: site.conveyorId,
      startedAt: time,
      submittedAt: time,
      answers: [
        { questionId: 'q1', choiceId: `q1-${outcome}`, stationId },
        { questionId: 'q2', choiceId: 'q2-ok' },
      ],
    };
    await callApi('/inspections', { token, body });
  }
}

export async function searchAnswerStation(phone: Phone, input: string) {
  await phone.tap(/^Station:/);
  await phone.page.getByRole('textbox', { name: 'Station code' }).fill(input);
}
