/** Rounded to one decimal, or null for a driver who has no rating. */
export function calculateAverageRating(totals: { ratingSum: number; ratingCount: number }): number | null {
  if (totals.ratingCount === 0) return null;
  return Math.round((totals.ratingSum / totals.ratingCount) * 10) / 10;
}
