import type { BookingSummary, TimedPositionView } from '@campus-ride/domain/console/records';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { Group, Slider, Text } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CampusMap } from '../../map/campus-map';
import { CarTrack } from '../../map/car-track';
import { WaypointMarker } from '../../map/markers';

interface TripMapProps {
  campusId: string;
  booking: BookingSummary | null;
  carTrack: TimedPositionView[];
  /** The points of `children` that must also be in view. */
  extraPoints: Coordinates[];
  children: ReactNode;
}

/** A trip's ends and its car's position history, with a slider that replays that history. */
export function TripMap({ campusId, booking, carTrack, extraPoints, children }: TripMapProps): ReactElement {
  // Null follows the newest position.
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lastIndex = carTrack.length - 1;
  const index = selectedIndex ?? lastIndex;
  const position = carTrack[index];
  const timeText = position && convertToCampusTime(position.recordedAt).format('h:mm:ss a');
  const fitPoints = [...carTrack, ...extraPoints, ...(booking ? [booking.pickup, booking.dropOff] : [])];

  return (
    <>
      <CampusMap label="Map of the trip" campusId={campusId} height={{ base: 260, sm: 360 }} fitPoints={fitPoints}>
        {children}
        {booking && <WaypointMarker kind="pickup" position={booking.pickup} title={booking.pickup.name} />}
        {booking && <WaypointMarker kind="dropOff" position={booking.dropOff} title={booking.dropOff.name} />}
        <CarTrack track={carTrack.slice(0, index + 1)} />
      </CampusMap>
      {lastIndex > 0 && (
        <Group wrap="nowrap" pr={4} my={-4}>
          <Text c="dimmed" w={130} flex="none">
            Car at {timeText}
          </Text>
          <Slider
            flex={1}
            max={lastIndex}
            value={index}
            label={null}
            thumbSize={20}
            thumbLabel="Position history"
            thumbValueText={timeText}
            onChange={(value) => setSelectedIndex(value === lastIndex ? null : value)}
          />
        </Group>
      )}
    </>
  );
}
