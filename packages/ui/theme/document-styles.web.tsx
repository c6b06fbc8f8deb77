import type { ReactElement } from 'react';
import { durationMs } from './tokens';
import { useTheme } from './use-theme';

const CONTROL_SELECTOR = ':where([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch])';

/** The rules that React Native styles cannot express. `:where` has no specificity, so a component can override them. */
export function DocumentStyles(): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <style>{`
      html {
        color-scheme: ${isDark ? 'dark' : 'light'};
        background: ${colors.background};
        caret-color: ${colors.primary};
        scrollbar-color: ${colors.borderStrong} transparent;
        text-wrap-style: pretty;
        -webkit-font-smoothing: antialiased;
      }
      :where(:focus-visible) { outline: 2px solid ${colors.text}; outline-offset: -2px; }
      ${CONTROL_SELECTOR} { outline-offset: 2px; transition: opacity ${durationMs.press}ms; user-select: none; }
      @media (hover: hover) {
        ${CONTROL_SELECTOR}:where(:hover:not([aria-disabled=true])) { filter: brightness(${isDark ? 1.12 : 0.96}); }
      }
    `}</style>
  );
}
