import { differenceInDays } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import type { Conveyor, Template } from '../../shared/api/types';
import type { Queries } from '../../shared/database/Database';
import {
  deleteInspection,
  findInspection,
  insertInspection,
  listDrafts,
  updateDraft,
} from '../../shared/database/repositories/inspectionRepository';
import { markInspectionPending } from '../../shared/database/repositories/inspectionStatusRepository';
import { listRecordPhotos } from '../../shared/database/repositories/photoRepository';
import { saveSuggestion } from '../../shared/database/repositories/suggestionRepository';
import { enqueueRecord } from '../../shared/database/repositories/syncQueueRepository';
import type { InspectionRow } from '../../shared/database/schema';
import { countMissingRequired, countOutcomes } from '../../shared/rules/answers';
import { buildAnswers } from '../../shared/sync/handlers/inspectionHandler';
import { joinParts } from '../../shared/utils/text';

const ABANDONED_AFTER_DAYS = 30;

/** The draft's age in days if it is old enough to be flagged, otherwise null. */
export function getAbandonedDayCount(startedAt: string, now: number): number | null {
  const dayCount = differenceInDays(now, startedAt);
  return dayCount > ABANDONED_AFTER_DAYS ? dayCount : null;
}

/** True for a template that was opened and left without an answer, comment or photo. */
async function isBlankDraft(queries: Queries, draft: InspectionRow): Promise<boolean> {
  return buildAnswers(draft, await listRecordPhotos(queries, draft.id)).length === 0;
}

export async function listStartedDrafts(queries: Queries): Promise<InspectionRow[]> {
  const startedDrafts = [];
  for (const draft of await listDrafts(queries)) {
    if (!(await isBlankDraft(queries, draft))) startedDrafts.push(draft);
  }
  return startedDrafts;
}

/** Returns the id of the template's started draft, or of a new one in the current version. */
export async function openDraft(
  queries: Queries,
  conveyor: Conveyor,
  template: Template,
  startedAt: string,
): Promise<string> {
  for (const draft of await listDrafts(queries)) {
    if (draft.template.id !== template.id) continue;
    if (!(await isBlankDraft(queries, draft))) return draft.id;
    await deleteInspection(queries, draft.id);
  }
  const id = randomUUID();
  await insertInspection(queries, {
    id,
    siteId: template.siteId,
    conveyor,
    template,
    answers: {},
    questionIndex: 0,
    startedAt,
    submittedAt: null,
    lat: null,
    lng: null,
  });
  return id;
}

/** Moves the draft to the sync queue. Does nothing when it is already submitted. */
export async function submitDraft(
  queries: Queries,
  inspectionId: string,
  submittedAt: string,
): Promise<void> {
  const draft = await findInspection(queries, inspectionId);
  if (!draft) throw new Error(`Inspection ${inspectionId} does not exist`);
  if (draft.submittedAt !== null) return;
  const missingCount = countMissingRequired(draft);
  if (missingCount > 0) {
    throw new Error(`Inspection ${inspectionId} lacks ${missingCount} required answers`);
  }

  await updateDraft(queries, inspectionId, { submittedAt });
  await markInspectionPending(queries, inspectionId);
  await enqueueRecord(queries, {
    recordId: inspectionId,
    kind: 'inspection',
    siteId: draft.siteId,
    title: joinParts(draft.conveyor.code, draft.template.name),
    isCritical: countOutcomes(draft).critical > 0,
  });
  for (const answer of Object.values(draft.answers)) {
    await saveSuggestion(queries, 'comment', answer?.comment ?? '', submittedAt);
  }
}
