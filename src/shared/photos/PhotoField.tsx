import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '../components/Icon';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { getFieldPhotoIds } from '../database/repositories/photoRepository';
import { colors, radius, spacing, touchTarget } from '../theme';
import { MAX_PHOTOS_PER_FIELD, type PhotoTarget } from './PhotoStore';
import { PhotoStrip } from './PhotoStrip';
import { useAddPhotos, useIsAttachingPhotos, useRecordPhotos } from './usePhotos';

/** The photos of one field of a draft. It stores them itself, so its form holds no photo state. */
export function PhotoField({ recordId, fieldKey }: PhotoTarget) {
  const { t } = useTranslation();
  const { data: recordPhotos } = useRecordPhotos(recordId);
  const photoIds = getFieldPhotoIds(recordPhotos ?? [], fieldKey);
  const remainingCount = MAX_PHOTOS_PER_FIELD - photoIds.length;
  const addPhotos = useAddPhotos({ recordId, fieldKey }, remainingCount);
  const isAttaching = useIsAttachingPhotos();

  return (
    <Stack gap="sm">
      <PhotoStrip photoIds={photoIds} isRemovable>
        {remainingCount > 0 && (
          <Touchable disabled={isAttaching || !recordPhotos} onPress={addPhotos} style={styles.add}>
            {isAttaching ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Icon name="camera-outline" color={colors.primary} />
            )}
            <Text variant="row" color={colors.primary} align="center">
              {t(isAttaching ? 'photos.saving' : 'photos.add')}
            </Text>
            {photoIds.length > 0 && (
              <Text variant="secondary">
                {t('photos.countOfMax', { count: photoIds.length, maxCount: MAX_PHOTOS_PER_FIELD })}
              </Text>
            )}
          </Touchable>
        )}
      </PhotoStrip>
      {remainingCount <= 0 && (
        <Text variant="secondary">{t('photos.limitReached', { count: MAX_PHOTOS_PER_FIELD })}</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  add: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: touchTarget.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
});
