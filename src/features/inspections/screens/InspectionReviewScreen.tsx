import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { DraftPlaceholder } from '../../../shared/components/DraftPlaceholder';
import { CriticalNotice } from '../../../shared/components/notices';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { showToast } from '../../../shared/components/toast';
import { useAction } from '../../../shared/hooks/useAction';
import { useTapCooldown } from '../../../shared/hooks/useTapCooldown';
import { useIsAttachingPhotos } from '../../../shared/photos/usePhotos';
import { countMissingRequired, countOutcomes } from '../../../shared/rules/answers';
import { useSession } from '../../../shared/session/contexts';
import { getIsoTime } from '../../../shared/utils/clock';
import { joinParts } from '../../../shared/utils/text';
import { type AnswerItem, selectAttentionItems } from '../answerItems';
import { AnswerSection } from '../components/AnswerSection';
import { DraftAnswerRow } from '../components/DraftAnswerRow';
import { OutcomeTiles } from '../components/OutcomeTiles';
import { submitDraft } from '../drafts';
import { useLocalInspection } from '../hooks/useLocalInspection';

export function InspectionReviewScreen({ route, navigation }: ScreenProps<'InspectionReview'>) {
  const { t } = useTranslation();
  const { inspectionId } = route.params;
  const { database, clock, connection } = useSession();
  const query = useLocalInspection(inspectionId);
  const isAttachingPhotos = useIsAttachingPhotos();
  // Submit lies where the previous screen's Review button did.
  const { isCoolingDown } = useTapCooldown(true);

  const submit = useAction(async () => {
    await database.write((queries) => submitDraft(queries, inspectionId, getIsoTime(clock)));
    navigation.popToTop();
    showToast(t(`inspections.review.submitted${connection.isOnline ? 'Online' : 'Offline'}`));
  });

  const title = t('inspections.review.title');
  if (!query.data) return <DraftPlaceholder title={title} query={query} />;
  const { inspection, items } = query.data;
  const missingCount = countMissingRequired(inspection);
  const renderRow = (item: AnswerItem) => (
    <DraftAnswerRow
      item={item}
      onPress={() =>
        navigation.popTo('InspectionStep', { inspectionId, questionIndex: item.questionIndex })
      }
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinParts(inspection.conveyor.code, inspection.template.name)}
        />
      }
      footer={
        <Button
          label={t('inspections.review.submit')}
          icon="send"
          isDisabled={missingCount > 0}
          isLoading={submit.isPending || isAttachingPhotos}
          isCoolingDown={isCoolingDown}
          onPress={submit.run}
        />
      }
    >
      {countOutcomes(inspection).critical > 0 && <CriticalNotice />}
      {missingCount > 0 && (
        <Banner
          tone="corrective"
          icon="alert-outline"
          message={t('inspections.review.missing', { count: missingCount })}
        />
      )}
      <OutcomeTiles items={items} />
      <AnswerSection
        label={t('inspections.answers.needsAttention')}
        items={selectAttentionItems(items)}
        renderRow={renderRow}
      />
      <AnswerSection
        label={t('inspections.answers.ok')}
        items={items.filter((item) => item.choice?.outcome === 'ok')}
        renderRow={renderRow}
      />
    </Screen>
  );
}
