import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { DraftPlaceholder } from '../../../shared/components/DraftPlaceholder';
import { listParts } from '../../../shared/database/repositories/bundleRepository';
import { findLogDraft } from '../../../shared/database/repositories/logDraftRepository';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { ClearanceForm } from '../components/ClearanceForm';
import { FaultForm } from '../components/FaultForm';
import { ReplacementForm } from '../components/ReplacementForm';

export function RollerLogFormScreen({ route }: ScreenProps<'RollerLogForm'>) {
  const { t } = useTranslation();
  const { draftId, kind } = route.params;
  const query = useLocalQuery({
    key: ['logDraft', draftId],
    // Read once: from then on the form holds the draft, and saving it deletes the row.
    tables: [],
    read: async (queries) => {
      const draft = await findLogDraft(queries, draftId);
      return draft && { draft, catalogue: await listParts(queries, draft.siteId) };
    },
  });

  if (!query.data) return <DraftPlaceholder title={t(`idlers.${kind}.title`)} query={query} />;
  const { draft, catalogue } = query.data;
  if (draft.kind === 'fault') return <FaultForm draft={draft} />;
  if (draft.kind === 'clearance') return <ClearanceForm draft={draft} />;
  return <ReplacementForm draft={draft} catalogue={catalogue} />;
}
