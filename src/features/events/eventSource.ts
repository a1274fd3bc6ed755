import { t } from 'i18next';

import type { Schemas } from '../../shared/api/types';
import { formatStationLocation } from '../../shared/utils/idlerText';
import { joinParts } from '../../shared/utils/text';

/** "C-0932 · Carry · 1,118.4 m". */
export function describeStation(station: Schemas['EventStation']): string {
  return joinParts(station.code, formatStationLocation(station));
}

/** "Centre · RS-152-530-6306". */
export function describeRoller(fault: Schemas['EventFault']): string {
  return joinParts(t(`idlers.slots.${fault.slot}`), fault.partNumber);
}
