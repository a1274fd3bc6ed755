import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../shared/components/Button';
import { RowCard } from '../../../shared/components/Card';
import { DraftPlaceholder } from '../../../shared/components/DraftPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ButtonRow } from '../../../shared/components/Stack';
import { showToast } from '../../../shared/components/toast';
import { useAction } from '../../../shared/hooks/useAction';
import { useSession } from '../../../shared/session/contexts';
import { discardRecord } from '../../../shared/sync/recordActions';
import { confirmDeletion } from '../../../shared/utils/confirmDeletion';
import { joinParts } from '../../../shared/utils/text';
import { DraftAnswerRow } from '../components/DraftAnswerRow';
import { useLocalInspection } from '../hooks/useLocalInspection';

export function QuestionListScreen({ route, navigation }: ScreenProps<'QuestionList'>) {
  const { t } = useTranslation();
  const { inspectionId } = route.params;
  const session = useSession();
  const query = useLocalInspection(inspectionId);

  const discard = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('inspections.questions.discardTitle'),
      message: t('inspections.questions.discardMessage'),
    });
    if (!isConfirmed) return;
    await discardRecord(session, 'inspection', inspectionId);
    navigation.popToTop();
    showToast(t('inspections.questions.discarded'));
  });

  const title = t('inspections.questions.title');
  if (!query.data) return <DraftPlaceholder title={title} query={query} />;
  const { inspection, items } = query.data;

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinParts(inspection.conveyor.code, inspection.template.name)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            grow={1}
            label={t('inspections.questions.discard')}
            onPress={discard.run}
          />
          <Button
            grow={2}
            label={t('inspections.step.review')}
            onPress={() => navigation.replace('InspectionReview', { inspectionId })}
          />
        </ButtonRow>
      }
    >
      <RowCard>
        {items.map((item) => (
          <DraftAnswerRow
            key={item.question.id}
            item={item}
            isCurrent={item.questionIndex === inspection.questionIndex}
            onPress={() =>
              navigation.popTo('InspectionStep', {
                inspectionId,
                questionIndex: item.questionIndex,
              })
            }
          />
        ))}
      </RowCard>
    </Screen>
  );
}
