import { screen } from '@testing-library/react-native';
import type { TestApp } from '../create-test-app.ts';
import type { TestUser } from '../users.ts';
import { renderRiderApp } from './render-rider-app';

export function openRide(app: TestApp, { rider, path }: { rider: TestUser; path: string }) {
  return renderRiderApp(app, { user: rider, path });
}

export function findHeadline(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
