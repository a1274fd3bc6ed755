import { useTranslation } from 'react-i18next';

import { Pill } from '../../../shared/components/Pill';
import { WrapRow } from '../../../shared/components/Stack';
import type { AnswerItem } from '../answerItems';
import { AnswerRow } from './AnswerRow';

interface DraftAnswerRowProps {
  item: AnswerItem;
  isCurrent?: boolean;
  onPress: () => void;
}

/** An answer that can still be changed, marked with what it will cause. */
export function DraftAnswerRow({ item, isCurrent = false, onPress }: DraftAnswerRowProps) {
  const { t } = useTranslation();
  const outcome = item.choice?.outcome ?? 'ok';
  const photoCount = item.photoIds.length;
  return (
    <AnswerRow item={item} onPress={onPress}>
      {(isCurrent || outcome !== 'ok' || photoCount > 0) && (
        <WrapRow>
          {isCurrent && (
            <Pill tone="info" icon="map-marker" label={t('inspections.questions.current')} />
          )}
          {outcome !== 'ok' && (
            <Pill
              tone={outcome}
              icon={outcome === 'critical' ? 'bell-ring-outline' : undefined}
              label={t(`inspections.answers.${outcome}`)}
            />
          )}
          {photoCount > 0 && (
            <Pill
              tone="neutral"
              icon="camera-outline"
              label={t('photos.count', { count: photoCount })}
            />
          )}
        </WrapRow>
      )}
    </AnswerRow>
  );
}
