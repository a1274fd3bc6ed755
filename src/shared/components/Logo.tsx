import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

/** A troughing set seen end on. The same drawing as assets/logo.svg. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Path
        d="M23 37 40 53H60L77 37"
        stroke={colors.accent}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M20 48 32.5 59.5M43.5 63.5H56.5M67.5 59.5 80 48"
        stroke={colors.primary}
        strokeWidth={8.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
