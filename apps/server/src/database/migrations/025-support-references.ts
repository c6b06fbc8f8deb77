import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Bookings and payments share the sequence, so a reference names one record. Its size is 30 to the power of 6.
    create sequence support_reference_numbers maxvalue 729000000;

    create function generate_support_reference() returns text language plpgsql as $$
    declare
      alphabet constant text := '23456789ABCDEFGHJKMNPQRSTVWXYZ';
      -- The multiplier is coprime with the modulus, so no value repeats, and consecutive references look unrelated.
      remainder integer := nextval('public.support_reference_numbers') * 450546781 % 729000000;
      reference text := '';
    begin
      for character_index in 1..6 loop
        reference := reference || substr(alphabet, remainder % 30 + 1, 1);
        remainder := remainder / 30;
      end loop;
      return left(reference, 3) || '-' || right(reference, 3);
    end $$;

    alter table bookings add column support_reference text not null unique default generate_support_reference();
    alter table payments add column support_reference text not null unique default generate_support_reference();
  `.execute(database);
}
