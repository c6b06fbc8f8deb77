import { artworkColors } from '@campus-ride/ui/illustrations/artwork-colors';
import { darkColors, lightColors, type Colors } from '@campus-ride/ui/theme/colors';
import { toneColors } from '@campus-ride/ui/theme/tones';
import type { ConvertCSSVariablesInput } from '@mantine/core';

type CssVariables = Record<string, string>;

function prefixNames(prefix: string, values: CssVariables): CssVariables {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [`${prefix}-${name}`, value]));
}

function buildToneVariables(colors: Colors): CssVariables {
  const variables: CssVariables = {};
  for (const [tone, colorNames] of Object.entries(toneColors)) {
    const foreground = colors[colorNames.foreground];
    const background = colors[colorNames.background];
    const variants = {
      text: foreground,
      filled: foreground,
      'filled-hover': `color-mix(in srgb, ${foreground} 86%, ${colors.text})`,
      light: background,
      'light-hover': `color-mix(in srgb, ${background} 94%, ${foreground})`,
      'light-color': foreground,
      outline: foreground,
      'outline-hover': background,
    };
    Object.assign(variables, prefixNames(`--mantine-color-${tone}`, variants));
  }
  return variables;
}

function buildSchemeVariables(colors: Colors): CssVariables {
  return {
    ...prefixNames('--color', colors),
    ...buildToneVariables(colors),
    '--mantine-primary-color-contrast': colors.onPrimary,
    ...prefixNames('--mantine-color', {
      body: colors.background,
      text: colors.text,
      bright: colors.text,
      dimmed: colors.textSecondary,
      placeholder: colors.textSecondary,
      anchor: colors.primary,
      error: colors.danger,
      default: colors.surfaceElevated,
      'default-hover': colors.surfaceMuted,
      'default-color': colors.text,
      'default-border': colors.border,
      disabled: colors.surfaceMuted,
      'disabled-color': colors.textDisabled,
    }),
  };
}

/** Each of the apps' colour tokens becomes `--color-<token>`, and Mantine's own variables take the same values. */
export function resolveCssVariables(): ConvertCSSVariablesInput {
  return {
    variables: prefixNames('--artwork', artworkColors),
    light: buildSchemeVariables(lightColors),
    dark: buildSchemeVariables(darkColors),
  };
}
