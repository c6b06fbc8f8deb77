import { Dimensions, type ScaledSize } from 'react-native';

// The preset's window has 200% text, which selects the layouts for large text.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setWindowSize(overrides: Partial<ScaledSize> = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...overrides } });
}
