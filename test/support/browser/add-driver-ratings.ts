import { addDriverRating } from '@campus-ride/server/features/drivers/queries';
import type { TestApp } from '../create-test-app.ts';
import type { TestUser } from '../users.ts';

/** Gives `driver` an average rating of 4.8. */
export async function addDriverRatings(app: TestApp, driver: TestUser) {
  for (const starCount of [5, 5, 5, 5, 4]) {
    await addDriverRating(app.context.database, driver.id, { starCount, previousStarCount: null });
  }
}
