import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { isLowRating } from '@campus-ride/domain/bookings/rating';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { Card } from '@campus-ride/ui/components/containers/card';
import { FieldError } from '@campus-ride/ui/components/inputs/field-error';
import { StarRating } from '@campus-ride/ui/components/inputs/star-rating';
import { Avatar } from '@campus-ride/ui/components/symbols/avatar';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDriverName } from '../bookings/format-booking';
import { useDriverPhotoUrl, useRateBookingMutation } from '../bookings/queries';
import { RatingReasonPicker } from './rating-reason-picker';

export function DriverRating({ booking }: { booking: Booking }): ReactElement {
  const rateMutation = useRateBookingMutation(booking.id);
  const photoUrl = useDriverPhotoUrl(booking);
  const { starCount, reason } = rateMutation.isPending
    ? rateMutation.variables
    : { starCount: booking.starCount, reason: booking.ratingReason };
  const driverName = formatDriverName(booking);
  const question = `How was ${booking.guest ? 'the' : 'your'} ride with ${driverName}?`;

  return (
    <Card variant="filled" style={styles.card}>
      {photoUrl !== null && (
        <View style={styles.photo}>
          <Avatar name={driverName} photoUrl={photoUrl} size="medium" />
        </View>
      )}
      <Text variant="label" align="center">
        {booking.starCount === null ? question : `Thanks for rating ${driverName}`}
      </Text>
      {booking.driver && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatVehicle(booking.driver.vehicle)} · {booking.driver.vehicle.plate}
        </Text>
      )}
      <StarRating
        value={starCount}
        onChange={(nextStarCount) =>
          rateMutation.mutate({ starCount: nextStarCount, reason: isLowRating(nextStarCount) ? reason : null })
        }
      />
      {starCount !== null && isLowRating(starCount) && (
        <RatingReasonPicker
          booking={booking}
          value={reason}
          onChange={(nextReason) => rateMutation.mutate({ starCount, reason: nextReason })}
        />
      )}
      {rateMutation.error && (
        <FieldError message={`Your rating may not be saved. ${getErrorMessage(rateMutation.error)}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.sm },
  photo: { alignItems: 'center', marginBottom: spacing.xs },
});
