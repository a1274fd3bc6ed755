import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveRegion } from '../../../shared/components/LiveRegion';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import type { InspectionRow } from '../../../shared/database/schema';
import { colors, spacing } from '../../../shared/theme';

interface StepHeaderProps {
  draft: InspectionRow;
  questionIndex: number;
  onOpenQuestions: () => void;
}

export function StepHeader({ draft, questionIndex, onOpenQuestions }: StepHeaderProps) {
  const { t } = useTranslation();
  const number = questionIndex + 1;
  const count = draft.template.questions.length;
  const progressLabel = t('inspections.step.progress', { number, count });
  return (
    <ScreenHeader
      title={draft.conveyor.code}
      subtitle={draft.template.name}
      backLabel={t('inspections.step.leave')}
      action={{
        icon: 'format-list-checks',
        label: t('inspections.questions.open'),
        onPress: onOpenQuestions,
      }}
    >
      <LiveRegion message={progressLabel} style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar
            fraction={number / count}
            color={colors.onPrimary}
            trackColor={colors.headerTrack}
          />
        </View>
        <Text variant="label" color={colors.onPrimary} accessibilityLabel={progressLabel}>
          {`${number}/${count}`}
        </Text>
      </LiveRegion>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  bar: { flex: 1 },
});
