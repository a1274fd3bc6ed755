import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns';
import { getTableName, type Table } from 'drizzle-orm';
import Constants from 'expo-constants';

import type { Database } from '../database/Database';
import {
  deleteValue,
  getValue,
  listValues,
  setValue,
} from '../database/repositories/keyValueRepository';

/**
 * The first element of every query key. `local` queries read SQLite and refetch when one of their
 * tables changes. `server` queries call the API and keep their last response for offline use; the
 * second element of their key is the entity that the WebSocket names when it changes.
 */
export const LOCAL_KEY = 'local';
export const SERVER_KEY = 'server';

const RESPONSE_KEY_PREFIX = 'response';
const RESPONSE_MAX_AGE_MS = milliseconds({ days: 60 });

export class QueryCache {
  readonly client = new QueryClient({
    // ConnectionMonitor decides when to refetch, so TanStack Query must never pause for the network.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  private readonly persister;

  constructor(database: Database) {
    this.persister = experimental_createQueryPersister({
      prefix: RESPONSE_KEY_PREFIX,
      maxAge: RESPONSE_MAX_AGE_MS,
      // A response cached by an earlier release may lack fields.
      buster: Constants.expoConfig?.version,
      storage: {
        getItem: (key) => database.read((queries) => getValue(queries, key)),
        setItem: (key, value) => database.write((queries) => setValue(queries, key, value)),
        removeItem: (key) => database.write((queries) => deleteValue(queries, key)),
        entries: () => database.read((queries) => listValues(queries, RESPONSE_KEY_PREFIX)),
      },
    });
    this.client.setQueryDefaults([SERVER_KEY], { persister: this.persister.persisterFn });
    this.client.setQueryDefaults([LOCAL_KEY], { staleTime: Infinity, gcTime: 0 });
  }

  invalidateTables(tableNames: ReadonlySet<string>): void {
    void this.client.invalidateQueries({
      queryKey: [LOCAL_KEY],
      predicate: ({ meta }) =>
        ((meta?.tables ?? []) as Table[]).some((table) => tableNames.has(getTableName(table))),
    });
  }

  /** Without `entity`, everything from the server. */
  invalidateServer(entity?: string): Promise<void> {
    return this.client.invalidateQueries({
      queryKey: entity ? [SERVER_KEY, entity] : [SERVER_KEY],
    });
  }

  deleteExpiredResponses(): Promise<void> {
    return this.persister.persisterGc();
  }
}
