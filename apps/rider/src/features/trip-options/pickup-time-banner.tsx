import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { ApiError } from '@campus-ride/domain/api/api-error';
import { listNearestFreeTimes } from '@campus-ride/domain/service-calendar/alternative-times';
import { formatOpeningTime } from '@campus-ride/domain/service-calendar/format-opening-time';
import { findClosure, getNextOpenTime } from '@campus-ride/domain/service-calendar/opening-times';
import { formatDayAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { spacing } from '@campus-ride/ui/theme/tokens';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePickupAvailability } from '../service-calendar/queries';
import { suggestPickupTime } from '../service-calendar/suggest-pickup-time';
import type { BookingDraft } from './use-booking-draft';

interface PickupTimeBannerProps {
  draft: BookingDraft;
  refusal: ApiError;
}

/** Says why the draft's pickup time cannot be booked, and offers the nearest times that can. */
export function PickupTimeBanner({ draft, refusal }: PickupTimeBannerProps): ReactElement {
  if (refusal.code === 'SERVICE_CLOSED') return <ClosedBanner draft={draft} />;
  if (refusal.code === 'PICKUP_TIME_FULL') return <FullBanner draft={draft} refusal={refusal} />;
  return <Banner tone="danger" title={getErrorMessage(refusal)} />;
}

function ClosedBanner({ draft }: { draft: BookingDraft }): ReactElement {
  const availability = usePickupAvailability({ isScheduling: true });
  const pickupAt = draft.scheduledFor ?? draft.now;
  const suggestedTime = suggestPickupTime(availability, draft.now, pickupAt);
  const defaultMessage = draft.scheduledFor ? 'We’re closed at that time.' : 'We’re closed now.';

  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        title={formatOpeningTime(getNextOpenTime(availability, pickupAt), pickupAt)}
        message={findClosure(availability.closures, pickupAt)?.message ?? defaultMessage}
      />
      {suggestedTime && (
        <Chip
          icon={Clock}
          label={`Change to ${formatDayAndTime(suggestedTime, draft.now)}`}
          onPress={() => draft.updateOptions({ scheduledFor: suggestedTime })}
        />
      )}
    </View>
  );
}

function FullBanner({ draft, refusal }: PickupTimeBannerProps): ReactElement {
  const freeTimes = listNearestFreeTimes(refusal.details);

  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        title={freeTimes.length > 0 ? 'That time is full. Nearest free times:' : getErrorMessage(refusal)}
      />
      <View style={styles.alternatives}>
        {freeTimes.map((freeTime) => (
          <View key={freeTime.getTime()} style={styles.alternative}>
            <Chip
              icon={Clock}
              label={formatTime(freeTime)}
              accessibilityLabel={`Change to ${formatTime(freeTime)}`}
              onPress={() => draft.updateOptions({ scheduledFor: freeTime })}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  alternatives: { flexDirection: 'row', gap: spacing.sm },
  alternative: { flex: 1 },
});
