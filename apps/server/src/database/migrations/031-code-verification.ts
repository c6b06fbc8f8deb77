import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table verification_codes
      add column consumed_by_request_id uuid,
      add column sign_up_ip_hmac text;
    create index on verification_codes (expires_at) where sign_up_ip_hmac is not null;
  `.execute(database);
}
