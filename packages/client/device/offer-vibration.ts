import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';

const VIBRATION_MS = 500;
const PAUSE_MS = 900;
const VIBRATION_COUNT = Math.floor(OFFER_TIMEOUT_MS / (VIBRATION_MS + PAUSE_MS));

export const OFFER_VIBRATION_PATTERN_MS = [
  0,
  ...Array.from({ length: VIBRATION_COUNT }, () => [VIBRATION_MS, PAUSE_MS]).flat(),
];
