import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { InspectionStatus } from '../../api/types';

/** The last response with each site's due dates and open findings. */
export const inspectionStatuses = sqliteTable('inspection_statuses', {
  siteId: text('site_id').primaryKey(),
  status: text('status', { mode: 'json' }).$type<InspectionStatus>().notNull(),
});

/**
 * Inspections submitted on this phone that the stored status may not include. A row outlives its
 * queue entry, because the signal can drop between the upload and the next download.
 */
export const pendingInspections = sqliteTable('pending_inspections', {
  inspectionId: text('inspection_id').primaryKey(),
});
