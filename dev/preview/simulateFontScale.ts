// react-native-web has no font scale. This runs before the app's modules read the type tokens.
import { Dimensions } from 'react-native';

import { maxFontScales, type TextVariant, typography } from '../../src/shared/theme';
import { previewOptions } from './previewOptions';

const { fontScale } = previewOptions;

for (const [variant, style] of Object.entries(typography)) {
  const scale = Math.min(fontScale, maxFontScales[variant as TextVariant] ?? Infinity);
  style.fontSize *= scale;
  style.lineHeight *= scale;
}

const getDimensions = Dimensions.get.bind(Dimensions);
Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
