import { t } from 'i18next';

import type { IdlerStation } from '../api/types';
import { joinParts } from './text';

/** "1,118.4 m". */
export function formatChainage(chainage: number): string {
  return t('idlers.chainage', { value: chainage });
}

/** "Carry · 1,118.4 m". */
export function formatStationLocation(
  station: Pick<IdlerStation, 'position' | 'chainage'>,
): string {
  return joinParts(t(`idlers.positions.${station.position}`), formatChainage(station.chainage));
}
