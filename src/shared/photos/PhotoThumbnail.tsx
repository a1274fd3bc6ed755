import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { colors, radius } from '../theme';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photoId: string;
  width: number | '100%';
  height: number;
}

export function PhotoThumbnail({ photoId, width, height }: PhotoThumbnailProps) {
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <PhotoImage
        photoId={photoId}
        size="thumbnail"
        renderPlaceholder={(hasFailed) => (
          <Icon name={hasFailed ? 'image-off-outline' : 'image-outline'} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.disabled,
  },
});
