import type { AffectedBooking } from '@campus-ride/domain/console/campus-settings';
import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { formatTimestamp } from '../../components/format-timestamp';
import { ListRow, RowList } from '../../components/list-row';

/** Each link opens a new tab, which keeps the form or dialog that shows this list. */
export function AffectedBookings({ bookings }: { bookings: AffectedBooking[] }): ReactElement | null {
  if (bookings.length === 0) return null;

  return (
    <RowList label="Affected rides">
      {bookings.map(({ id, pickupName, dropOffName, pickupAt, supportReference }) => (
        <ListRow
          key={id}
          title={`${pickupName} to ${dropOffName}`}
          subtitle={formatTimestamp(pickupAt)}
          trailing={
            <Anchor component={Link} to={`/rides/${id}`} target="_blank">
              {supportReference}
            </Anchor>
          }
        />
      ))}
    </RowList>
  );
}
