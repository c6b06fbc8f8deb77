import { Share } from 'react-native';
import type { ShareResult, ShareSheet } from '../device-types/device-services';

async function shareText(text: string): Promise<ShareResult> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

export function createShareSheet(): ShareSheet {
  return { shareText };
}
