import { sql, type Kysely } from 'kysely';

const addCommission = sql`
  alter table campuses
    add column commission_basis_points integer not null default 0 check (commission_basis_points between 0 and 10000),
    add column short_pass_seat_earnings_pesewas integer check (short_pass_seat_earnings_pesewas > 0),
    add column long_pass_seat_earnings_pesewas integer check (long_pass_seat_earnings_pesewas > 0);

  alter table bookings
    add column commission_basis_points integer not null default 0,
    add column pass_seat_earnings_pesewas integer;
`;

const extendLedger = sql`
  alter table ledger_transactions
    drop constraint ledger_transactions_type_check,
    add constraint ledger_transactions_type_check check (type in (
      'payment', 'fare', 'debitReversal', 'passPurchase', 'refund', 'walletClosure', 'payout', 'gatewayFee',
      'chargeback', 'passRefund', 'goodwill', 'goodwillReversal', 'unpaidCash', 'fareRecovery', 'debtClosure',
      'driverPayout', 'payoutHold', 'payoutSuccess', 'payoutFailure', 'payoutReversal'
    )),
    add column campus_id uuid references campuses,
    -- The default also covers a process of the previous release, which does not update driver_balances.
    add column is_before_cutover boolean not null default true;

  alter table ledger_entries
    drop constraint ledger_entries_account_check,
    drop constraint ledger_entries_check,
    add constraint ledger_entries_account_check check (case
      when owner_id is null then account in (
        'gateway', 'passSales', 'refundExpense', 'refundsDue', 'payouts', 'payoutsHeld', 'commission', 'gatewayFees',
        'goodwill', 'writeOffs', 'manualReceipts'
      )
      else account in (
        'wallet', 'debts', 'driverEarnings', 'driverCash', 'driverCommission', 'driverRefunds', 'driverPayouts'
      )
    end);

  alter table ledger_transactions disable trigger append_only;
  update ledger_transactions set campus_id = coalesce(
    (select campus_id from bookings where id = cause_id),
    (select campus_id from users where id = user_id)
  );
  alter table ledger_transactions enable trigger append_only;
  create index on ledger_transactions (campus_id, created_at);
  create index on ledger_transactions (user_id, created_at);
`;

const createBalances = sql`
  create table driver_balances (
    driver_id uuid primary key references drivers,
    balance_pesewas integer not null
  );

  create table balance_cutover (cutover_at timestamptz primary key);
  insert into balance_cutover select now() where exists (select from ledger_transactions where type = 'fare');
`;

const replaceSettledChargesView = sql`
  drop view settled_charges;
  create view settled_charges as
  select bookings.id as booking_id, bookings.campus_id, bookings.driver_id, ledger_transactions.user_id,
    bookings.ended_at as completed_at, ledger_transactions.type, ledger_transactions.created_at as posted_at,
    ledger_transactions.is_before_cutover, amounts.*
  from bookings
  join ledger_transactions on ledger_transactions.cause_id = bookings.id
    and ledger_transactions.type in ('fare', 'debitReversal', 'unpaidCash', 'fareRecovery')
  cross join lateral (
    select
      coalesce(-sum(amount_pesewas) filter (where account = 'driverCash'), 0)::integer as cash_pesewas,
      -- refundsDue stands in for a closed wallet.
      coalesce(-sum(amount_pesewas) filter (where account in ('wallet', 'refundsDue')), 0)::integer as wallet_pesewas,
      coalesce(-sum(amount_pesewas) filter (where account = 'passSales'), 0)::integer as pass_pesewas,
      coalesce(sum(amount_pesewas) filter (where account = 'driverEarnings'), 0)::integer as gross_pesewas,
      coalesce(sum(amount_pesewas) filter (where account = 'commission'), 0)::integer as commission_pesewas
    from ledger_entries
    where transaction_id = ledger_transactions.id
  ) as amounts
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await addCommission.execute(database);
  await extendLedger.execute(database);
  await createBalances.execute(database);
  await replaceSettledChargesView.execute(database);
}
