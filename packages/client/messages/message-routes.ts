import { router } from 'expo-router';

export function getMessagesPath(bookingId: string): string {
  return `/messages/${bookingId}`;
}

export function openMessages(bookingId: string): void {
  router.navigate(getMessagesPath(bookingId));
}
