import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../../shared/hooks/useAction';
import { useSession } from '../../../shared/session/contexts';
import { type DraftTarget, openLogDraft } from '../drafts';

/** Returns a function that resumes the target's draft, or starts one. */
export function useOpenLogForm(): (target: DraftTarget) => void {
  const navigation = useNavigation();
  const { database } = useSession();
  return useAction(async (target: DraftTarget) => {
    const draftId = await database.write((queries) => openLogDraft(queries, target));
    if (draftId) navigation.navigate('RollerLogForm', { draftId, kind: target.kind });
  }).run;
}
