import { findInspection } from '../../../shared/database/repositories/inspectionRepository';
import { listRecordPhotos } from '../../../shared/database/repositories/photoRepository';
import { findQueueEntry } from '../../../shared/database/repositories/syncQueueRepository';
import { inspections, photos, syncQueue } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { buildAnswers } from '../../../shared/sync/handlers/inspectionHandler';
import { buildAnswerItems } from '../answerItems';

/** The data is null when this phone does not hold the inspection. */
export function useLocalInspection(inspectionId: string) {
  return useLocalQuery({
    key: ['inspection', inspectionId],
    tables: [inspections, photos, syncQueue],
    read: async (queries) => {
      const inspection = await findInspection(queries, inspectionId);
      if (!inspection) return null;
      const answers = buildAnswers(inspection, await listRecordPhotos(queries, inspectionId));
      return {
        inspection,
        items: buildAnswerItems(inspection.template.questions, answers),
        queueEntry: await findQueueEntry(queries, inspectionId),
      };
    },
  });
}
