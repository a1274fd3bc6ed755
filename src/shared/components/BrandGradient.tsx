import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { headerGradient } from '../theme';

export function BrandGradient(props: ViewProps) {
  return (
    <LinearGradient {...headerGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />
  );
}
