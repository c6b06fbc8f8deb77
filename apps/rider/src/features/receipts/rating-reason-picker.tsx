import { RATING_REASON_LABELS, ratingReasonSchema, type RatingReason } from '@campus-ride/domain/bookings/rating';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDriverName } from '../bookings/format-booking';

interface RatingReasonPickerProps {
  booking: Booking;
  value: RatingReason | null;
  onChange: (reason: RatingReason) => void;
}

export function RatingReasonPicker({ booking, value, onChange }: RatingReasonPickerProps): ReactElement {
  function openReportForm(): void {
    const category = value === 'fare' || value === 'other' ? value : 'driver';
    router.navigate({ pathname: '/bookings/[id]/report', params: { id: booking.id, category } });
  }

  return (
    <View style={styles.picker}>
      <Text variant="label" align="center">
        What went wrong?
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        The operator sees your answer. {formatDriverName(booking)} doesn’t.
      </Text>
      <View role="radiogroup" aria-label="What went wrong?" style={styles.reasons}>
        {ratingReasonSchema.options.map((reason) => (
          <Chip
            key={reason}
            variant="elevated"
            label={RATING_REASON_LABELS[reason]}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
      {value !== null && <Button label="Want a reply? Tell us more" variant="text" onPress={openReportForm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xxs, paddingTop: spacing.xs },
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
});
