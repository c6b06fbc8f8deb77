import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import {
  listSafeSmsTexts,
  markTestSosSafe,
  pressSosAndAdvanceTime,
  SAFE_SMS,
  saveTestTrustedContact,
} from '@campus-ride/test-support/sos-presses';
import { test } from '@campus-ride/test-support/sos-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

const FOREIGN_CONTACT = { name: 'Mama', phone: '+2348031234567' };

describe('a contact abroad', () => {
  /** Eleven presses a minute apart, of which ten are resends of two messages each. */
  async function exhaustResends(app: TestApp) {
    const rider = await createTestRider(app, { trustedContact: FOREIGN_CONTACT });
    for (let index = 0; index < 10; index += 1) await pressSosAndAdvanceTime(app, rider, 60);
    return { rider, event: await pressSosAndAdvanceTime(app, rider, 60) };
  }

  test.for(['+234 803 123 4567', '00234 803-123-4567', '+234 (0) 803 123 4567'])(
    'can be saved as %s',
    async (phone, { rider }) => {
      const profile = await saveTestTrustedContact(rider, { name: 'Mama', phone });

      expect(profile.trustedContact).toEqual(FOREIGN_CONTACT);
    },
  );

  test('cannot be a fixed line', async ({ rider }) => {
    await expect(saveTestTrustedContact(rider, { name: 'Office', phone: '+44 20 7946 0000' })).rejects.toMatchObject({
      code: 'CONTACT_PHONE_NOT_MOBILE',
    });
  });

  test('is sent at most 15 resent SMS messages a day', async ({ app }) => {
    await exhaustResends(app);

    expect(await listSmsTexts(app, FOREIGN_CONTACT.phone)).toHaveLength(2 + 15);
  });

  test('is sent "I’m safe" after the resends are used up', async ({ app }) => {
    const { rider, event } = await exhaustResends(app);

    await markTestSosSafe(app, rider, event);

    expect(await listSafeSmsTexts(app, FOREIGN_CONTACT.phone)).toEqual([SAFE_SMS]);
  });

  test('is sent at most 30 SMS messages a day', async ({ app }) => {
    const rider = await createTestRider(app, { trustedContact: FOREIGN_CONTACT });

    for (let index = 0; index < 11; index += 1)
      await markTestSosSafe(app, rider, await pressSosAndAdvanceTime(app, rider, 60));

    expect(await listSmsTexts(app, FOREIGN_CONTACT.phone)).toHaveLength(30);
  });
});
