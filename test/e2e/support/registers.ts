import { getPastDate, postLog } from './idlers';
import type { Portal } from './Portal';
import type { TestSite } from './server';

export const HEADER =
  'Conveyor,Frame No,Chainage (m),Position,Side,Part No.,Item No.,Diameter,Length,Bearing,Rated life,Install date';
export const ROWS = [
  'BC-7,0021,2.4,Impact,LH,IMP-178-465,00730015,178,465,6310 2RS,600,28/11/2024',
  'BC-7,0021,2.4,Impact,C,IMP-178-465,00730015,178,465,6310 2RS,600,28/11/2024',
  'BC-7,0021,2.4,Impact,RH,IMP-178-465,00730015,178,465,6310 2RS,600,28/11/2024',
  'BC-7,0127A,153.8,Return,Single,RET-108-1600,00730039,108,1600,6204 ZZ,1500,07/02/2023',
];

export function chooseRegister(portal: Portal, rows = ROWS, header = HEADER) {
  const buffer = Buffer.from([header, ...rows].join('\r\n'));
  const file = { name: 'Idler register.csv', mimeType: 'text/csv', buffer };
  return portal.page.getByLabel('Register file').setInputFiles(file);
}

/** Replaces the centre roller of C-0001. A second call conflicts with the first. */
export function postReplacement(site: TestSite, fields: object = {}) {
  return postLog(site, site.users.technician, '/replacements', {
    reason: 'worn',
    newPartNumber: 'RS-152-530-6306',
    replacedAt: getPastDate(0),
    previousInstalledAt: getPastDate(300),
    ...fields,
  });
}
