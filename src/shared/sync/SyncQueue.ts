import { getTableName } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { InvalidGrantError, NetworkError } from '../api/errors';
import { listRecordIdsWithPendingPhotos } from '../database/repositories/photoRepository';
import {
  listQueueEntries,
  requeueEntries,
  UNATTEMPTED,
  updateQueueEntry,
} from '../database/repositories/syncQueueRepository';
import { type QueueEntry, type QueueState, syncQueue } from '../database/schema';
import type { Unsubscribe } from '../device/DeviceServices';
import type { CancelTimer } from '../utils/clock';
import { Emitter } from '../utils/Emitter';
import { logError } from '../utils/logError';
import type { ConnectionMonitor } from './ConnectionMonitor';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from './retryPolicy';
import { classifyFailure, isRejection } from './uploadFailure';
import { selectUploadableEntries } from './uploadOrder';
import { type UploadDependencies, type UploadProgress, uploadRecord } from './uploadRecord';

// Records with photos to upload have a pool of their own, so that stalled photos cannot hold up the
// rest. Critical records start whether or not their pool is full.
const UPLOAD_POOL_SIZE = 3;

type UploadPool = 'withPhotos' | 'withoutPhotos';

export type UploadActivity = UploadProgress | { phase: 'backoff'; nextAttemptAt: number };

/**
 * Uploads the entries of the `sync_queue` table. Backoff is a timer in memory, not a stored time:
 * a relaunch retries at once, and a change of the phone's clock delays nothing.
 */
export class SyncQueue {
  /** By record id. An entry without an activity is waiting for a connection or its turn. */
  readonly activities = createStore<Partial<Record<string, UploadActivity>>>(() => ({}));
  readonly recordSynced = new Emitter<QueueEntry>();
  private readonly uploadEnded = new Emitter();
  private readonly runningUploads = new Map<string, UploadPool>();
  private readonly backoffTimers = new Map<string, CancelTimer>();
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: UploadDependencies,
    private readonly connection: ConnectionMonitor,
  ) {}

  start(): void {
    this.unsubscribe = this.dependencies.database.tablesChanged.subscribe((tableNames) => {
      if (tableNames.has(getTableName(syncQueue))) this.requestDispatch();
    });
    this.requestDispatch();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.cancelAllBackoff();
  }

  /** Retries every waiting entry now, and gives entries in `failedStates` a new set of attempts. */
  async retryAll(failedStates: QueueState[] = ['exhausted']): Promise<void> {
    this.cancelAllBackoff();
    await this.dependencies.database.write((queries) => requeueEntries(queries, failedStates));
  }

  async retryRecord(recordId: string): Promise<void> {
    this.cancelBackoff(recordId);
    await this.dependencies.database.write((queries) =>
      updateQueueEntry(queries, recordId, UNATTEMPTED),
    );
  }

  /** Resolves when no upload is running and none can start. It does not wait for a backoff. */
  async waitUntilIdle(): Promise<void> {
    await this.dispatch();
    while (this.runningUploads.size > 0) {
      await this.uploadEnded.waitForNext();
      await this.dispatch();
    }
  }

  private get isRunning(): boolean {
    return this.unsubscribe !== null;
  }

  private requestDispatch(): void {
    this.dispatch().catch(logError);
  }

  private async dispatch(): Promise<void> {
    const { entries, idsWithPhotos } = await this.dependencies.database.read(async (queries) => ({
      entries: await listQueueEntries(queries),
      idsWithPhotos: await listRecordIdsWithPendingPhotos(queries),
    }));
    this.connection.setHasWaitingRecords(entries.some((entry) => entry.state !== 'rejected'));
    if (!this.isRunning || !this.connection.isOnline) return;

    for (const entry of selectUploadableEntries(entries)) {
      const { recordId } = entry;
      if (this.runningUploads.has(recordId) || this.backoffTimers.has(recordId)) continue;
      const pool = idsWithPhotos.has(recordId) ? 'withPhotos' : 'withoutPhotos';
      const poolCount = [...this.runningUploads.values()].filter((other) => other === pool).length;
      if (entry.isCritical || poolCount < UPLOAD_POOL_SIZE) void this.attemptUpload(entry, pool);
    }
  }

  private async attemptUpload(entry: QueueEntry, pool: UploadPool): Promise<void> {
    const { recordId } = entry;
    const { outageCount } = this.connection.state.getState();
    this.runningUploads.set(recordId, pool);
    try {
      await uploadRecord(this.dependencies, entry, (progress) =>
        this.setActivity(recordId, progress),
      );
      this.recordSynced.emit(entry);
    } catch (error) {
      // The session has ended. The entry stays as it is until its author signs in again.
      if (error instanceof InvalidGrantError) this.stop();
      const isOutage = error instanceof NetworkError && (await this.hadOutageSince(outageCount));
      if (this.isRunning && !isOutage) await this.recordFailure(entry, error).catch(logError);
    }
    this.runningUploads.delete(recordId);
    this.uploadEnded.emit();
    if (!this.backoffTimers.has(recordId)) this.setActivity(recordId, undefined);
    this.requestDispatch();
  }

  private async hadOutageSince(outageCount: number): Promise<boolean> {
    await this.connection.probe();
    return this.connection.state.getState().outageCount !== outageCount;
  }

  private async recordFailure({ recordId, ...entry }: QueueEntry, error: unknown): Promise<void> {
    const failure = classifyFailure(error, this.activities.getState()[recordId]?.phase === 'photo');
    const attemptCount = entry.attemptCount + 1;
    let state: QueueState = attemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'exhausted';
    if (isRejection(failure)) state = 'rejected';

    // Started first, so that a write that fails on a full disk does not cause a busy loop.
    this.startBackoff(recordId, getRetryDelayMs(attemptCount));
    await this.dependencies.database.write((queries) =>
      updateQueueEntry(queries, recordId, { state, attemptCount, failure }),
    );
    if (state !== 'queued') this.cancelBackoff(recordId);
  }

  private startBackoff(recordId: string, delayMs: number): void {
    const { clock } = this.dependencies;
    const cancelTimer = clock.startTimer(() => {
      this.cancelBackoff(recordId);
      this.requestDispatch();
    }, delayMs);
    this.backoffTimers.set(recordId, cancelTimer);
    this.setActivity(recordId, { phase: 'backoff', nextAttemptAt: clock.getTime() + delayMs });
  }

  private cancelBackoff(recordId: string): void {
    this.backoffTimers.get(recordId)?.();
    if (this.backoffTimers.delete(recordId)) this.setActivity(recordId, undefined);
  }

  private cancelAllBackoff(): void {
    [...this.backoffTimers.keys()].forEach((recordId) => this.cancelBackoff(recordId));
  }

  private setActivity(recordId: string, activity: UploadActivity | undefined): void {
    this.activities.setState({ [recordId]: activity });
  }
}
