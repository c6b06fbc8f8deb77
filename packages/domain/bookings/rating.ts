import { z } from 'zod';
import { formatCount } from '../text/format-count.ts';

const MAX_STAR_COUNT = 5;
const MAX_LOW_STAR_COUNT = 3;

export const starCountSchema = z.int().min(1).max(MAX_STAR_COUNT);

export const ratingReasonSchema = z.enum(['latePickup', 'driving', 'behaviour', 'car', 'fare', 'other']);
export type RatingReason = z.infer<typeof ratingReasonSchema>;

export const RATING_REASON_LABELS: Record<RatingReason, string> = {
  latePickup: 'Late pickup',
  driving: 'Bad driving',
  behaviour: 'Rude driver',
  car: 'State of the car',
  fare: 'Overcharged',
  other: 'Something else',
};

export function isLowRating(starCount: number): boolean {
  return starCount <= MAX_LOW_STAR_COUNT;
}

export const ratingSchema = z
  .object({ starCount: starCountSchema, reason: ratingReasonSchema.nullable().default(null) })
  .refine(({ starCount, reason }) => reason === null || isLowRating(starCount), {
    path: ['reason'],
    error: `reason must be null when starCount is above ${MAX_LOW_STAR_COUNT}`,
  });
export type Rating = z.infer<typeof ratingSchema>;

/** For example `2 stars: Late pickup`. */
export function formatRating({ starCount, reason }: Rating): string {
  const stars = formatCount(starCount, 'star');
  return reason === null ? stars : `${stars}: ${RATING_REASON_LABELS[reason]}`;
}
