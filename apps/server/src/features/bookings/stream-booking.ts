import type { BookingServerMessage } from '@campus-ride/domain/bookings/socket-messages';
import type { Database } from '../../database/schema.ts';
import { createVersionQuery } from '../../realtime/create-version-query.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import { getPayerBooking, type BookingAccess } from '../booking-records/queries.ts';
import { bookingChangedTopic } from '../booking-records/update-booking.ts';
import { getBookingView } from './booking-view.ts';

const findBookingVersion = createVersionQuery((database, bookingIds) =>
  database.selectFrom('bookings').select(['id', 'version']).where('id', 'in', bookingIds).execute(),
);

/** Access is checked again for each new version, so the socket of a member who withdraws closes. */
export async function streamBooking(
  database: Database,
  connection: SocketConnection<BookingServerMessage>,
  access: BookingAccess,
): Promise<void> {
  let sentVersion = 0;

  async function sendSnapshot(): Promise<void> {
    const booking = await getBookingView(database, access);
    sentVersion = booking.version;
    connection.send({ type: 'snapshot', booking });
  }

  connection.subscribe(bookingChangedTopic, access.bookingId, async ({ version }) => {
    if (version > sentVersion) await sendSnapshot();
  });
  await sendSnapshot();
  connection.startHeartbeat(async () => {
    const isUnchanged = (await findBookingVersion(database, access.bookingId)) === sentVersion;
    return isUnchanged ? sentVersion : (await getPayerBooking(database, access)).version;
  });
}
