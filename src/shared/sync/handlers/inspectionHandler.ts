import type { AnswerDetail } from '../../api/types';
import {
  deleteInspection,
  findInspection,
  revertToDraft,
} from '../../database/repositories/inspectionRepository';
import { getFieldPhotoIds } from '../../database/repositories/photoRepository';
import type { InspectionRow, PhotoRow } from '../../database/schema';
import { findChoice, isFinding } from '../../rules/answers';
import { postInspection } from '../../services/inspectionApi';
import type { RecordHandler } from './RecordHandler';

/** The answers in the API's shape. A question with no choice, comment or photo has none. */
export function buildAnswers(
  { template, answers }: InspectionRow,
  photos: PhotoRow[],
): AnswerDetail[] {
  return template.questions
    .map((question) => {
      const answer = answers[question.id];
      const station = isFinding(findChoice(question, answer)) ? (answer?.station ?? null) : null;
      return {
        questionId: question.id,
        choiceId: answer?.choiceId ?? null,
        comment: answer?.comment.trim() || null,
        photoIds: getFieldPhotoIds(photos, question.id),
        stationId: station?.id ?? null,
        station,
      };
    })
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
      answers: buildAnswers(inspection, photos).map(({ station, ...answer }) => answer),
    });
  },
  reopenRecord: revertToDraft,
  deleteRecord: deleteInspection,
};
