import type { ShareResult, ShareSheet } from '../device-types/device-services';

async function copyText(text: string): Promise<ShareResult> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

async function shareText(text: string): Promise<ShareResult> {
  // Most desktop browsers have no share sheet.
  if (!('share' in navigator)) return copyText(text);
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    // The browser also refuses when too much time has passed since the user's tap.
    return error instanceof DOMException && error.name === 'AbortError' ? 'dismissed' : copyText(text);
  }
}

export function createShareSheet(): ShareSheet {
  return { shareText };
}
