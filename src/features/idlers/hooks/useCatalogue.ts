import { listParts } from '../../../shared/database/repositories/bundleRepository';
import { parts } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

export function useCatalogue(siteId: string) {
  return useLocalQuery({
    key: ['catalogue', siteId],
    tables: [parts],
    read: (queries) => listParts(queries, siteId),
  });
}
