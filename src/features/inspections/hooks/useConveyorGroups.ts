import {
  getBundleRevision,
  listConveyors,
  listTemplates,
} from '../../../shared/database/repositories/bundleRepository';
import {
  INSPECTION_STATUS_TABLES,
  readInspectionStatus,
} from '../../../shared/database/repositories/inspectionStatusRepository';
import { inspections, photos, siteBundles } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useCurrentUser } from '../../../shared/session/contexts';
import { groupByConveyor } from '../conveyorGroups';
import { listStartedDrafts } from '../drafts';

/** The data is null until the site's first bundle has been stored. */
export function useConveyorGroups(siteId: string) {
  const { siteIds } = useCurrentUser();
  return useLocalQuery({
    key: ['conveyorGroups', siteId, siteIds],
    tables: [siteBundles, inspections, photos, ...INSPECTION_STATUS_TABLES],
    read: async (queries) => {
      if ((await getBundleRevision(queries, siteId)) === null) return null;
      // A draft from a site that the user has lost has no list of its own, so every list shows it.
      const drafts = (await listStartedDrafts(queries)).filter(
        (draft) => draft.siteId === siteId || !siteIds.includes(draft.siteId),
      );
      const conveyors = await listConveyors(queries, siteId);
      const templates = await listTemplates(queries, siteId);
      const storedStatus = await readInspectionStatus(queries, siteId);
      return groupByConveyor(conveyors, templates, drafts).map((group) => ({
        ...group,
        storedStatus,
      }));
    },
  });
}
