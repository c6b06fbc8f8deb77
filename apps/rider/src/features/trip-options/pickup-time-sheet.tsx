import type { Quote } from '@campus-ride/domain/bookings/trip-schemas';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { findPickupTimeRefusal } from '@campus-ride/domain/service-calendar/alternative-times';
import { getSlotStart } from '@campus-ride/domain/service-calendar/slots';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { DateTimeField } from '@campus-ride/ui/components/inputs/date-time-field';
import { Text } from '@campus-ride/ui/components/text/text';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLeadTime } from '../bookings/format-lead-time';
import { usePickupAvailability } from '../service-calendar/queries';
import { suggestPickupTime } from '../service-calendar/suggest-pickup-time';
import { ExpandingRouteMap } from './expanding-route-map';
import { PickupDayRow } from './pickup-day-row';
import { PickupTimeBanner } from './pickup-time-banner';
import { PickupTimeGrid } from './pickup-time-grid';
import type { BookingDraft } from './use-booking-draft';

interface PickupTimeSheetProps {
  draft: BookingDraft;
  quote: Quote;
  /** The rider asked for a later ride, so dismissing the sheet keeps the suggested time and not a ride now. */
  isBookingAhead: boolean;
  onClose: () => void;
}

export function PickupTimeSheet({ draft, quote, isBookingAhead, onClose }: PickupTimeSheetProps): ReactElement {
  const { now } = draft;
  const { tariff, routePolyline } = quote;
  const availability = usePickupAvailability({ isScheduling: true });
  const value =
    draft.scheduledFor ?? suggestPickupTime(availability, now) ?? getSlotStart(addMilliseconds(now, HOUR_MS));
  const refusal = findPickupTimeRefusal(availability, value, now);

  function setPickupTime(scheduledFor: Date | null): void {
    draft.updateOptions({ scheduledFor });
  }

  function confirmPickupTime(scheduledFor: Date | null): void {
    setPickupTime(scheduledFor);
    onClose();
  }

  return (
    <ModalSheet
      title="Book ahead"
      isFullHeight
      onClose={isBookingAhead ? (): void => confirmPickupTime(value) : onClose}
      footer={
        <>
          {refusal && <PickupTimeBanner draft={{ ...draft, scheduledFor: value }} refusal={refusal} />}
          <ButtonRow>
            <Button label="Ride now" variant="secondary" onPress={() => confirmPickupTime(null)} />
            <Button label="Set time" isDisabled={refusal !== null} onPress={() => confirmPickupTime(value)} />
          </ButtonRow>
        </>
      }
    >
      <PickupDayRow value={value} availability={availability} now={now} onChange={setPickupTime} />
      <PickupTimeGrid
        value={value}
        availability={availability}
        draft={draft}
        tariff={tariff}
        onChange={setPickupTime}
      />
      <View style={styles.exactTime}>
        <DateTimeField label="Exact time" mode="time" value={value} onChange={setPickupTime} />
        <Text variant="caption" color="textSecondary">
          Ghana time. {describeDiscount(tariff)}
        </Text>
      </View>
      <ExpandingRouteMap routePolyline={routePolyline} />
    </ModalSheet>
  );
}

function describeDiscount({ discountedPesewas, sharedSoloPesewas, advanceDiscountMinutes }: Tariff): string | null {
  if (discountedPesewas >= sharedSoloPesewas) return null;
  return `Book ${formatLeadTime(advanceDiscountMinutes)} ahead and one shared seat costs ${formatCedis(discountedPesewas)}.`;
}

const styles = StyleSheet.create({
  exactTime: { gap: spacing.sm },
});
