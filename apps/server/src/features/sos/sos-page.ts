import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { buildMapUrl, describePosition } from '@campus-ride/domain/sos/describe-position';
import { EMERGENCY_NUMBER, SOS_LINK_LIFETIME_MS } from '@campus-ride/domain/sos/schemas';
import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { getInitials } from '@campus-ride/domain/text/get-initials';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { getUser } from '../auth/queries.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { findRiderBooking } from '../incident-records/find-rider-booking.ts';
import { findLastKnownPosition } from '../incident-records/sos-position.ts';
import { buildMapView, type MapView } from '../tracking/map-view.ts';
import type { RideDetailsView } from '../tracking/tracking-page.ts';
import { findEventCar } from './find-event-car.ts';

interface SosPage extends RideDetailsView {
  actorName: string;
  triggeredTime: string;
  markedSafeTime: string | null;
  rideEndTime: string | null;
  location: { name: string | null; time: string; mapUrl: string; map: MapView } | null;
  emergencyNumber: string;
  operatorNumber: string;
}

async function getSosPage({ database, clock }: CoreContext, event: SosEventRow): Promise<SosPage> {
  const now = clock.now();
  const actor = await getUser(database, event.actorId);
  const campus = await getCampus(database, event.campusId);
  const isOpen = isSosOpen(
    { triggeredAt: event.triggeredAt.toISOString(), isMarkedSafe: event.markedSafeAt !== null },
    now,
  );
  const position = isOpen ? await findLastKnownPosition(database, event) : event.position;
  const booking = isOpen ? await findRiderBooking(database, event) : null;
  const car = await findEventCar(database, event);

  return {
    actorName: getFirstName(actor.name ?? 'Someone'),
    triggeredTime: formatDayAndTime(event.triggeredAt, now),
    markedSafeTime: event.markedSafeAt && formatDayAndTime(event.markedSafeAt, now),
    rideEndTime: booking?.endedAt ? formatDayAndTime(booking.endedAt, now) : null,
    location: position && {
      name: describePosition(campus.stops, position),
      time: formatDayAndTime(position.reportedAt, now),
      mapUrl: buildMapUrl(position),
      map: buildMapView(campus, [{ lat: position.lat, lng: position.lng, kind: 'sos' }]),
    },
    car: car && { ...car, initials: getInitials(car.driverName) },
    trip: event.details.trip,
    emergencyNumber: EMERGENCY_NUMBER,
    operatorNumber: formatPhoneNumber(campus.operatorSmsNumber),
  };
}

/** Returns null if the link is unknown or expired. Its lifetime starts at `receivedAt`, since its SMS is sent then. */
export async function findSosPage(context: CoreContext, token: string): Promise<SosPage | null> {
  const event = await context.database
    .selectFrom('sosEvents')
    .selectAll()
    .where('linkToken', '=', token)
    .where('receivedAt', '>', addMilliseconds(context.clock.now(), -SOS_LINK_LIFETIME_MS))
    .executeTakeFirst();
  return event ? getSosPage(context, event) : null;
}
