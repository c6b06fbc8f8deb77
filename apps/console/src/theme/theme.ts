import { darkColors, lightColors } from '@campus-ride/ui/theme/colors';
import { shadow } from '@campus-ride/ui/theme/tokens';
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
  type VariantColorResolverResult,
  type VariantColorsResolverInput,
} from '@mantine/core';
import classes from './theme.module.css';

/** Mantine puts white text on a filled control, which fails on the light fills of the dark scheme. */
function resolveVariantColors(input: VariantColorsResolverInput): VariantColorResolverResult {
  const colors = defaultVariantColorsResolver(input);
  if (input.variant !== 'filled') return colors;
  return { ...colors, color: input.color === 'danger' ? 'var(--color-onDanger)' : 'var(--color-onPrimary)' };
}

const { text, textSecondary, textDisabled, borderStrong, border, surfaceElevated, surfaceMuted, background } =
  darkColors;

/** The `color` and `c` props take the apps' tones: `primary`, `warning`, `danger` and `neutral`. */
export const theme = createTheme({
  colors: {
    primary: colorsTuple(lightColors.primary),
    warning: colorsTuple(lightColors.warning),
    danger: colorsTuple(lightColors.danger),
    neutral: colorsTuple(lightColors.text),
    // prettier-ignore
    dark: [text, textSecondary, textDisabled, borderStrong, border, surfaceElevated, surfaceMuted, background, background, background],
  },
  black: lightColors.text,
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  fontSizes: { xs: rem(12), sm: rem(14), md: rem(14), lg: rem(16), xl: rem(21) },
  lineHeights: { md: '1.45' },
  headings: {
    sizes: {
      h1: { fontSize: rem(28), lineHeight: '1.2' },
      h2: { fontSize: rem(16), lineHeight: '1.4', fontWeight: '600' },
      h3: { fontSize: rem(14), lineHeight: '1.4', fontWeight: '600' },
    },
  },
  radius: { sm: rem(8), md: rem(10), lg: rem(14), xl: rem(18) },
  defaultRadius: 'md',
  shadows: { sm: shadow.raised, md: shadow.floating },
  components: {
    Anchor: { defaultProps: { fw: 600 } },
    Button: { classNames: { root: classes.button } },
    Checkbox: {
      defaultProps: { iconColor: 'var(--color-onPrimary)', radius: 5 },
      classNames: { input: classes.choice },
    },
    Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: { classNames: { label: classes.inputLabel } },
    Menu: { defaultProps: { shadow: 'md', position: 'bottom-end' }, classNames: { item: classes.menuItem } },
    Modal: { classNames: { title: classes.modalTitle, content: classes.modalContent } },
    Notification: { defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } } },
    Paper: { defaultProps: { radius: 'lg' }, classNames: { root: classes.paper } },
    Radio: { defaultProps: { iconColor: 'var(--color-onPrimary)' }, classNames: { radio: classes.choice } },
    SegmentedControl: {
      defaultProps: { withItemsBorders: false },
      classNames: { root: classes.segmentedControl, label: classes.segmentLabel },
    },
    Table: { classNames: { table: classes.table, th: classes.tableHeader } },
  },
});
