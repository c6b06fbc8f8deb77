import type { BookingSummary } from '@campus-ride/domain/console/records';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, type Column } from '../../components/data-table';
import { formatTimestamp } from '../../components/format-timestamp';
import { StatusBadge } from '../../components/status-badge';
import { describeBookingStatus, formatTrip } from './describe-booking';

const PEOPLE_COLUMNS: Column<BookingSummary>[] = [
  { header: 'Rider', renderCell: ({ passengerName }) => passengerName },
  { header: 'Driver', renderCell: ({ driver }) => driver?.name },
];

interface BookingTableProps {
  bookings: BookingSummary[];
  hasPeopleColumns?: boolean;
  emptyState?: ReactNode;
}

export function BookingTable({ bookings, hasPeopleColumns = true, emptyState }: BookingTableProps): ReactElement {
  const columns: Column<BookingSummary>[] = [
    { header: 'Trip', renderCell: formatTrip },
    { header: 'Pickup', renderCell: ({ pickupAt }) => formatTimestamp(pickupAt) },
    ...(hasPeopleColumns ? PEOPLE_COLUMNS : []),
    { header: 'Reference', renderCell: ({ supportReference }) => supportReference },
    { header: 'Fare', isNumeric: true, renderCell: ({ farePesewas }) => formatCedis(farePesewas) },
    { header: 'Status', isNumeric: true, renderCell: (booking) => <StatusBadge {...describeBookingStatus(booking)} /> },
  ];

  return (
    <DataTable
      label="Rides"
      columns={columns}
      rows={bookings}
      getRowKey={({ id }) => id}
      getRowPath={({ id }) => `/rides/${id}`}
      emptyState={emptyState}
    />
  );
}
