import type { Schemas } from '../../shared/api/types';
import type { LabelParameters } from './labelApi';

export interface LabelOptions {
  stations: 'all' | 'none' | Schemas['StationPosition'];
  fromStation: string;
  toStation: string;
  includeConveyor: boolean;
  sheet: Schemas['SheetFormat'];
  /** A string while the field is empty. */
  usedLabelCount: number | string;
}

export const DEFAULT_OPTIONS: LabelOptions = {
  stations: 'all',
  fromStation: '',
  toStation: '',
  includeConveyor: true,
  sheet: 'a4_small',
  usedLabelCount: 0,
};

export function buildLabelParameters({ stations, ...options }: LabelOptions): LabelParameters {
  return {
    ...options,
    includeStations: stations !== 'none',
    position: stations === 'all' || stations === 'none' ? undefined : stations,
    usedLabelCount: Number(options.usedLabelCount),
  };
}
