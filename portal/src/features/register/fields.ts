import type { Schemas } from '../../shared/api/types';
import { formatCalendarDate } from '../../shared/utils/dates';
import { formatCount } from '../../shared/utils/text';

export type RegisterField = Schemas['RegisterField'];

interface FieldDescription {
  label: string;
  example: string;
  isRequired?: boolean;
  /** Words a value of the preview. */
  format?: (value: string) => string;
}

/** The columns of a register file. */
export const FIELDS: Record<RegisterField, FieldDescription> = {
  conveyor: { label: 'Conveyor', example: 'CV-101', isRequired: true },
  station: { label: 'Station', example: 'C-0127A', isRequired: true },
  chainage_m: {
    label: 'Chainage (m)',
    example: '152.4',
    isRequired: true,
    format: (value) => `${Number(value).toLocaleString('en')} m`,
  },
  position: { label: 'Position', example: 'carry, return, impact', isRequired: true },
  slot: { label: 'Slot', example: 'left, centre, right, single', isRequired: true },
  part_number: { label: 'Part number', example: 'RS-152-530', isRequired: true },
  item_number: { label: 'Item number', example: '00731', format: (value) => `item ${value}` },
  diameter_mm: { label: 'Diameter (mm)', example: '152', format: (value) => `Ø${value} mm` },
  length_mm: { label: 'Length (mm)', example: '530', format: (value) => `${value} mm long` },
  bearing: { label: 'Bearing', example: '6306 2RS' },
  rated_life_days: {
    label: 'Rated life (days)',
    example: '1000',
    format: (value) => formatCount(Number(value), 'day'),
  },
  installed_at: { label: 'Install date', example: '2025-12-31', format: formatCalendarDate },
};

export function formatFieldValue(field: RegisterField, value: string | null): string {
  return value === null ? 'not known' : (FIELDS[field].format?.(value) ?? value);
}
