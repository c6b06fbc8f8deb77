import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

const LARGE_FONT_SCALE = 1.5;

interface Layout {
  /** A small phone, or a system text size that leaves as little room for text as one has. */
  isNarrow: boolean;
  /** A short phone, or a system text size that leaves as few lines as one has. */
  isShort: boolean;
  isWide: boolean;
  /** The system's text size leaves too little width to set two texts side by side. */
  isTextLarge: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= size.wideBreakpoint;
  return {
    isNarrow: width / fontScale < size.narrowBreakpoint,
    isShort: !isWide && height / fontScale < size.shortBreakpoint,
    isWide,
    isTextLarge: fontScale >= LARGE_FONT_SCALE,
  };
}
