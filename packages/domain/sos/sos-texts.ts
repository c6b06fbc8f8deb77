import { findNearestStop } from '../campuses/find-nearest-stop.ts';
import type { Stop } from '../campuses/schemas.ts';
import { calculateDistanceMeters, type Coordinates } from '../geometry/coordinates.ts';
import { convertToSmsName } from '../text/compose-sms.ts';
import { convertToCampusTime, type Instant } from '../time/campus-time.ts';
import { EMERGENCY_NUMBER, type SosDetails } from './schemas.ts';

// A farther stop would direct a responder to the wrong location.
const MAX_LANDMARK_DISTANCE_METERS = 400;

interface SosTextInput {
  senderName: string;
  triggeredAt: Instant;
  position: Coordinates | null;
  details: SosDetails;
  trackingUrl: string | null;
}

/** For example `Near Great Hall, Library Road`. Returns null if no stop is close. */
export function describePosition(stops: readonly Stop[], position: Coordinates): string | null {
  const stop = findNearestStop(stops, position);
  if (!stop || calculateDistanceMeters(position, stop) > MAX_LANDMARK_DISTANCE_METERS) return null;
  return stop.roadName ? `Near ${stop.name}, ${stop.roadName}` : `Near ${stop.name}`;
}

export function buildMapUrl({ lat, lng }: Coordinates): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}

function describeCar({ vehicle, plate, driverName }: NonNullable<SosDetails['car']>): string {
  const smsName = convertToSmsName(driverName);
  return smsName === null ? `${vehicle}, ${plate}` : `${vehicle}, ${plate}, driver ${smsName}`;
}

/** Omits the details that are unknown. */
export function listSosDetailLines({ locationName, car, trip }: SosDetails, position: Coordinates | null): string[] {
  const lines = [
    locationName && `${locationName}.`,
    car && `Car: ${describeCar(car)}.`,
    trip && `Trip: ${trip.pickupName} to ${trip.dropOffName}.`,
    position && `Map: ${buildMapUrl(position)}`,
  ];
  return lines.filter((line) => line !== null);
}

export function composeSosText({ senderName, triggeredAt, position, details, trackingUrl }: SosTextInput): string {
  const lines = [
    `SOS from ${senderName} on Campus Ride, ${convertToCampusTime(triggeredAt).format('D MMM h:mm a')}.`,
    ...listSosDetailLines(details, position),
    trackingUrl && `Follow: ${trackingUrl}`,
    `Can't reach them? Call ${EMERGENCY_NUMBER}.`,
  ];
  return lines.filter(Boolean).join('\n');
}

export function composeSafeText(senderName: string): string {
  return `${senderName} says "I'm safe" and has ended their Campus Ride SOS.`;
}
