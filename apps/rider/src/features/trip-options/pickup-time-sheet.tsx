import { MAX_LEAD_TIME_MS, MIN_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime, convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { DateTimeField } from '@campus-ride/ui/components/inputs/date-time-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { formatLeadTime } from '../bookings/format-lead-time';
import { BookingWindowBanner } from './booking-window-banner';
import { priceDraft, type BookingDraft } from './use-booking-draft';

const SUGGESTION_STEP_MS = 15 * MINUTE_MS;
// The suggested time must stay valid while the rider finishes the booking.
const SUGGESTION_MARGIN_MS = 5 * MINUTE_MS;

interface PickupTimeSheetProps {
  draft: BookingDraft;
  tariff: Tariff;
  onClose: () => void;
}

export function PickupTimeSheet({ draft, tariff, onClose }: PickupTimeSheetProps): ReactElement {
  const { now, windowError } = draft;
  const value = draft.scheduledFor ?? suggestPickupTime(now);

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
      message={`${formatDayAndTime(value, now)} · Ghana time`}
      onClose={onClose}
      footer={
        <>
          <Button label="Set pickup time" isDisabled={windowError !== null} onPress={() => confirmPickupTime(value)} />
          <Button label="Ride now" variant="text" onPress={() => confirmPickupTime(null)} />
        </>
      }
    >
      <DateTimeField
        label="Date"
        mode="date"
        value={value}
        minimumDate={convertToCampusTime(now).startOf('day').toDate()}
        maximumDate={convertToCampusTime(now).add(MAX_LEAD_TIME_MS, 'ms').endOf('day').toDate()}
        onChange={setPickupTime}
      />
      <DateTimeField label="Time" mode="time" value={value} onChange={setPickupTime} />
      {windowError ? (
        <BookingWindowBanner error={windowError} />
      ) : (
        <DiscountBanner draft={{ ...draft, scheduledFor: value }} tariff={tariff} />
      )}
    </ModalSheet>
  );
}

function suggestPickupTime(now: Date): Date {
  const earliestTimeMs = now.getTime() + MIN_LEAD_TIME_MS + SUGGESTION_MARGIN_MS;
  return new Date(Math.ceil(earliestTimeMs / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS);
}

function DiscountBanner({ draft, tariff }: Omit<PickupTimeSheetProps, 'onClose'>): ReactElement | null {
  if (tariff.discountedPesewas >= tariff.sharedSoloPesewas) return null;

  const discountedFare = formatCedis(tariff.discountedPesewas);
  if (priceDraft(tariff, draft).fare.discountKind === 'advance') {
    return <Banner tone="primary" icon={Tag} title={`At this time your shared seat costs ${discountedFare}`} />;
  }
  return (
    <Banner
      icon={Tag}
      title={`Book ${formatLeadTime(tariff.advanceDiscountMinutes)} ahead and one shared seat costs ${discountedFare}`}
    />
  );
}
