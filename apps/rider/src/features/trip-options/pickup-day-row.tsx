import { MAX_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { getNextOpenTime } from '@campus-ride/domain/service-calendar/opening-times';
import { findPickupTimeError } from '@campus-ride/domain/service-calendar/pickup-time';
import type { PickupAvailability } from '@campus-ride/domain/service-calendar/schemas';
import { getStartOfDay, isSameDate } from '@campus-ride/domain/time/calendar-dates';
import { convertToCampusTime, formatDay } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { screenPadding, spacing } from '@campus-ride/ui/theme/tokens';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { suggestPickupTime } from '../service-calendar/suggest-pickup-time';
import { PickupOption } from './pickup-option';

const DAY_COUNT = MAX_LEAD_TIME_MS / DAY_MS + 1;
const DAY_WIDTH = 60;

interface PickupDayRowProps {
  value: Date;
  availability: PickupAvailability;
  now: Date;
  onChange: (pickupAt: Date) => void;
}

export function PickupDayRow({ value, availability, now, onChange }: PickupDayRowProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const dayWidth = DAY_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addMilliseconds(getStartOfDay(now), index * DAY_MS));
  const selectedIndex = days.findIndex((day) => isSameDate(day, value));

  // Keeps the selected day and the one before it in view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 1) * (dayWidth + spacing.sm) });
  }, [selectedIndex, dayWidth]);

  /** Keeps the time of day, unless only another time of `day` can be booked. */
  function selectDay(day: Date): void {
    const sameTime = addMilliseconds(day, value.getTime() - getStartOfDay(value).getTime());
    const otherTime = findPickupTimeError(availability, sameTime, now) && suggestPickupTime(availability, now, day);
    onChange(otherTime && isSameDate(otherTime, day) ? otherTime : sameTime);
  }

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {days.map((day, index) => {
          const isClosed = !isSameDate(getNextOpenTime(availability, index === 0 ? now : day), day);
          const campusDay = convertToCampusTime(day);
          return (
            <View key={day.getTime()} style={{ width: dayWidth }}>
              <PickupOption
                variant={isClosed ? 'unavailable' : 'available'}
                label={index === 0 ? 'Today' : campusDay.format('ddd')}
                detail={isClosed ? 'Closed' : campusDay.format('D MMM')}
                accessibilityLabel={`${formatDay(day, now)}${isClosed ? ', Closed' : ''}`}
                isSelected={index === selectedIndex}
                onPress={() => selectDay(day)}
              />
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the edges of the sheet.
  scrollView: { flexGrow: 0, marginHorizontal: -screenPadding },
  days: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: screenPadding },
});
