import { MAX_SEARCH_RESULT_COUNT, type SearchResults } from '@campus-ride/domain/console/search';
import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { parseSupportReference } from '@campus-ride/domain/support/support-reference';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';
import { buildAccountSummary, selectAccounts, type ScopedAccount } from './account-summaries.ts';
import { listBookingSummaries } from './booking-summaries.ts';
import { buildRecentBookingIds } from './get-user-record.ts';

const MIN_PLATE_KEY_LENGTH = 3;

// Matches for a common name grow with the history, so only this many of a campus's newest guests are searched by name.
const GUEST_NAME_SCAN_COUNT = 500;

/** Each way in which a query can be read. Null stands for a reading that does not apply, and matches no row. */
interface SearchTerms {
  phone: string | null;
  email: string | null;
  reference: string | null;
  name: string | null;
  /** Part of a plate, without its spaces and hyphens. */
  plateKey: string | null;
}

function parseSearchTerms(query: string): SearchTerms {
  const email = emailSchema.safeParse(query).data ?? null;
  const phone = email ? null : parsePhoneNumber(query);
  if (email || phone) return { email, phone, reference: null, name: null, plateKey: null };

  const plateKey = query
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
  const isPlateLike = plateKey.length >= MIN_PLATE_KEY_LENGTH && /\d/.test(plateKey);
  return {
    email,
    phone,
    reference: parseSupportReference(query),
    name: query,
    plateKey: isPlateLike ? plateKey : null,
  };
}

function searchAccounts(database: Database, terms: SearchTerms, scope: CampusScope): Promise<ScopedAccount[]> {
  const matchingIds = sql<string>`(
    select id from users
    where phone = ${terms.phone} or accountless_phone = ${terms.phone} or email = ${terms.email}
      or name_vector @@ build_name_query(${terms.name})
    union select user_id from drivers
    where ${buildScopeFilter(scope, 'campusId')}
      and strpos(regexp_replace(upper(plate), '[^A-Z0-9]', '', 'g'), ${terms.plateKey}) > 0
  )`;
  return selectAccounts(database, scope)
    .where('id', 'in', matchingIds)
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}

function buildMatchingBookingIds({ reference, phone, name }: SearchTerms, scope: CampusScope): RawBuilder<string> {
  const isInScope = buildScopeFilter(scope, 'campusId');
  return sql`
    select id from bookings where support_reference = ${reference}
    union (
      select id from bookings where guest_phone = ${phone} and ${isInScope}
      order by created_at desc limit ${MAX_SEARCH_RESULT_COUNT}
    )
    union select guest_bookings.id from campuses, lateral (
      select id, guest_name from bookings where guest_name is not null and campus_id = campuses.id
      order by created_at desc limit ${GUEST_NAME_SCAN_COUNT}
    ) as guest_bookings
    where ${buildScopeFilter(scope, 'campuses.id')} and build_name_vector(guest_name) @@ build_name_query(${name})
  `;
}

/** Includes the recent bookings of `account`. */
function searchBookings(
  database: Database,
  terms: SearchTerms,
  scope: CampusScope,
  account: ScopedAccount | undefined,
): Promise<BookingRow[]> {
  const accountIds = account ? sql`union ${buildRecentBookingIds(account.id)}` : sql``;
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('id', 'in', sql<string>`(${buildMatchingBookingIds(terms, scope)} ${accountIds})`)
    .where(buildScopeFilter(scope, 'campusId'))
    .orderBy(sql`support_reference is distinct from ${terms.reference}`)
    .orderBy(pickupTimeExpression, 'desc')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}

async function searchPayments(
  database: Database,
  reference: string,
  scope: CampusScope,
): Promise<SearchResults['payments']> {
  const payments = await database
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'userId')
    .select(['supportReference', 'userId', 'name as payerName', 'amountPesewas', 'payments.createdAt'])
    .where('supportReference', '=', reference)
    .where(buildScopeFilter(scope, 'payments.campusId'))
    .execute();
  return payments.map((payment) => ({ ...payment, createdAt: payment.createdAt.toISOString() }));
}

/** A name matches if each word of `query` starts one of its words. */
export async function searchRecords(database: Database, query: string, scope: CampusScope): Promise<SearchResults> {
  const terms = parseSearchTerms(query);
  const accounts = await searchAccounts(database, terms, scope);
  const bookings = await searchBookings(database, terms, scope, accounts.length === 1 ? accounts[0] : undefined);

  return {
    accounts: accounts.map(buildAccountSummary),
    bookings: await listBookingSummaries(database, bookings),
    payments: terms.reference ? await searchPayments(database, terms.reference, scope) : [],
  };
}
