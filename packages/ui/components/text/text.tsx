import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { maxFontScale } from '../../theme/tokens';
import { typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';

// Large variants scale less, as the platforms' own title styles do, so that an amount still fits on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.4, heading: 1.7 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      lineBreakStrategyIOS="standard"
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
