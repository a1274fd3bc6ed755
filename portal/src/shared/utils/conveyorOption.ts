import type { Conveyor } from '../api/types';
import { formatConveyor } from './text';

/** For a select field or a menu. */
export function buildConveyorOption({ id, code, name }: Conveyor) {
  return { value: id, label: formatConveyor(code, name) };
}
