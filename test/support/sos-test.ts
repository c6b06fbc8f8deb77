import { TRUSTED_CONTACT } from './safety.ts';
import { test as serverTest } from './server-test.ts';
import { createTestRider, type TestUser } from './users.ts';

export const test = serverTest.extend<{ rider: TestUser }>({
  rider: async ({ app }, provideFixture) =>
    provideFixture(await createTestRider(app, { phone: '+233241234567', trustedContact: TRUSTED_CONTACT })),
});
