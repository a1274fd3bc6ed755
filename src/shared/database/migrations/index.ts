import { createInspectionTables } from './001_inspections';
import { createIdlerTables } from './002_idlers';
import { createInspectionStatusTables } from './003_inspection_status';

/** Append only: phones hold data in the format of every released script. */
export const migrations: readonly string[] = [
  createInspectionTables,
  createIdlerTables,
  createInspectionStatusTables,
];
