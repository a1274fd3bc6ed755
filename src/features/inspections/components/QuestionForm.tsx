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
import type { DraftAnswer } from '../../../shared/database/schema';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { joinParts } from '../../../shared/utils/text';

const CHOICE_ICONS: Record<Outcome, IconName> = {
  ok: 'check-circle-outline',
  corrective: 'wrench',
  critical: 'alert-octagon-outline',
};

interface QuestionFormProps {
  inspectionId: string;
  question: Question;
  answer: DraftAnswer;
  otherComments: string[];
  showsCriticalNotice: boolean;
  onChange: (change: Partial<DraftAnswer>) => void;
}

export function QuestionForm(props: QuestionFormProps) {
  const { question, answer, onChange } = props;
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
      <CommentInput
        value={answer.comment}
        recentTexts={props.otherComments}
        onChangeText={(comment) => onChange({ comment })}
      />
      {question.allowPhoto && <PhotoField recordId={props.inspectionId} fieldKey={question.id} />}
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
