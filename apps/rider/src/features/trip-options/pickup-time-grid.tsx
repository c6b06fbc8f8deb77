import type { Tariff } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { findPickupTimeError, type PickupTimeError } from '@campus-ride/domain/service-calendar/pickup-time';
import type { PickupAvailability } from '@campus-ride/domain/service-calendar/schemas';
import { isSameSlot, SLOT_DURATION_MS } from '@campus-ride/domain/service-calendar/slots';
import { getStartOfDay } from '@campus-ride/domain/time/calendar-dates';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { SegmentedControl } from '@campus-ride/ui/components/inputs/segmented-control';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickupOption, type PickupOptionStatus } from './pickup-option';
import { priceDraft, type BookingDraft } from './use-booking-draft';

const DAY_PART_NAMES = ['Early', 'Morning', 'Afternoon', 'Evening'];
const DAY_PART_DURATION_MS = DAY_MS / DAY_PART_NAMES.length;

const LABEL_BY_ERROR: Record<PickupTimeError, string> = {
  PICKUP_TOO_SOON: 'Too soon',
  PICKUP_TOO_FAR_AHEAD: 'Not yet',
  SERVICE_CLOSED: 'Closed',
  PICKUP_TIME_FULL: 'Full',
};

interface DayPart {
  name: string;
  slots: Date[];
}

/** The parts of the day of `value`, without the slots that have passed. */
function listDayParts(value: Date, now: Date): DayPart[] {
  return DAY_PART_NAMES.map((name, partIndex) => {
    const partStart = addMilliseconds(getStartOfDay(value), partIndex * DAY_PART_DURATION_MS);
    const slots = Array.from({ length: DAY_PART_DURATION_MS / SLOT_DURATION_MS }, (_, slotIndex) =>
      addMilliseconds(partStart, slotIndex * SLOT_DURATION_MS),
    );
    return { name, slots: slots.filter((slot) => slot > now) };
  }).filter((part) => part.slots.length > 0);
}

interface PickupTimeGridProps {
  value: Date;
  availability: PickupAvailability;
  draft: BookingDraft;
  tariff: Tariff;
  onChange: (pickupAt: Date) => void;
}

export function PickupTimeGrid({ value, availability, draft, tariff, onChange }: PickupTimeGridProps): ReactElement {
  const { isNarrow, isTextLarge } = useLayout();
  // A new value shows its own part of the day again.
  const [openedTab, setOpenedTab] = useState<{ name: string; valueMs: number }>();
  const dayParts = listDayParts(value, draft.now);
  const shownPart =
    dayParts.find(({ name }) => name === openedTab?.name && openedTab.valueMs === value.getTime()) ??
    dayParts.find(({ slots }) => slots.some((slot) => isSameSlot(slot, value))) ??
    dayParts[0];

  function getStatus(pickupAt: Date): PickupOptionStatus {
    const error = findPickupTimeError(availability, pickupAt, draft.now);
    if (error) return { variant: 'unavailable', detail: LABEL_BY_ERROR[error] };

    const { fare, amountDuePesewas } = priceDraft(tariff, { ...draft, scheduledFor: pickupAt });
    const isDiscounted = fare.discountKind === 'advance' && amountDuePesewas > 0;
    return { variant: isDiscounted ? 'discounted' : 'available', detail: formatCedis(amountDuePesewas) };
  }

  function renderSlot(slot: Date): ReactElement {
    const isSelected = isSameSlot(slot, value);
    const pickupAt = isSelected ? value : slot;
    const label = formatTime(pickupAt);
    const status = getStatus(pickupAt);
    return (
      <View key={slot.getTime()} style={[styles.cell, isNarrow && styles.narrowCell, isTextLarge && styles.largeCell]}>
        <PickupOption
          {...status}
          label={label}
          accessibilityLabel={`${label}, ${status.detail}${status.variant === 'discounted' ? ', discounted' : ''}`}
          isSelected={isSelected}
          onPress={() => onChange(pickupAt)}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {shownPart && dayParts.length > 1 && (
        <SegmentedControl
          options={dayParts.map(({ name }) => ({ value: name, label: name }))}
          value={shownPart.name}
          onChange={(name) => setOpenedTab({ name, valueMs: value.getTime() })}
        />
      )}
      <View role="radiogroup" aria-label="Pickup times" style={styles.grid}>
        {shownPart?.slots.map(renderSlot)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { width: '25%', padding: spacing.xxs },
  narrowCell: { width: '33.33%' },
  largeCell: { width: '50%' },
});
