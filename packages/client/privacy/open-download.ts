import { Linking } from 'react-native';

/** The phone's browser saves the file to its downloads. */
export async function openDownload(url: string): Promise<void> {
  await Linking.openURL(url);
}
