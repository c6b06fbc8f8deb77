import { sql, type Kysely } from 'kysely';

/** No migrated incident is urgent or has an escalation step, so the upgrade alerts nobody. */
async function openIncidents(database: Kysely<unknown>): Promise<void> {
  await sql`
    insert into incidents (
      campus_id, kind, source_id, is_urgent, status, summary, reporter_id, booking_id, created_at, marked_safe_at,
      resolved_at
    )
    select
      campus_id, 'sos', id::text, false, case when marked_safe_at is null then 'open' else 'resolved' end,
      'The ' || actor_type || ' pressed SOS.', actor_id, booking_id, triggered_at as created_at, marked_safe_at,
      marked_safe_at
    from sos_events
    union all
    select
      campus_id, case category when 'safety' then 'safetyReport' else 'problemReport' end, reports.id::text, false,
      'open', coalesce(labels.label, 'Something else') || ': ' || description, user_id, booking_id, reports.created_at,
      null, null
    from problem_reports as reports
      join bookings on bookings.id = booking_id
      left join (
        values ('lostItem', 'Lost item'), ('fare', 'Fare or payment'), ('driver', 'Driver or car'), ('safety', 'Safety')
      ) as labels (category, label) using (category)
    order by created_at;

    update sos_events set incident_id = incidents.id
    from incidents where kind = 'sos' and source_id = sos_events.id::text;
  `.execute(database);
}

/** The job that records rides copies each booking's other people and its positions. */
async function describeIncidents(database: Kysely<unknown>): Promise<void> {
  await sql`
    update incidents
    set
      is_recording_ride = true,
      trip = jsonb_build_object('pickupName', pickup ->> 'name', 'dropOffName', drop_off ->> 'name')
    from bookings where bookings.id = booking_id and trip is null;

    insert into incident_events (incident_id, type, created_at)
    select id, 'opened', created_at from incidents where id not in (select incident_id from incident_events);

    insert into incident_people (incident_id, role, phone, name, user_id, vehicle, plate)
    select
      incidents.id, coalesce(actor_type, 'rider'), phone, name, users.id,
      case actor_type when 'driver' then details #>> '{car,vehicle}' end,
      case actor_type when 'driver' then details #>> '{car,plate}' end
    from incidents
      join users on users.id = reporter_id
      left join sos_events on incident_id = incidents.id
    where phone is not null
    union all
    select incident_id, 'trustedContact', contact_phone, contact_name, null, null, null
    from sos_events where contact_phone is not null
    on conflict do nothing;

    insert into incident_positions (incident_id, source, recorded_at, lat, lng)
    select
      incident_id, 'reporter', (position ->> 'reportedAt')::timestamptz, (position ->> 'lat')::float8,
      (position ->> 'lng')::float8
    from sos_events where position is not null;

    -- The operator was told of each open SOS, and must also be told when it ends.
    insert into incident_recipients (incident_id, phone, name, token)
    select incident_id, operator_sms_number, 'Campus operator', replace(gen_random_uuid()::text, '-', '')
    from sos_events join campuses on campuses.id = campus_id
    where marked_safe_at is null;
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table problem_reports
      add reporter_role text not null default 'rider' check (reporter_role in ('rider', 'driver'));

    alter table sos_events
      add incident_id uuid references incidents on delete cascade,
      add received_at timestamptz,
      add is_contact_sms_deferred boolean not null default false,
      add safe_sms_id uuid references sms_messages on delete set null,
      drop constraint sos_events_contact_sms_id_key;
    create index on sos_events (incident_id);
    create index on sos_events (contact_sms_id);
    create index on sos_events (safe_sms_id);

    update sos_events set received_at = triggered_at, details = details || '{"riderNames": []}';
  `.execute(database);
  await openIncidents(database);
  await describeIncidents(database);
  await sql`alter table sos_events alter incident_id set not null, alter received_at set not null`.execute(database);
}
