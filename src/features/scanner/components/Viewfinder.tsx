import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radius } from '../../../shared/theme';

const FRAME_SIZE = 200;
const MIN_HEIGHT = 240;
const FRAME_CORNERS =
  'M2 24V14A12 12 0 0 1 14 2H24 M76 2H86A12 12 0 0 1 98 14V24 ' +
  'M98 76V86A12 12 0 0 1 86 98H76 M24 98H14A12 12 0 0 1 2 86V76';

/** Draws an aiming frame over `children`, the camera's picture. */
export function Viewfinder({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <View style={styles.viewfinder}>
      {children}
      <View accessible role="img" aria-label={t('scanner.viewfinder')} style={styles.frame}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="-1 -1 102 102" fill="none">
          <Path d={FRAME_CORNERS} stroke={colors.scrim} strokeWidth={4.5} strokeLinecap="round" />
          <Path d={FRAME_CORNERS} stroke={colors.surface} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.inverseSurface,
  },
  frame: { pointerEvents: 'none' },
});
