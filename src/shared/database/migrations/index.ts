import { createInspectionTables } from './001_inspections';
import { createIdlerTables } from './002_idlers';
import { createInspectionStatusTables } from './003_inspection_status';
import { createStationSearchIndexes } from './004_station_search';

/** Append only: phones hold data in the format of every released script. */
export const migrations: readonly string[] = [
  createInspectionTables,
  createIdlerTables,
  createInspectionStatusTables,
  createStationSearchIndexes,
];
