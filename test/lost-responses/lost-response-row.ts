import type { Endpoint } from '@campus-ride/domain/api/endpoint';
import type { Tables } from '@campus-ride/server/database/schema';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import type { FakeDevice } from '@campus-ride/test-support/native/fake-device';

export interface LostResponseRow {
  endpoint: Endpoint;
  /** Opens the screen. Its result is passed to `act` and `repeat`. */
  arrange: () => Promise<{ app: TestApp; device: FakeDevice }>;
  /** Makes the app call `endpoint`. */
  act: (context) => Promise<unknown>;
  /** Makes the app call `endpoint` again. Defaults to `act`. */
  repeat?: (context) => Promise<unknown>;
  expectedText: string | RegExp;
  /** For an action whose visible result is that something goes away. */
  removedText?: string;
  expectedRows: { table: keyof Tables; where?: Record<string, unknown>; count: number };
}
