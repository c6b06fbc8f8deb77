import type { TrustedContact } from '@campus-ride/domain/profile/schemas';
import { createSession } from '@campus-ride/server/features/auth/sessions';
import { createHttpClient, type HttpClient } from '../../dev/server/http-client.ts';
import type { TestApp } from './create-test-app.ts';

export interface TestUser {
  id: string;
  email: string;
  phone: string;
  sessionToken: string;
  api: HttpClient;
}

export interface TestRiderOptions {
  name?: string | null;
  email?: string;
  phone?: string;
  campusId?: string | null;
  trustedContact?: TrustedContact;
}

type TestUserHost = Pick<TestApp, 'context' | 'campusId' | 'url'>;

let identityCount = 0;

export function createTestIdentity() {
  identityCount += 1;
  return { email: `user${identityCount}@example.edu.gh`, phone: `+23355${String(identityCount).padStart(7, '0')}` };
}

/** Opens a new session for an existing user. */
export async function signInTestUser(
  app: TestUserHost,
  user: Pick<TestUser, 'id' | 'email' | 'phone'>,
): Promise<TestUser> {
  const sessionToken = await createSession(app.context, user.id);
  return { ...user, sessionToken, api: createHttpClient(app.url, sessionToken) };
}

export async function createTestRider(app: TestUserHost, options: TestRiderOptions = {}): Promise<TestUser> {
  const identity = createTestIdentity();
  const { name = 'Ama Owusu', email = identity.email, phone = identity.phone, campusId = app.campusId } = options;

  const { id } = await app.context.database
    .insertInto('users')
    .values({
      name,
      email,
      phone,
      campusId,
      isEmailVerified: true,
      isPhoneVerified: true,
      trustedContactName: options.trustedContact?.name,
      trustedContactPhone: options.trustedContact?.phone,
      createdAt: app.context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signInTestUser(app, { id, email, phone });
}
