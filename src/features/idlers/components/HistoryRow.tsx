import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { WrapRow } from '../../../shared/components/Stack';
import { getSyncStatus, SyncStatusPill } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { PhotoStrip } from '../../../shared/photos/PhotoStrip';
import { colors, spacing } from '../../../shared/theme';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { joinParts } from '../../../shared/utils/text';
import { describeLog } from '../describeLog';
import type { HistoryItem } from '../history';
import { SpreadRow } from './SpreadRow';

interface HistoryRowProps {
  item: HistoryItem;
  siteId: string;
  /** Without it, an open fault has no button. */
  onClearFault?: () => void;
}

export function HistoryRow({ item, siteId, onClearFault }: HistoryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { log } = item;
  const time = formatDayAndTime(log.loggedAt, useSiteTimezone(siteId), useNow());
  const { title, icon, tone, tag, details } = describeLog(item);
  const syncStatus = getSyncStatus(item.queueEntry);
  const isSynced = syncStatus === 'synced';
  const buttonProps = { variant: 'secondary', isCompact: true } as const;
  return (
    <ListRow
      isTopAligned
      leading={<IconTile icon={icon} tone={tone} />}
      footer={
        <>
          {syncStatus === 'failed' && (
            <Button
              {...buttonProps}
              label={t('sync.seeWhy')}
              onPress={() => navigation.navigate('Settings')}
            />
          )}
          {item.faultState === 'open' && onClearFault && (
            <Button
              {...buttonProps}
              icon="check"
              label={t('idlers.clearance.title')}
              onPress={onClearFault}
            />
          )}
        </>
      }
    >
      <SpreadRow>
        <Text variant="row">{title}</Text>
        <View style={styles.pills}>
          <WrapRow gap="xs">
            {tag && <Pill {...tag} />}
            {!isSynced && <SyncStatusPill status={syncStatus} />}
          </WrapRow>
        </View>
      </SpreadRow>
      {details.filter(Boolean).map((detail, index) => (
        <Text key={index} variant="secondary" color={colors.text} selectable>
          {detail}
        </Text>
      ))}
      <Text variant="caption" style={styles.origin}>
        {joinParts(
          log.kind !== 'replacement' && time,
          log.loggedByName,
          isSynced && item.revision !== null && t('sync.statuses.synced'),
        )}
      </Text>
      {log.kind === 'fault' && log.photoIds.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip photoIds={log.photoIds} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pills: { maxWidth: '100%' },
  origin: { marginTop: 2 },
  photos: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
