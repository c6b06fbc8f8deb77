import type { Kysely, Transaction } from 'kysely';
import type { AuthTables } from './tables/auth.ts';
import type { BookingTables } from './tables/bookings.ts';
import type { CallTables } from './tables/calls.ts';
import type { CampusTables } from './tables/campuses.ts';
import type { CorrectionTables } from './tables/corrections.ts';
import type { DispatchTables } from './tables/dispatch.ts';
import type { DriverTables } from './tables/drivers.ts';
import type { GroupTables } from './tables/groups.ts';
import type { IncidentTables } from './tables/incidents.ts';
import type { MessageTables } from './tables/messages.ts';
import type { NotificationTables } from './tables/notifications.ts';
import type { PassTables } from './tables/passes.ts';
import type { PaymentTables } from './tables/payments.ts';
import type { PayoutTables } from './tables/payouts.ts';
import type { PinTables } from './tables/pins.ts';
import type { RequestOutcomeTables } from './tables/request-outcomes.ts';
import type { RideTables } from './tables/rides.ts';
import type { RoadClosureTables } from './tables/road-closures.ts';
import type { RoutineTables } from './tables/routines.ts';
import type { SavedTripTables } from './tables/saved-trips.ts';
import type { ServiceCalendarTables } from './tables/service-calendar.ts';
import type { SmsTables } from './tables/sms.ts';
import type { SosTables } from './tables/sos.ts';
import type { StaffBookingTables } from './tables/staff-bookings.ts';
import type { StaffTables } from './tables/staff.ts';
import type { TrackingTables } from './tables/tracking.ts';
import type { WalletTables } from './tables/wallet.ts';

export interface Tables
  extends
    AuthTables,
    BookingTables,
    CallTables,
    CampusTables,
    CorrectionTables,
    DispatchTables,
    DriverTables,
    GroupTables,
    IncidentTables,
    MessageTables,
    NotificationTables,
    PassTables,
    PaymentTables,
    PayoutTables,
    PinTables,
    RequestOutcomeTables,
    RideTables,
    RoadClosureTables,
    RoutineTables,
    SavedTripTables,
    ServiceCalendarTables,
    SmsTables,
    SosTables,
    StaffBookingTables,
    StaffTables,
    TrackingTables,
    WalletTables {}

/** The connection pool or an open transaction. */
export type Database = Kysely<Tables>;

/** For functions that take a lock, which the pool would release at once. */
export type DatabaseTransaction = Transaction<Tables>;
