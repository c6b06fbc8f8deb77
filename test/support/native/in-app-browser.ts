import { waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

export function findOpenedPageUrl() {
  return waitFor(() => {
    const pageUrl = jest.mocked(openAuthSessionAsync).mock.lastCall?.[0];
    if (!pageUrl) throw new Error('the in-app browser was not opened');
    return pageUrl;
  });
}
