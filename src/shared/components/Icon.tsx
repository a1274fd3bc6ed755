import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useWindowDimensions } from 'react-native';

import { colors } from '../theme';

const MAX_ICON_SCALE = 1.5;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** For an icon in a frame of fixed size. Others grow with the text beside them. */
  isFixedSize?: boolean;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 24, color = colors.textSecondary, isFixedSize }: IconProps) {
  const { fontScale } = useWindowDimensions();
  const scale = isFixedSize ? 1 : Math.min(Math.max(fontScale, 1), MAX_ICON_SCALE);
  return <MaterialCommunityIcons name={name} size={size * scale} color={color} aria-hidden />;
}
