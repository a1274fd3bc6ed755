import type { InspectionDetail } from '../../api/types';
import {
  deleteInspection,
  findInspection,
  revertToDraft,
} from '../../database/repositories/inspectionRepository';
import { getFieldPhotoIds } from '../../database/repositories/photoRepository';
import type { InspectionRow, PhotoRow } from '../../database/schema';
import { postInspection } from '../../services/inspectionApi';
import type { RecordHandler } from './RecordHandler';

/** The answers in the API's shape. A question with no choice, comment or photo has none. */
export function buildAnswers(
  { template, answers }: InspectionRow,
  photos: PhotoRow[],
): InspectionDetail['answers'] {
  return template.questions
    .map((question) => ({
      questionId: question.id,
      choiceId: answers[question.id]?.choiceId ?? null,
      comment: answers[question.id]?.comment.trim() || null,
      photoIds: getFieldPhotoIds(photos, question.id),
    }))
    .filter((answer) => answer.choiceId ?? answer.comment ?? answer.photoIds.length > 0);
}

export const inspectionHandler: RecordHandler = {
  async sendRecord(api, database, recordId, photos) {
    const inspection = await database.read((queries) => findInspection(queries, recordId));
    if (!inspection?.submittedAt) throw new Error(`Inspection ${recordId} is not submitted`);
    return postInspection(api, {
      id: inspection.id,
      templateId: inspection.template.id,
      templateVersion: inspection.template.version,
      conveyorId: inspection.conveyor.id,
      startedAt: inspection.startedAt,
      submittedAt: inspection.submittedAt,
      lat: inspection.lat,
      lng: inspection.lng,
      answers: buildAnswers(inspection, photos),
    });
  },
  reopenRecord: revertToDraft,
  deleteRecord: deleteInspection,
};
