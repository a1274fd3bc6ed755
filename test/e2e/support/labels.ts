import { execSync } from 'node:child_process';

import type { Phone } from './Phone';
import { callApiAs, type TestSite } from './server';

/** Renders each page, and returns the text of its QR codes in reading order. */
export function decodeLabels(pdf: Buffer): string[] {
  const command = 'poetry -C server run python -m tests.support.pdf_files';
  return JSON.parse(execSync(command, { input: pdf, encoding: 'utf8' }));
}

/** Shows `text` to the preview's stand-in for the camera, which must be open. */
export async function showCode(phone: Phone, text: string) {
  const camera = phone.page.getByLabel('QR code text');
  await camera.fill(text);
  await camera.press('Enter');
}

/** The link that the server prints for the conveyor, or for its station `code`. */
export async function getLabelLink(site: TestSite, code?: string): Promise<string> {
  const query = code ? `includeConveyor=false&fromStation=${code}` : '';
  const path = `/conveyors/${site.conveyorId}/station-labels/summary?${query}`;
  return (await callApiAs(site.users.planner, path)).firstLabel.link;
}
