import {
  createTheme,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type MantineThemeComponents,
} from '@mantine/core';

import { colors, headerGradient, tones } from '../../../../src/shared/theme/colors';
import classes from './controls.module.css';

export { colors, heatColors, type Tone, tones } from '../../../../src/shared/theme/colors';

/** Mantine takes tints from the first shades, the fill from shade 6 and its hover from shade 7. */
function createShades(tint: string, fill: string, hover: string): MantineColorsTuple {
  return [tint, tint, tint, tint, fill, fill, fill, hover, hover, hover];
}

const [gradientStart, gradientMiddle, gradientEnd] = headerGradient.colors;

const components: MantineThemeComponents = {
  ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 36, radius: 'xl' } },
  Button: { defaultProps: { radius: 'xl' }, classNames: { root: classes.button } },
  Checkbox: { defaultProps: { radius: 6 }, classNames: { input: classes.checkbox } },
  Input: { classNames: { input: classes.input } },
  InputWrapper: {
    defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: { label: classes.label, description: classes.note, error: classes.note },
  },
  Menu: {
    defaultProps: { position: 'bottom-end', shadow: 'md', withInitialFocusPlaceholder: false },
    classNames: { dropdown: classes.dropdown, item: classes.menuItem },
  },
  Modal: {
    defaultProps: {
      centered: true,
      overlayProps: { bg: colors.scrim },
      radius: 24,
      padding: 24,
      size: 520,
      closeButtonProps: { 'aria-label': 'Close dialog', size: 'lg', radius: 'xl' },
    },
    classNames: { title: classes.modalTitle, header: classes.modalHeader },
  },
  Popover: { defaultProps: { shadow: 'md' }, classNames: { dropdown: classes.popover } },
  RadioIndicator: { classNames: { indicator: classes.radio } },
  Select: { defaultProps: { allowDeselect: false, checkIconPosition: 'right' } },
  Skeleton: { classNames: { root: classes.skeleton } },
  Stepper: { classNames: { separator: classes.stepSeparator } },
  Switch: { defaultProps: { withThumbIndicator: false } },
  Tabs: { classNames: { tab: classes.tab } },
};

export const theme = createTheme({
  fontFamily: "'Inter Variable', system-ui, sans-serif",
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem' },
  headings: {
    fontWeight: '700',
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '1.25' },
      h2: { fontSize: '1.0625rem', lineHeight: '1.35' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.35' },
    },
  },
  black: colors.text,
  primaryColor: 'brand',
  colors: {
    brand: createShades(colors.primaryTint, colors.primary, gradientStart),
    red: createShades(tones.critical.background, tones.critical.text, tones.critical.text),
  },
  defaultRadius: 12,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components,
});

/** Style sheets read the app's tokens as `--color-<name>` and `--<tone>-<part>`. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    ...Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
    ),
    ...Object.fromEntries(
      Object.entries(tones).flatMap(([tone, parts]) =>
        Object.entries(parts).map(([part, value]) => [`--${tone}-${part}`, value]),
      ),
    ),
    '--brand-stops': `${gradientStart}, ${gradientMiddle} 60%, ${gradientEnd}`,
    '--card-shadow': '0 4px 14px rgb(17 24 39 / 6%)',
  },
  light: {
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.placeholder,
    '--mantine-color-disabled-color': colors.placeholder,
    '--mantine-color-error': tones.critical.text,
    '--mantine-color-default-border': colors.border,
    '--mantine-color-default-hover': colors.canvas,
  },
  dark: {},
});
