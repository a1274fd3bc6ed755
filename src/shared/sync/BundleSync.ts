import { createStore } from 'zustand/vanilla';

import type { CurrentUser } from '../api/types';
import { applyBundle, deleteOtherBundles } from '../database/repositories/bundleRepository';
import { setValue } from '../database/repositories/keyValueRepository';
import { fetchSiteBundle } from '../services/bundleApi';
import { fetchCurrentUser } from '../services/userApi';
import { getIsoTime } from '../utils/clock';
import { Emitter } from '../utils/Emitter';
import { LAST_SYNCED_AT_KEY, type UploadDependencies } from './uploadRecord';

export type BundleStatus =
  { phase: 'refreshing' } | { phase: 'done' } | { phase: 'failed'; error: unknown };

/** Downloads the user's profile and the bundle of each of their sites. */
export class BundleSync {
  /** By site id. */
  readonly statuses = createStore<Partial<Record<string, BundleStatus>>>(() => ({}));
  readonly userFetched = new Emitter<CurrentUser>();
  private readonly runningRefreshes = new Map<string, Promise<void>>();
  private readonly staleSiteIds = new Set<string>();

  constructor(
    private readonly dependencies: Pick<UploadDependencies, 'api' | 'database' | 'clock'>,
    private readonly getSelectedSiteId: () => string | null,
  ) {}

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

  /** Calls during a refresh share one more, because the first may have missed their change. */
  refreshSite(siteId: string): Promise<void> {
    this.staleSiteIds.add(siteId);
    const refresh = this.runningRefreshes.get(siteId) ?? this.refreshUntilCurrent(siteId);
    this.runningRefreshes.set(siteId, refresh);
    return refresh;
  }

  private async refreshUntilCurrent(siteId: string): Promise<void> {
    this.statuses.setState({ [siteId]: { phase: 'refreshing' } });
    try {
      while (this.staleSiteIds.delete(siteId)) await this.downloadBundle(siteId);
      this.statuses.setState({ [siteId]: { phase: 'done' } });
    } catch (error) {
      this.statuses.setState({ [siteId]: { phase: 'failed', error } });
    }
    this.runningRefreshes.delete(siteId);
  }

  private async downloadBundle(siteId: string): Promise<void> {
    const { api, database, clock } = this.dependencies;
    const bundle = await fetchSiteBundle(api, siteId);
    await database.write(async (queries) => {
      await applyBundle(queries, siteId, bundle);
      await setValue(queries, LAST_SYNCED_AT_KEY, getIsoTime(clock));
    });
  }
}
