import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../shared/components/Button';
import { DraftPlaceholder } from '../../../shared/components/DraftPlaceholder';
import { NotSavedNotice } from '../../../shared/components/notices';
import { Screen } from '../../../shared/components/Screen';
import { ButtonRow } from '../../../shared/components/Stack';
import { findInspection } from '../../../shared/database/repositories/inspectionRepository';
import type { InspectionRow } from '../../../shared/database/schema';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useTapCooldown } from '../../../shared/hooks/useTapCooldown';
import { countOutcomes } from '../../../shared/rules/answers';
import { QuestionForm } from '../components/QuestionForm';
import { StepHeader } from '../components/StepHeader';
import { BLANK_ANSWER, useDraftEditor } from '../hooks/useDraftEditor';
import { useOpenFindings } from '../hooks/useOpenFindings';

type StepScreenProps = ScreenProps<'InspectionStep'>;

export function InspectionStepScreen(props: StepScreenProps) {
  const { t } = useTranslation();
  const { inspectionId } = props.route.params;
  // Read once: from then on the editor holds the answers.
  const query = useLocalQuery({
    key: ['draft', inspectionId],
    tables: [],
    read: (queries) => findInspection(queries, inspectionId),
  });
  if (query.data?.submittedAt !== null) {
    return <DraftPlaceholder title={t('inspections.detail.title')} query={query} />;
  }
  return <InspectionStep key={inspectionId} draft={query.data} {...props} />;
}

function InspectionStep({ draft, route, navigation }: StepScreenProps & { draft: InspectionRow }) {
  const { t } = useTranslation();
  const { questionIndex = draft.questionIndex } = route.params;
  const { answers, changeAnswer, autosave } = useDraftEditor(draft, questionIndex);
  const { isCoolingDown, startCooldown, endCooldown } = useTapCooldown();
  const { questions } = draft.template;
  const isLast = questionIndex === questions.length - 1;

  function goToQuestion(index: number) {
    startCooldown();
    navigation.setParams({ questionIndex: index });
  }

  /** Those screens read the database, so they open only when it has every answer. */
  async function openAfterSave(screenName: 'InspectionReview' | 'QuestionList') {
    if (await autosave.save()) navigation.navigate(screenName, { inspectionId: draft.id });
  }

  useBackButton(useIsFocused() && questionIndex > 0, () => goToQuestion(questionIndex - 1));

  const question = questions[questionIndex];
  if (!question) throw new RangeError(`questionIndex ${questionIndex} is outside the template`);
  const answer = answers[question.id] ?? BLANK_ANSWER;
  const openFindings = useOpenFindings(draft.template, question);

  return (
    <Screen
      contentKey={question.id}
      header={
        <StepHeader
          draft={draft}
          questionIndex={questionIndex}
          onOpenQuestions={() => void openAfterSave('QuestionList')}
        />
      }
      footer={
        <>
          {autosave.hasFailed && <NotSavedNotice onRetry={() => void autosave.save()} />}
          <ButtonRow>
            <Button
              variant="secondary"
              grow={1}
              label={t('actions.back')}
              isDisabled={questionIndex === 0}
              isCoolingDown={isCoolingDown}
              onPress={() => goToQuestion(questionIndex - 1)}
            />
            <Button
              grow={3}
              label={t(isLast ? 'inspections.step.review' : 'inspections.step.next')}
              trailingIcon="arrow-right"
              isDisabled={question.required && answer.choiceId === null}
              isCoolingDown={isCoolingDown}
              onPress={() =>
                isLast ? void openAfterSave('InspectionReview') : goToQuestion(questionIndex + 1)
              }
            />
          </ButtonRow>
        </>
      }
    >
      <QuestionForm
        draft={draft}
        openFindings={openFindings}
        question={question}
        answer={answer}
        otherComments={questions
          .filter(({ id }) => id !== question.id)
          .map(({ id }) => answers[id]?.comment.trim() ?? '')}
        showsCriticalNotice={countOutcomes({ template: draft.template, answers }).critical > 0}
        onChange={(change) => {
          endCooldown();
          changeAnswer(question.id, change);
        }}
      />
    </Screen>
  );
}
