import { createStore } from 'zustand/vanilla';

export type RefreshStatus =
  | { phase: 'refreshing' }
  | { phase: 'storing'; rollerCount: number; fraction: number }
  | { phase: 'done' }
  | { phase: 'failed'; error: unknown };

/** Runs one kind of download, never twice at once for the same site. */
export abstract class SiteRefresher {
  /** By site id. */
  readonly statuses = createStore<Partial<Record<string, RefreshStatus>>>(() => ({}));
  private readonly runningRefreshes = new Map<string, Promise<void>>();
  private readonly staleSiteIds = new Set<string>();

  protected abstract download(siteId: string): Promise<void>;

  /**
   * Never rejects: a failure becomes the site's status. Calls during a refresh share one more,
   * because the first may have missed their change.
   */
  refreshSite(siteId: string): Promise<void> {
    this.staleSiteIds.add(siteId);
    const refresh = this.runningRefreshes.get(siteId) ?? this.refreshUntilCurrent(siteId);
    this.runningRefreshes.set(siteId, refresh);
    return refresh;
  }

  private async refreshUntilCurrent(siteId: string): Promise<void> {
    this.statuses.setState({ [siteId]: { phase: 'refreshing' } });
    try {
      while (this.staleSiteIds.delete(siteId)) await this.download(siteId);
      this.statuses.setState({ [siteId]: { phase: 'done' } });
    } catch (error) {
      this.statuses.setState({ [siteId]: { phase: 'failed', error } });
    }
    this.runningRefreshes.delete(siteId);
  }
}
