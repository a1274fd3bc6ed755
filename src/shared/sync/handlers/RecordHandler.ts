import type { ApiClient } from '../../api/ApiClient';
import type { Database, Queries } from '../../database/Database';
import type { PhotoRow } from '../../database/schema';

/** What the sync queue needs to know about one kind of record. */
export interface RecordHandler<Stored extends { id: string } = { id: string }> {
  /** Posts the record. Every one of `photos` has been uploaded. */
  sendRecord(
    api: ApiClient,
    database: Database,
    recordId: string,
    photos: PhotoRow[],
  ): Promise<Stored>;
  /** Stores the server's version, in the transaction that removes the queue entry. */
  storeResponse?(queries: Queries, stored: Stored): Promise<void>;
  /** Makes a rejected record editable again. */
  reopenRecord(queries: Queries, recordId: string): Promise<void>;
  deleteRecord(queries: Queries, recordId: string): Promise<void>;
}
