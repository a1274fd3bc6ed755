import { subDays } from 'date-fns';

import type { CurrentUser } from '../api/types';
import { CHUNK_ROW_COUNT } from '../database/bulkWrite';
import {
  applyBundle,
  deleteOtherBundles,
  getBundleRevision,
} from '../database/repositories/bundleRepository';
import { setValue } from '../database/repositories/keyValueRepository';
import { deleteLogsReceivedBefore } from '../database/repositories/rollerLogRepository';
import { fetchSiteBundle } from '../services/bundleApi';
import { fetchCurrentUser } from '../services/currentUserApi';
import { getIsoTime } from '../utils/clock';
import { Emitter } from '../utils/Emitter';
import { SiteRefresher } from './SiteRefresher';
import { LAST_SYNCED_AT_KEY, type UploadDependencies } from './uploadRecord';

// The age up to which the server includes logs in a full bundle.
const LOG_RETENTION_DAYS = 180;

/** Downloads the user's profile and the bundle of each of their sites. */
export class BundleSync extends SiteRefresher {
  readonly userFetched = new Emitter<CurrentUser>();

  constructor(
    private readonly dependencies: Pick<UploadDependencies, 'api' | 'database' | 'clock'>,
    private readonly getSelectedSiteId: () => string | null,
  ) {
    super();
  }

  /** Never rejects: a failure becomes the site's status. The selected site goes first. */
  async refreshAll(): Promise<void> {
    const { api, database } = this.dependencies;
    try {
      const user = await fetchCurrentUser(api);
      this.userFetched.emit(user);
      await database.write((queries) => deleteOtherBundles(queries, user.siteIds));
      const selectedSiteId = this.getSelectedSiteId();
      const siteIds = [...user.siteIds].sort(
        (first, second) => Number(second === selectedSiteId) - Number(first === selectedSiteId),
      );
      for (const siteId of siteIds) await this.refreshSite(siteId);
    } catch (error) {
      const siteId = this.getSelectedSiteId();
      if (siteId) this.statuses.setState({ [siteId]: { phase: 'failed', error } });
    }
  }

  protected async download(siteId: string): Promise<void> {
    const { api, database, clock } = this.dependencies;
    const revision = await database.read((queries) => getBundleRevision(queries, siteId));
    const bundle = await fetchSiteBundle(api, siteId, revision ?? 0);
    const rollerCount = bundle.rollers.length;
    const reportProgress = (fraction: number) => {
      if (rollerCount <= CHUNK_ROW_COUNT) return;
      this.statuses.setState({ [siteId]: { phase: 'storing', rollerCount, fraction } });
    };

    await database.write(async (queries) => {
      // The copy that these changes apply to was deleted during the download.
      if ((await getBundleRevision(queries, siteId)) !== revision) return;
      if (bundle.isFull || bundle.revision !== revision) {
        await applyBundle(queries, siteId, bundle, reportProgress);
        const cutoff = subDays(clock.getTime(), LOG_RETENTION_DAYS).toISOString();
        await deleteLogsReceivedBefore(queries, siteId, cutoff, bundle.revision);
      }
      await setValue(queries, LAST_SYNCED_AT_KEY, getIsoTime(clock));
    });
  }
}
