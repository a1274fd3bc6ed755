import { useWindowDimensions } from 'react-native';

import { spacing } from './layout';

// In dp at font scale 1. A narrower line holds about one word, and long ones begin to break.
const MIN_WIDTH_FOR_FULL_GUTTER = 170;

/** The side padding of screens, cards and controls. It is halved at the largest font scales. */
export function useGutter(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_FULL_GUTTER ? spacing.sm : spacing.lg;
}
