import type { CorrectionView, TimedPositionView, TimelineItem } from '@campus-ride/domain/console/records';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import type { TimedPosition } from '../incident-records/incident-positions.ts';

export function buildPositionView({ lat, lng, recordedAt }: TimedPosition): TimedPositionView {
  return { lat, lng, recordedAt: recordedAt.toISOString() };
}

export function buildCorrectionView(correction: CorrectionRow): CorrectionView {
  const { id, userId, kind, amountPesewas, driverId, reason, createdAt } = correction;
  return {
    id,
    userId,
    kind,
    amountPesewas,
    reason,
    isBorneByDriver: driverId !== null,
    createdAt: createdAt.toISOString(),
  };
}

export type TimelineText = Pick<TimelineItem, 'title'> & Partial<Pick<TimelineItem, 'detail' | 'severity'>>;

export function buildTimelineItem(
  time: Date,
  { title, detail = null, severity = 'normal' }: TimelineText,
): TimelineItem {
  return { time: time.toISOString(), title, detail, severity };
}

/** Oldest first. Items with the same time keep their order. */
export function sortTimeline(items: TimelineItem[]): TimelineItem[] {
  return items.toSorted((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
