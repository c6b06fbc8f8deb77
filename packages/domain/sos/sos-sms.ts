import type { Coordinates } from '../geometry/coordinates.ts';
import { composeOnePartSms, convertToSmsName, formatSmsName } from '../text/compose-sms.ts';
import { convertToCampusTime, type Instant } from '../time/campus-time.ts';
import { buildMapUrl } from './describe-position.ts';
import { EMERGENCY_NUMBER, type SosDetails } from './schemas.ts';

export interface SosSender {
  name: string | null;
  phone: string;
}

type SmsDetails = Pick<SosDetails, 'locationName' | 'car' | 'trip'>;

function describeCar({ vehicle, plate, driverName }: NonNullable<SosDetails['car']>): string {
  const smsName = convertToSmsName(driverName);
  return smsName === null ? `${vehicle}, ${plate}` : `${vehicle}, ${plate}, driver ${smsName}`;
}

/** Omits the details that are unknown. */
export function listSosDetailLines({ locationName, car, trip }: SmsDetails, position: Coordinates | null): string[] {
  const lines = [
    locationName && `${locationName}.`,
    car && `Car: ${describeCar(car)}.`,
    trip && `Trip: ${trip.pickupName} to ${trip.dropOffName}.`,
    position && `Map: ${buildMapUrl(position)}`,
  ];
  return lines.filter((line) => line !== null);
}

/** One SMS part, because the gateway reports the delivery of a message's first part only. */
export function composeSosLinkSms(sender: SosSender, url: string): string {
  return composeOnePartSms(
    formatSmsName(sender.name, sender.phone),
    (name) => `SOS from ${name} on Campus Ride. See where they are: ${url}`,
  );
}

/** Follows the link from the server, and is the only SMS from a phone without data. */
export function composeSosDetailsSms(
  sender: SosSender,
  { triggeredAt, position, details }: { triggeredAt: Instant; position: Coordinates | null; details: SmsDetails },
): string {
  const time = convertToCampusTime(triggeredAt).format('D MMM h:mm a');
  return [
    `SOS from ${formatSmsName(sender.name, sender.phone)} on Campus Ride, ${time}.`,
    ...listSosDetailLines(details, position),
    `Can't reach them? Call ${EMERGENCY_NUMBER}.`,
  ].join('\n');
}

export function composeSafeSms(sender: SosSender): string {
  return composeOnePartSms(
    formatSmsName(sender.name, sender.phone),
    (name) => `${name} says "I'm safe" and has ended their Campus Ride SOS.`,
  );
}
