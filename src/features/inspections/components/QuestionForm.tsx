import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Outcome, Question } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { ChoiceButton } from '../../../shared/components/ChoiceButton';
import { CommentInput } from '../../../shared/components/CommentInput';
import type { IconName } from '../../../shared/components/Icon';
import { CriticalNotice } from '../../../shared/components/notices';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { DraftAnswer, InspectionRow } from '../../../shared/database/schema';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { findChoice, isFinding } from '../../../shared/rules/answers';
import { joinParts } from '../../../shared/utils/text';
import type { KnownFinding } from '../openFindings';
import { OpenFindingsNotice } from './OpenFindingsNotice';
import { StationField } from './StationField';

const CHOICE_ICONS: Record<Outcome, IconName> = {
  ok: 'check-circle-outline',
  corrective: 'wrench',
  critical: 'alert-octagon-outline',
};

interface QuestionFormProps {
  draft: Pick<InspectionRow, 'id' | 'siteId' | 'conveyor'>;
  question: Question;
  answer: DraftAnswer;
  openFindings: KnownFinding[];
  otherComments: string[];
  showsCriticalNotice: boolean;
  onChange: (change: Partial<DraftAnswer>) => void;
}

export function QuestionForm(props: QuestionFormProps) {
  const { draft, question, answer, openFindings, onChange } = props;
  const { t } = useTranslation();
  const requirement = t(`inspections.step.${question.required ? 'required' : 'optional'}`);
  return (
    <>
      <Stack gap="xs">
        <Text variant="section">{joinParts(question.section, requirement)}</Text>
        <Text variant="heading" role="heading">
          {question.text}
        </Text>
      </Stack>
      {openFindings.length > 0 && (
        <OpenFindingsNotice findings={openFindings} siteId={draft.siteId} />
      )}
      <View role="radiogroup" aria-label={question.text}>
        <Stack>
          {question.choices.map(({ id, label, outcome }) => (
            <ChoiceButton
              key={id}
              label={label}
              effect={outcome === 'ok' ? undefined : t(`outcomeEffects.${outcome}`)}
              icon={CHOICE_ICONS[outcome]}
              tone={outcome}
              isSelected={id === answer.choiceId}
              onPress={() => onChange({ choiceId: id })}
            />
          ))}
        </Stack>
      </View>
      {props.showsCriticalNotice && <CriticalNotice />}
      {isFinding(findChoice(question, answer)) && (
        <StationField
          conveyor={draft.conveyor}
          station={answer.station ?? null}
          onChange={(station) => onChange({ station })}
        />
      )}
      <CommentInput
        value={answer.comment}
        recentTexts={props.otherComments}
        onChangeText={(comment) => onChange({ comment })}
      />
      {question.allowPhoto && <PhotoField recordId={draft.id} fieldKey={question.id} />}
      {!question.required && answer.choiceId !== null && (
        <Button
          variant="plain"
          isCompact
          label={t('inspections.step.clearAnswer')}
          onPress={() => onChange({ choiceId: null })}
        />
      )}
    </>
  );
}
