import {
  deleteOtherStatuses,
  listSyncedPendingIds,
  storeInspectionStatus,
} from '../database/repositories/inspectionStatusRepository';
import { fetchInspectionStatus } from '../services/inspectionApi';
import { SiteRefresher } from './SiteRefresher';
import type { UploadDependencies } from './uploadRecord';

/** Stores every site's due dates and open findings, whether or not a screen shows them. */
export class InspectionStatusSync extends SiteRefresher {
  constructor(private readonly dependencies: Pick<UploadDependencies, 'api' | 'database'>) {
    super();
  }

  /** `siteIds` are all of the user's sites. */
  async refreshSites(siteIds: string[]): Promise<void> {
    await this.dependencies.database.write((queries) => deleteOtherStatuses(queries, siteIds));
    for (const siteId of siteIds) await this.refreshSite(siteId);
  }

  protected async download(siteId: string): Promise<void> {
    const { api, database } = this.dependencies;
    const includedIds = await database.read((queries) => listSyncedPendingIds(queries, siteId));
    const status = await fetchInspectionStatus(api, siteId);
    await database.write((queries) => storeInspectionStatus(queries, siteId, status, includedIds));
  }
}
