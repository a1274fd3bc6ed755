import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../components/Touchable';
import { spacing } from '../theme';
import { PhotoThumbnail } from './PhotoThumbnail';

const SMALL_SIZE = 72;
const LARGE_HEIGHT = 120;

interface PhotoStripProps extends PropsWithChildren {
  photoIds: string[];
  /** Two to a line, for a screen whose subject the photos are. */
  isLarge?: boolean;
  isRemovable?: boolean;
}

/** Thumbnails that open the photo viewer. `children` follow the last one. */
export function PhotoStrip({ photoIds, isLarge, isRemovable = false, children }: PhotoStripProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('photos.view', { number: index + 1, count: photoIds.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photoIds, index, isRemovable })}
          style={isLarge && styles.large}
        >
          <PhotoThumbnail
            photoId={photoId}
            width={isLarge ? '100%' : SMALL_SIZE}
            height={isLarge ? LARGE_HEIGHT : SMALL_SIZE}
          />
        </Touchable>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  large: { flexGrow: 1, flexBasis: '40%' },
});
