import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Queries } from '../../shared/database/Database';
import {
  deleteBlankLogDrafts,
  deleteLogDraft,
  findLogDraft,
  insertLogDraft,
  listStartedLogDrafts,
  updateLogDraft,
} from '../../shared/database/repositories/logDraftRepository';
import { listRecordPhotos } from '../../shared/database/repositories/photoRepository';
import { insertLocalLog } from '../../shared/database/repositories/rollerLogRepository';
import { saveSuggestion } from '../../shared/database/repositories/suggestionRepository';
import { enqueueRecord } from '../../shared/database/repositories/syncQueueRepository';
import type { LocalLog, LogDraft, LogForms, RollerState } from '../../shared/database/schema';
import { joinParts } from '../../shared/utils/text';
import type { ReplacementPlan } from './replacementPlan';
import { findStationDetail } from './stations';

export interface DraftTarget extends Pick<LogDraft, 'kind' | 'rollerId' | 'faultId'> {
  stationId: string;
}

export type LogAuthorship = Pick<LocalLog, 'loggedBy' | 'loggedByName' | 'loggedAt'>;

export function getDraftRoller({ id, rollerId, snapshot }: LogDraft): RollerState {
  const roller = snapshot.station.rollers.find((item) => item.id === rollerId);
  if (!roller) throw new Error(`The snapshot of draft ${id} lacks roller ${rollerId}`);
  return roller;
}

/** "C-0932 · Centre · CV-204". */
export function describeDraftRoller(draft: LogDraft): string {
  const { station, conveyorCode } = draft.snapshot;
  return joinParts(station.code, t(`idlers.slots.${getDraftRoller(draft).slot}`), conveyorCode);
}

/** Returns the id of the target's started draft, or of a new one; null if the roller is gone. */
export async function openLogDraft(
  queries: Queries,
  { stationId, ...target }: DraftTarget,
): Promise<string | null> {
  const { kind, rollerId, faultId } = target;
  // Read here, because just after a save the screen still shows the roller as it was before.
  const detail = await findStationDetail(queries, stationId, 'all');
  if (!detail?.station.rollers.some(({ id }) => id === rollerId)) return null;
  const snapshot = { conveyorCode: detail.conveyorCode, station: detail.station };
  await deleteBlankLogDrafts(queries);
  const startedDraft = (await listStartedLogDrafts(queries)).find(
    (draft) => draft.kind === kind && draft.rollerId === rollerId && draft.faultId === faultId,
  );
  if (startedDraft) {
    await updateLogDraft(queries, startedDraft.id, { snapshot });
    return startedDraft.id;
  }
  const id = randomUUID();
  const { siteId } = snapshot.station;
  await insertLogDraft(queries, {
    ...target,
    id,
    siteId,
    snapshot,
    form: null,
    lat: null,
    lng: null,
  });
  return id;
}

/** Deletes the draft and returns it. Null means that it was already saved or discarded. */
async function popDraft(queries: Queries, draftId: string): Promise<LogDraft | null> {
  const draft = await findLogDraft(queries, draftId);
  await deleteLogDraft(queries, draftId);
  return draft;
}

async function enqueueLog(queries: Queries, log: LocalLog, sourceDraft: LogDraft): Promise<void> {
  await insertLocalLog(queries, log, sourceDraft);
  await enqueueRecord(queries, {
    recordId: log.id,
    kind: log.kind,
    siteId: sourceDraft.siteId,
    title: joinParts(t(`idlers.kinds.${log.kind}`), describeDraftRoller(sourceDraft)),
    isCritical: log.kind === 'fault' && log.severity === 'critical',
    orderingKey: log.rollerId,
    waitsForEarlier: log.kind !== 'fault',
  });
}

export async function submitFault(
  queries: Queries,
  draftId: string,
  form: LogForms['fault'],
  authorship: LogAuthorship,
): Promise<void> {
  const { type, severity } = form;
  if (!type || !severity) throw new Error(`Fault ${draftId} lacks a type or a severity`);
  const draft = await popDraft(queries, draftId);
  if (draft?.kind !== 'fault') return;
  const { id, kind, rollerId, lat, lng } = draft;
  const photoIds = (await listRecordPhotos(queries, id)).map((photo) => photo.id);
  const fields = { type, severity, comment: form.comment.trim() || null, photoIds, lat, lng };
  const log = { id, kind, rollerId, ...fields, resolvedAt: null, ...authorship };
  await enqueueLog(queries, log, { ...draft, form });
  await saveSuggestion(queries, 'faultComment', form.comment, authorship.loggedAt);
}

export async function submitClearance(
  queries: Queries,
  draftId: string,
  form: LogForms['clearance'],
  authorship: LogAuthorship,
): Promise<void> {
  const draft = await popDraft(queries, draftId);
  if (draft?.kind !== 'clearance') return;
  const { id, kind, rollerId, faultId } = draft;
  const log = { id, kind, rollerId, faultId, note: form.note.trim(), ...authorship };
  await enqueueLog(queries, log, { ...draft, form });
  await saveSuggestion(queries, 'clearanceNote', form.note, authorship.loggedAt);
}

/** Queues one log for each roller, so that the server accepts or rejects each on its own. */
export async function submitReplacements(
  queries: Queries,
  draftId: string,
  { replacedAt, untickedFaultIds, items }: ReplacementPlan,
  authorship: LogAuthorship,
): Promise<void> {
  const draft = await popDraft(queries, draftId);
  if (draft?.kind !== 'replacement') return;
  for (const { roller, entry, newPartNumber, resolvedFaultIds, serviceLife } of items) {
    if (!entry.reason) throw new Error(`The replacement of roller ${roller.id} lacks a reason`);
    const id = roller.id === draft.rollerId ? draft.id : randomUUID();
    const reasonText = entry.reason === 'other' ? entry.reasonText.trim() : null;
    const log: LocalLog<'replacement'> = {
      id,
      kind: 'replacement',
      rollerId: roller.id,
      reason: entry.reason,
      reasonText,
      faultId: entry.faultId,
      resolvedFaultIds,
      oldPartNumber: roller.partNumber,
      newPartNumber,
      previousInstalledAt: roller.installedAt,
      replacedAt,
      ...serviceLife,
      hasConflict: false,
      voidedAt: null,
      ...authorship,
    };
    const form = {
      replacedAt,
      untickedFaultIds,
      isWholeSet: false,
      entries: { [roller.id]: entry },
    };
    await enqueueLog(queries, log, { ...draft, id, rollerId: roller.id, form });
    await saveSuggestion(queries, 'reason', reasonText ?? '', authorship.loggedAt);
  }
}
