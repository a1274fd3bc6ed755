import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../shared/components/Banner';
import { ChoiceButton } from '../../../shared/components/ChoiceButton';
import { CommentInput } from '../../../shared/components/CommentInput';
import { CriticalNotice } from '../../../shared/components/notices';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Stack } from '../../../shared/components/Stack';
import { setLogDraftCoordinates } from '../../../shared/database/repositories/logDraftRepository';
import type { LogDraft, LogForms } from '../../../shared/database/schema';
import { useLocationFix } from '../../../shared/hooks/useLocationFix';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { FAULT_SEVERITIES } from '../../../shared/rules/rollerState';
import { useSession } from '../../../shared/session/contexts';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { getDraftRoller, submitFault } from '../drafts';
import { useLogEditor } from '../hooks/useLogEditor';
import { describeFault, SEVERITY_STYLES } from '../status';
import { FaultTypeGrid } from './FaultTypeGrid';
import { LogFormLayout } from './LogFormLayout';

const BLANK_FORM: LogForms['fault'] = { type: null, severity: null, comment: '' };

const SEVERITY_EFFECT_KEYS = {
  minor: 'idlers.fault.minorEffect',
  needs_repair: 'outcomeEffects.corrective',
  critical: 'outcomeEffects.critical',
} as const;

export function FaultForm({ draft }: { draft: LogDraft<'fault'> }) {
  const { t } = useTranslation();
  const { database } = useSession();
  const timezone = useSiteTimezone(draft.siteId);
  const now = useNow();
  const editor = useLogEditor(draft, BLANK_FORM);
  const { form, changeForm } = editor;
  useLocationFix((coordinates) =>
    database.write((queries) => setLogDraftCoordinates(queries, draft.id, coordinates)),
  );
  const missingField = (['type', 'severity'] as const).find((field) => form[field] === null);

  return (
    <LogFormLayout
      draft={draft}
      editor={editor}
      saveLabel={t('idlers.fault.save')}
      blocker={missingField ? t(`idlers.fault.${missingField}Required`) : null}
      onSave={() =>
        editor.submit(
          (queries, authorship) => submitFault(queries, draft.id, form, authorship),
          t('idlers.fault.saved'),
        )
      }
    >
      {getDraftRoller(draft).openFaults.map((fault) => (
        <Banner
          key={fault.id}
          tone="info"
          icon="information-outline"
          message={t('idlers.fault.alreadyOpen', {
            fault: describeFault(fault),
            name: fault.loggedByName,
            time: formatDayAndTime(fault.loggedAt, timezone, now),
          })}
        />
      ))}
      <SectionLabel label={t('idlers.fault.type')} />
      <FaultTypeGrid value={form.type} onChange={(type) => changeForm({ type })} />
      <SectionLabel label={t('idlers.fault.severity')} />
      <View role="radiogroup" aria-label={t('idlers.fault.severity')}>
        <Stack gap="sm">
          {FAULT_SEVERITIES.map((severity) => (
            <ChoiceButton
              key={severity}
              {...SEVERITY_STYLES[severity]}
              label={t(`idlers.severities.${severity}`)}
              effect={t(SEVERITY_EFFECT_KEYS[severity])}
              isSelected={severity === form.severity}
              onPress={() => changeForm({ severity })}
            />
          ))}
        </Stack>
      </View>
      {form.severity === 'critical' && <CriticalNotice />}
      <CommentInput
        kind="faultComment"
        value={form.comment}
        onChangeText={(comment) => changeForm({ comment })}
      />
      <PhotoField recordId={draft.id} fieldKey="fault" />
    </LogFormLayout>
  );
}
