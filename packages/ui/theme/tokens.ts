export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, section: 48 } as const;

export const screenPadding = spacing.xl;

/** Between a label and the small icon, badge or bar that belongs to it. */
export const labelGap = 6;

export const radius = { badge: 8, control: 14, card: 18, sheet: 28, pill: 999 } as const;

export const size = {
  minTouchTarget: 48,
  button: 56,
  driverButton: 64,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  iconCircle: 42,
  sidePanel: 400,
  contentColumn: 560,
  narrowBreakpoint: 350,
  wideBreakpoint: 900,
  shortBreakpoint: 760,
} as const;

export const maxFontScale = 2;

/** For labels that share one row and cannot wrap: the tabs, and the controls above the map. */
export const maxCompactFontScale = 1.4;

/** For text on the map. The sheet repeats each callout at the full scale. */
export const maxMapFontScale = 1.2;

export const durationMs = { press: 100, transition: 240, camera: 600 } as const;

// A shadow is invisible on the dark map, so a faint white ring marks the edge there.
const EDGE_RING = '0 0 0 1px rgba(255, 255, 255, 0.1)';

/** Values for the `boxShadow` style. */
export const shadow = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: `${EDGE_RING}, 0 2px 10px rgba(0, 0, 0, 0.16)`,
  sheet: `${EDGE_RING}, 0 -4px 24px rgba(0, 0, 0, 0.12)`,
} as const;

/** Removes a browser's focus ring. React Native has no `none` outline style. */
export const noOutline = { outlineStyle: 'solid', outlineWidth: 0 } as const;
