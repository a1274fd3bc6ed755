import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { ScreenProps } from '../../../navigation/routes';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Text } from '../../../shared/components/Text';
import { useAction } from '../../../shared/hooks/useAction';
import { PhotoImage } from '../../../shared/photos/PhotoImage';
import { useSession } from '../../../shared/session/contexts';
import { colors } from '../../../shared/theme';
import { confirmDeletion } from '../../../shared/utils/confirmDeletion';
import { styles } from './PhotoViewerScreen.styles';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { photoStore } = useSession();
  const { photoIds, index, isRemovable } = route.params;
  const photoId = photoIds[index];
  if (photoId === undefined) throw new RangeError(`index ${index} is outside photoIds`);
  const count = photoIds.length;
  const title = t('photos.viewerTitle', { number: index + 1, count });
  const moveBy = (offset: number) =>
    navigation.setParams({ index: (index + offset + count) % count });

  const remove = useAction(async () => {
    const text = { title: t('photos.removeTitle'), confirmLabel: t('photos.remove') };
    if (!(await confirmDeletion(text))) return;
    await photoStore.removePhotos([photoId]);
    navigation.goBack();
  });

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <HeaderButton icon="close" label={t('actions.close')} onPress={() => navigation.goBack()} />
        <Text variant="title" role="heading" color={colors.onPrimary} style={styles.title}>
          {title}
        </Text>
        {isRemovable && (
          <HeaderButton icon="trash-can-outline" label={t('photos.remove')} onPress={remove.run} />
        )}
      </View>
      <View accessible role="img" aria-label={title} style={styles.viewport}>
        <Zoomable key={photoId} isDoubleTapEnabled style={styles.photo}>
          <PhotoImage
            photoId={photoId}
            size="full"
            renderPlaceholder={(hasFailed) =>
              hasFailed ? (
                <Text
                  variant="label"
                  color={colors.onPrimary}
                  align="center"
                  style={styles.message}
                >
                  {t('photos.unavailable')}
                </Text>
              ) : (
                <ActivityIndicator size="large" color={colors.onPrimary} />
              )
            }
          />
        </Zoomable>
      </View>
      {count > 1 && (
        <View style={styles.bar}>
          <HeaderButton
            icon="chevron-left"
            label={t('photos.previous')}
            onPress={() => moveBy(-1)}
          />
          <HeaderButton icon="chevron-right" label={t('photos.next')} onPress={() => moveBy(1)} />
        </View>
      )}
    </SafeAreaView>
  );
}
