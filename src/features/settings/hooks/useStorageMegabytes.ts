import { getDatabaseSizeBytes } from '../../../shared/database/repositories/storageRepository';
import { photos } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useSession } from '../../../shared/session/contexts';

const BYTES_PER_MEGABYTE = 1_000_000;

/** The user's database and photos in megabytes; undefined while unknown. */
export function useStorageMegabytes(): number | undefined {
  const { photoStore } = useSession();
  return useLocalQuery({
    key: ['storageSize'],
    tables: [photos],
    read: async (queries) =>
      ((await getDatabaseSizeBytes(queries)) + (await photoStore.getSizeBytes())) /
      BYTES_PER_MEGABYTE,
  }).data;
}
