import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, maxFontScales, type TextVariant, typography } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'section'];

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: color ?? defaultColor, textAlign: align, flexShrink: 1, maxWidth: '100%' },
        variant === 'section' && { textTransform: 'uppercase', letterSpacing: 0.5 },
        style,
      ]}
      {...props}
    />
  );
}
