import { useWindowDimensions } from 'react-native';

// In dp at font scale 1: dividing the window by the font scale gives the room that text has.
const MIN_ROW_WIDTH = 300;
const MIN_HEIGHT_FOR_FIXED_HEADER = 480;
const MIN_HEIGHT_FOR_FIXED_FOOTER = 300;

export function useTextLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Rows become columns, and decorative icons give up their room. */
    isStacked: width / fontScale < MIN_ROW_WIDTH,
    isHeaderFixed: height / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER,
    isFooterFixed: height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER,
  };
}
