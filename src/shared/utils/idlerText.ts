import { t } from 'i18next';

import type { IdlerStation } from '../api/types';
import { joinParts } from './text';

/** "1,118.4 m". */
export function formatChainage(chainage: number): string {
  // Without `formatParams`, i18next builds and keeps an Intl.NumberFormat for each distinct value.
  return t('idlers.chainage', { value: chainage, formatParams: { value: {} } });
}

/** "Carry · 1,118.4 m". */
export function formatStationLocation(
  station: Pick<IdlerStation, 'position' | 'chainage'>,
): string {
  return joinParts(t(`idlers.positions.${station.position}`), formatChainage(station.chainage));
}
