import { createInspectionTables } from './001_inspections';

/** Append only: phones hold data in the format of every released script. */
export const migrations: readonly string[] = [createInspectionTables];
