import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { OUTCOME_ICONS } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { colors, spacing, tones } from '../../../shared/theme';
import { describeStation } from '../../events';
import type { AnswerItem } from '../answerItems';

interface AnswerRowProps extends PropsWithChildren {
  item: AnswerItem;
  onPress?: () => void;
}

/** A question and its answer. `children` go below them. */
export function AnswerRow({ item, onPress, children }: AnswerRowProps) {
  const { t } = useTranslation();
  const { question, choice, comment, station, questionIndex } = item;
  const isMissing = !choice && question.required;
  const unansweredLabel = t(
    `inspections.answers.${isMissing ? 'missingRequired' : 'missingOptional'}`,
  );
  const unansweredIcon = isMissing ? 'circle-outline' : 'minus-circle-outline';
  return (
    <ListRow
      isTopAligned
      onPress={onPress}
      leading={
        <Icon
          name={choice ? OUTCOME_ICONS[choice.outcome] : unansweredIcon}
          color={choice ? tones[choice.outcome].text : colors.textSecondary}
        />
      }
    >
      <Text variant="secondary">{`${questionIndex + 1}. ${question.text}`}</Text>
      <Text variant="row" color={choice ? colors.text : colors.textSecondary}>
        {choice?.label ?? unansweredLabel}
      </Text>
      {station && (
        <Text variant="secondary">
          {t('inspections.station.answer', { station: describeStation(station) })}
        </Text>
      )}
      {comment !== null && <Text variant="secondary">{`“${comment}”`}</Text>}
      {Boolean(children) && <View style={styles.extras}>{children}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({ extras: { gap: spacing.sm, marginTop: spacing.xs } });
