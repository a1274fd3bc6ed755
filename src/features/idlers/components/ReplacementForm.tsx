import { useTranslation } from 'react-i18next';

import type { Part } from '../../../shared/api/types';
import { CheckboxField } from '../../../shared/components/fields';
import type { LogDraft, ReplacementEntry } from '../../../shared/database/schema';
import { showDialog } from '../../../store/useDialogStore';
import { submitReplacements } from '../drafts';
import { useLogEditor } from '../hooks/useLogEditor';
import { useSiteToday } from '../hooks/useSiteToday';
import {
  BLANK_REPLACEMENT_FORM,
  findInvalidField,
  listUnknownPartNumbers,
  planReplacement,
} from '../replacementPlan';
import { LogFormLayout } from './LogFormLayout';
import { ReplacementCard } from './ReplacementCard';
import { ReplacementDateField } from './ReplacementDateField';

interface ReplacementFormProps {
  draft: LogDraft<'replacement'>;
  catalogue: Part[];
}

export function ReplacementForm({ draft, catalogue }: ReplacementFormProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.replacement' });
  const today = useSiteToday(draft.siteId);
  const editor = useLogEditor(draft, BLANK_REPLACEMENT_FORM);
  const { form, changeForm } = editor;
  const { station } = draft.snapshot;
  const plan = planReplacement(draft, form, catalogue, today);
  const invalidField = findInvalidField(plan);
  const count = plan.items.length;

  function changeEntry(rollerId: string, change: Partial<ReplacementEntry>) {
    changeForm({
      entries: { ...form.entries, [rollerId]: { ...form.entries[rollerId], ...change } },
    });
  }

  function setFaultTicked(faultId: string, isTicked: boolean) {
    const otherIds = form.untickedFaultIds.filter((id) => id !== faultId);
    changeForm({ untickedFaultIds: isTicked ? otherIds : [...otherIds, faultId] });
  }

  async function confirmUnknownParts(): Promise<boolean> {
    const partNumbers = listUnknownPartNumbers(plan).map((partNumber) => `“${partNumber}”`);
    if (partNumbers.length === 0) return true;
    const answer = await showDialog({
      icon: 'tag-search-outline',
      tone: 'corrective',
      title: t('unknownPartTitle'),
      message: t('unknownPartMessage', { partNumbers: partNumbers.join(', ') }),
      actions: [{ label: t('useUnknownPart'), value: true }],
      cancelLabel: t('checkPartNumber'),
    });
    return answer === true;
  }

  async function save() {
    if (!(await confirmUnknownParts())) return;
    await editor.submit(
      (queries, authorship) => submitReplacements(queries, draft.id, plan, authorship),
      t('saved', { count }),
    );
  }

  return (
    <LogFormLayout
      draft={draft}
      editor={editor}
      saveLabel={t('save', { count })}
      blocker={invalidField && t(`blockers.${invalidField}`)}
      onSave={save}
    >
      <ReplacementDateField
        plan={plan}
        today={today}
        onChange={(replacedAt) => changeForm({ replacedAt })}
      />
      {station.rollers.length > 1 && (
        <CheckboxField
          label={t('wholeSet')}
          description={t('wholeSetDetail', { count: station.rollers.length, code: station.code })}
          isChecked={form.isWholeSet}
          onChange={(isWholeSet) => changeForm({ isWholeSet })}
        />
      )}
      {plan.items.map((item) => (
        <ReplacementCard
          key={item.roller.id}
          item={item}
          catalogue={catalogue}
          onChange={(change) => changeEntry(item.roller.id, change)}
          onFaultTicked={setFaultTicked}
        />
      ))}
    </LogFormLayout>
  );
}
