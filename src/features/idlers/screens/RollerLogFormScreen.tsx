import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { listParts } from '../../../shared/database/repositories/bundleRepository';
import { findLogDraft } from '../../../shared/database/repositories/logDraftRepository';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { ClearanceForm } from '../components/ClearanceForm';
import { FaultForm } from '../components/FaultForm';
import { ReplacementForm } from '../components/ReplacementForm';

export function RollerLogFormScreen({ route }: ScreenProps<'RollerLogForm'>) {
  const { t } = useTranslation();
  const { draftId, kind } = route.params;
  const { data, error, refetch } = useLocalQuery({
    key: ['logDraft', draftId],
    // Read once: from then on the form holds the draft, and saving it deletes the row.
    tables: [],
    read: async (queries) => {
      const draft = await findLogDraft(queries, draftId);
      return draft && { draft, catalogue: await listParts(queries, draft.siteId) };
    },
  });

  const title = t(`idlers.${kind}.title`);
  if (data === undefined) return <LoadingScreen title={title} error={error} onRetry={refetch} />;
  if (data === null) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState
          icon="clipboard-off-outline"
          tone="neutral"
          title={t('idlers.drafts.missingTitle')}
          message={t('idlers.drafts.missingMessage')}
        />
      </Screen>
    );
  }
  const { draft, catalogue } = data;
  if (draft.kind === 'fault') return <FaultForm draft={draft} />;
  if (draft.kind === 'clearance') return <ClearanceForm draft={draft} />;
  return <ReplacementForm draft={draft} catalogue={catalogue} />;
}
