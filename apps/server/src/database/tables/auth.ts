import type { Generated, Selectable } from 'kysely';

/**
 * `email` and `phone` are null after deletion, when the row remains for the ledger's references. `phone` is also null
 * for a suspended account whose recycled number was released. An accountless user has neither.
 */
interface UsersTable {
  id: Generated<string>;
  email: string | null;
  phone: string | null;
  name: string | null;
  campusId: string | null;
  /** Set, in place of `email` and `phone`, for a passenger without an account for whom staff have booked. */
  accountlessPhone: string | null;
  isEmailVerified: Generated<boolean>;
  isPhoneVerified: Generated<boolean>;
  trustedContactName: string | null;
  trustedContactPhone: string | null;
  createdAt: Date;
  suspendedAt: Date | null;
  deletedAt: Date | null;
}

export type UserRow = Selectable<UsersTable>;

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  createdAt: Date;
}

interface VerificationChallengesTable {
  key: string;
  failedAttemptCount: Generated<number>;
  lockedUntil: Date | null;
  updatedAt: Date;
}

export type VerificationChallengeRow = Selectable<VerificationChallengesTable>;

interface VerificationCodesTable {
  id: Generated<string>;
  challengeKey: string;
  recipientHmac: string;
  codeHmac: string;
  /** Set once the code is verified. Only a replay of that request may present the code again. */
  consumedByRequestId: string | null;
  /** Set for an SMS code for a new account, until another code to its recipient is verified. */
  signUpIpHmac: string | null;
  createdAt: Date;
  expiresAt: Date;
}

export type VerificationCodeRow = Selectable<VerificationCodesTable>;

interface RateLimitCountersTable {
  key: string;
  useCount: number;
  expiresAt: Date;
}

export interface AuthTables {
  users: UsersTable;
  sessions: SessionsTable;
  verificationChallenges: VerificationChallengesTable;
  verificationCodes: VerificationCodesTable;
  rateLimitCounters: RateLimitCountersTable;
}
