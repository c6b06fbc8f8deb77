import { sql, type Kysely } from 'kysely';

/** Replaces "Today" and "Tomorrow" in stored notifications with the dates that they meant. */
export async function up(database: Kysely<unknown>): Promise<void> {
  for (const [dayOffset, dayName] of ['Today', 'Tomorrow'].entries()) {
    const pattern = String.raw`${dayName}(?=, \d+:\d\d [ap]m)`;
    const date = sql`to_char((created_at at time zone 'UTC')::date + ${dayOffset}::integer, 'Dy FMDD Mon')`;
    await sql`
      update notifications
      set title = regexp_replace(title, ${pattern}, ${date}), body = regexp_replace(body, ${pattern}, ${date})
      where kind in ('routineBooked', 'routineSkipped', 'groupInvite')
    `.execute(database);
  }
}
