import { Platform } from 'react-native';

// UIKit's fade takes up to 500 ms, and a `Modal` that has unmounted cannot report its end.
const DISMISSAL_DURATION_MS = 700;

/**
 * Await this between unmounting a `ModalSheet` and opening a system screen, such as the SMS composer.
 * iOS would otherwise present that screen from the closing sheet, where it never appears or keeps the sheet open.
 */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}
