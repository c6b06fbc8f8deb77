import type { UrgentIncident } from '@campus-ride/domain/console/incidents';
import type { LiveBooking } from '@campus-ride/domain/console/live';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { SegmentedControl } from '@mantine/core';
import { CalendarClock, Car, Route } from 'lucide-react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { EmptyState } from '../../components/empty-state';
import { RowList } from '../../components/list-row';
import type { Status } from '../../components/status-badge';
import { useUrlFilter } from '../../components/use-url-filter';
import { describeBookingStatus } from '../rides/describe-booking';
import type { LivePanelProps } from './attention-section';
import { BookingRow, CarRow } from './live-rows';

const LIST_NAMES = ['rides', 'cars', 'upcoming'] as const;
const listNameSchema = z.enum(LIST_NAMES).catch('rides');

const LIST_LABELS = { rides: 'Rides', cars: 'Cars', upcoming: 'Next hour' };

const EMPTY_STATES = {
  rides: (
    <EmptyState icon={Route} title="No rides right now" message="A ride appears here within seconds of being booked." />
  ),
  cars: <EmptyState icon={Car} title="No driver is on duty" message="Riders can’t get a car until one goes on duty." />,
  upcoming: (
    <EmptyState
      icon={CalendarClock}
      title="Nothing booked for the next hour"
      message="Later bookings are under Rides."
    />
  ),
};

function describeLiveStatus(booking: LiveBooking, incidents: UrgentIncident[]): Status {
  const incident = incidents.find(({ bookingId }) => bookingId === booking.id);
  return incident
    ? { label: incident.kindLabel, tone: 'danger' }
    : describeBookingStatus(booking, booking.pickupEtaSeconds);
}

export function LiveLists({ state, incidents, onSelectAction }: LivePanelProps): ReactElement {
  const [listName, setListName] = useUrlFilter('list', listNameSchema);
  const rowsByList = {
    rides: state.activeBookings.map((booking) => (
      <BookingRow
        key={booking.id}
        booking={booking}
        status={describeLiveStatus(booking, incidents)}
        onSelectAction={onSelectAction}
      />
    )),
    cars: state.cars.map((car) => <CarRow key={car.driverId} car={car} />),
    upcoming: state.upcomingBookings.map((booking) => (
      <BookingRow
        key={booking.id}
        booking={booking}
        status={{ label: formatTime(booking.pickupAt) }}
        onSelectAction={onSelectAction}
      />
    )),
  };
  const options = LIST_NAMES.map((name) => ({ value: name, label: `${LIST_LABELS[name]} ${rowsByList[name].length}` }));
  const rows = rowsByList[listName];

  return (
    <>
      <SegmentedControl aria-label="List" fullWidth data={options} value={listName} onChange={setListName} />
      {rows.length > 0 ? <RowList label={LIST_LABELS[listName]}>{rows}</RowList> : EMPTY_STATES[listName]}
    </>
  );
}
