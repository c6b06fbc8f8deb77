import type { LiveCar } from '@campus-ride/domain/console/live';
import type { BookingSummary } from '@campus-ride/domain/console/records';
import { ActionIcon, Menu } from '@mantine/core';
import { EllipsisVertical } from 'lucide-react';
import type { ReactElement } from 'react';
import { InitialsAvatar } from '../../components/initials-avatar';
import { ListRow } from '../../components/list-row';
import { StatusBadge, type Status } from '../../components/status-badge';
import { BOOKING_ACTION_LABELS, listBookingActions, type SelectedAction } from '../rides/booking-actions';
import { formatTrip } from '../rides/describe-booking';

interface BookingRowProps {
  booking: BookingSummary;
  status: Status;
  onSelectAction: (selection: SelectedAction) => void;
}

function ActionMenu({ booking, onSelectAction }: Omit<BookingRowProps, 'status'>): ReactElement {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          aria-label={`Actions for ${booking.passengerName}`}
          variant="subtle"
          color="neutral"
          size="var(--control-height)"
          mr={-12}
          ml={-4}
        >
          <EllipsisVertical size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {listBookingActions(booking).map((action) => (
          <Menu.Item
            key={action}
            c={action === 'cancel' ? 'danger' : undefined}
            onClick={() => onSelectAction({ action, booking })}
          >
            {BOOKING_ACTION_LABELS[action]}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function BookingRow({ booking, status, onSelectAction }: BookingRowProps): ReactElement {
  const { id, passengerName, seatCount } = booking;

  return (
    <ListRow
      leading={<InitialsAvatar name={passengerName} />}
      title={seatCount > 1 ? `${passengerName} +${seatCount - 1}` : passengerName}
      subtitle={formatTrip(booking)}
      path={`/rides/${id}`}
      trailing={
        <>
          <StatusBadge {...status} />
          <ActionMenu booking={booking} onSelectAction={onSelectAction} />
        </>
      }
    />
  );
}

function describeCarStatus({ isOnline, isIdle, occupiedSeatCount }: LiveCar): Status {
  if (!isOnline) return { label: 'No position', tone: 'warning' };
  if (occupiedSeatCount > 0) return { label: `${occupiedSeatCount} aboard`, tone: 'primary' };
  return { label: isIdle ? 'Free' : 'On a pickup' };
}

export function CarRow({ car }: { car: LiveCar }): ReactElement {
  return (
    <ListRow
      leading={<InitialsAvatar name={car.driverName} />}
      title={car.driverName}
      subtitle={car.plate}
      path={`/drivers/${car.driverId}`}
      trailing={<StatusBadge {...describeCarStatus(car)} />}
    />
  );
}
