import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { Card } from '@campus-ride/ui/components/containers/card';
import { FieldError } from '@campus-ride/ui/components/inputs/field-error';
import { StarRating } from '@campus-ride/ui/components/inputs/star-rating';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDriverName } from '../bookings/format-booking';
import { useRateBookingMutation } from '../bookings/queries';

export function DriverRating({ booking }: { booking: Booking }): ReactElement {
  const rateMutation = useRateBookingMutation(booking.id);
  const driverName = formatDriverName(booking);
  const question = `How was ${booking.guest ? 'the' : 'your'} ride with ${driverName}?`;

  return (
    <Card variant="filled" style={styles.card}>
      <Text variant="label" align="center">
        {booking.starCount === null ? question : `Thanks for rating ${driverName}`}
      </Text>
      {booking.driver && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatVehicle(booking.driver.vehicle)} · {booking.driver.vehicle.plate}
        </Text>
      )}
      <StarRating
        value={rateMutation.isPending ? rateMutation.variables : booking.starCount}
        onChange={rateMutation.mutate}
      />
      {rateMutation.error && (
        <FieldError message={`Your rating may not be saved. ${getErrorMessage(rateMutation.error)}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.sm },
});
