import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../shared/components/Card';
import { CommentInput } from '../../../shared/components/CommentInput';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import type { LogDraft } from '../../../shared/database/schema';
import { getDraftRoller, submitClearance } from '../drafts';
import { useLogEditor } from '../hooks/useLogEditor';
import { HistoryRow } from './HistoryRow';
import { LogFormLayout } from './LogFormLayout';

const BLANK_FORM = { note: '' };

export function ClearanceForm({ draft }: { draft: LogDraft<'clearance'> }) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.clearance' });
  const editor = useLogEditor(draft, BLANK_FORM);
  const { form } = editor;
  const fault = getDraftRoller(draft).openFaults.find(({ id }) => id === draft.faultId);
  return (
    <LogFormLayout
      draft={draft}
      editor={editor}
      saveLabel={t('save')}
      blocker={form.note.trim() === '' ? t('noteRequired') : null}
      onSave={() =>
        editor.submit(
          (queries, authorship) => submitClearance(queries, draft.id, form, authorship),
          t('saved'),
        )
      }
    >
      {fault && (
        <RowCard>
          <HistoryRow
            item={{ log: fault, revision: null, queueEntry: null, faultState: 'open' }}
            siteId={draft.siteId}
          />
        </RowCard>
      )}
      <SectionLabel label={t('noteLabel')} />
      <CommentInput
        kind="clearanceNote"
        label={t('noteLabel')}
        placeholder={t('notePlaceholder')}
        value={form.note}
        onChangeText={(note) => editor.changeForm({ note })}
      />
      <Text variant="secondary">{t('explanation')}</Text>
    </LogFormLayout>
  );
}
