import { listStartedLogDrafts } from '../database/repositories/logDraftRepository';
import { type LogDraft, logDrafts, photos } from '../database/schema';
import { useLocalQuery } from './useLocalQuery';

export function isCriticalDraft(draft: LogDraft): boolean {
  return draft.kind === 'fault' && draft.form?.severity === 'critical';
}

/** The user's unsaved faults, clearances and replacements, at every site. */
export function useLogDrafts(): LogDraft[] {
  const { data } = useLocalQuery({
    key: ['logDrafts'],
    tables: [logDrafts, photos],
    read: listStartedLogDrafts,
  });
  return data ?? [];
}
