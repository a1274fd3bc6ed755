import { useTranslation } from 'react-i18next';

import { CountTiles } from '../../../shared/components/CountTiles';
import type { AnswerItem } from '../answerItems';

const OUTCOMES = ['ok', 'corrective', 'critical'] as const;

export function OutcomeTiles({ items }: { items: AnswerItem[] }) {
  const { t } = useTranslation();
  const outcomeTiles = OUTCOMES.map((outcome) => ({
    label: t(`outcomes.${outcome}`),
    count: items.filter((item) => item.choice?.outcome === outcome).length,
    tone: outcome,
  }));
  const skippedCount = items.filter((item) => item.choice === null).length;
  return (
    <CountTiles
      tiles={[
        ...outcomeTiles,
        { label: t('inspections.answers.skipped'), count: skippedCount, tone: 'neutral' },
      ]}
    />
  );
}
