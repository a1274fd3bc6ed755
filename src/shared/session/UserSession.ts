import { ApiClient } from '../api/ApiClient';
import type { HttpClient } from '../api/HttpClient';
import { TokenStore } from '../api/TokenStore';
import type { Database } from '../database/Database';
import type { DeviceServices, Unsubscribe } from '../device/DeviceServices';
import { PhotoStore } from '../photos/PhotoStore';
import { BundleSync } from '../sync/BundleSync';
import { ConnectionMonitor } from '../sync/ConnectionMonitor';
import { InspectionStatusSync } from '../sync/InspectionStatusSync';
import { type LiveChange, LiveUpdates } from '../sync/LiveUpdates';
import { SyncQueue } from '../sync/SyncQueue';
import type { Clock } from '../utils/clock';
import { logError } from '../utils/logError';
import { QueryCache } from './queryCache';

export interface SessionDependencies {
  device: DeviceServices;
  httpClient: HttpClient;
  clock: Clock;
}

/** The services of one signed-in user, and the events that connect them. */
export class UserSession {
  readonly device: DeviceServices;
  readonly clock: Clock;
  readonly api: ApiClient;
  readonly photoStore: PhotoStore;
  readonly connection: ConnectionMonitor;
  readonly syncQueue: SyncQueue;
  readonly bundleSync: BundleSync;
  readonly inspectionStatusSync: InspectionStatusSync;
  readonly queryCache: QueryCache;
  private readonly liveUpdates: LiveUpdates;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    { device, httpClient, clock }: SessionDependencies,
    userId: string,
    readonly database: Database,
    getSelectedSiteId: () => string | null,
  ) {
    this.device = device;
    this.clock = clock;
    this.api = new ApiClient(httpClient, new TokenStore(device.secureStorage, userId));
    this.photoStore = new PhotoStore(userId, database, device, clock);
    this.connection = new ConnectionMonitor(httpClient, clock);
    this.syncQueue = new SyncQueue(this, this.connection);
    this.bundleSync = new BundleSync(this, getSelectedSiteId);
    this.inspectionStatusSync = new InspectionStatusSync(this);
    this.queryCache = new QueryCache(database);
    this.liveUpdates = new LiveUpdates(this.api, device.network, clock);
  }

  start(): void {
    const { api, connection, database, device, liveUpdates, queryCache, syncQueue } = this;
    this.subscriptions = [
      database.tablesChanged.subscribe((tableNames) => queryCache.invalidateTables(tableNames)),
      api.networkFailed.subscribe(() => void connection.probe()),
      connection.reconnected.subscribe(() => this.resume()),
      device.network.subscribe((isConnected) =>
        isConnected ? this.resumeIfOnline() : connection.setOnline(false),
      ),
      device.systemUi.subscribeToForeground(() => this.resumeIfOnline()),
      syncQueue.recordSynced.subscribe(() => void queryCache.invalidateServer()),
      syncQueue.recordSynced.subscribe(({ kind, siteId }) => {
        if (kind === 'inspection') void this.inspectionStatusSync.refreshSite(siteId);
      }),
      this.bundleSync.userFetched.subscribe(({ siteIds }) => {
        this.inspectionStatusSync.refreshSites(siteIds).catch(logError);
      }),
      liveUpdates.changed.subscribe((change) => this.applyLiveChange(change)),
      liveUpdates.resyncNeeded.subscribe(() => void this.refreshFromServer()),
    ];
    syncQueue.start();
    this.resume();
    this.photoStore.deleteExpiredCopies().catch(logError);
    queryCache.deleteExpiredResponses().catch(logError);
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.syncQueue.stop();
    this.liveUpdates.stop();
    this.connection.stop();
    this.api.close();
    this.queryCache.client.clear();
  }

  /** Pull to refresh. Never rejects. */
  async refresh(): Promise<void> {
    await Promise.all([this.connection.probe(), this.refreshFromServer()]);
  }

  /** Tries each waiting record now, and resolves when none is uploading any more. */
  async uploadWaitingRecords(): Promise<void> {
    await this.connection.probe();
    await this.syncQueue.retryAll();
    await this.syncQueue.waitUntilIdle();
  }

  private async refreshFromServer(): Promise<void> {
    await Promise.all([this.bundleSync.refreshAll(), this.queryCache.invalidateServer()]);
  }

  /**
   * The socket's `ready` message refreshes again, and both are needed: some networks block
   * WebSockets, and a change between this refresh and `ready` is reported by neither.
   */
  private resume(): void {
    this.syncQueue.retryAll().catch(logError);
    this.liveUpdates.connect();
    void this.refreshFromServer();
  }

  /** When offline, a successful probe emits `reconnected`, which resumes. */
  private resumeIfOnline(): void {
    if (this.connection.isOnline) this.resume();
    else void this.connection.probe();
  }

  private applyLiveChange({ entity, siteId }: LiveChange): void {
    if (entity === 'bundle') void this.bundleSync.refreshSite(siteId);
    void this.inspectionStatusSync.refreshSite(siteId);
    void this.queryCache.invalidateServer(entity);
  }
}
