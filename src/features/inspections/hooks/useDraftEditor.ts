import { useMemo, useState } from 'react';

import {
  setDraftCoordinates,
  updateDraft,
} from '../../../shared/database/repositories/inspectionRepository';
import type { DraftAnswer, InspectionRow } from '../../../shared/database/schema';
import { useAutosave } from '../../../shared/hooks/useAutosave';
import { useLocationFix } from '../../../shared/hooks/useLocationFix';
import { useSession } from '../../../shared/session/contexts';

export const BLANK_ANSWER: DraftAnswer = { choiceId: null, comment: '' };

/** Holds the answers in memory, so that a tap is drawn before it is written. */
export function useDraftEditor(draft: InspectionRow, questionIndex: number) {
  const { database } = useSession();
  const [answers, setAnswers] = useState(draft.answers);
  const changes = useMemo(() => ({ answers, questionIndex }), [answers, questionIndex]);
  const autosave = useAutosave(changes, (queries, value) => updateDraft(queries, draft.id, value));
  useLocationFix((coordinates) =>
    database.write((queries) => setDraftCoordinates(queries, draft.id, coordinates)),
  );

  function changeAnswer(questionId: string, change: Partial<DraftAnswer>) {
    setAnswers((current) => ({
      ...current,
      [questionId]: { ...(current[questionId] ?? BLANK_ANSWER), ...change },
    }));
  }

  return { answers, changeAnswer, autosave };
}
