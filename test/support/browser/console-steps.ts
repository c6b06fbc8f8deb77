import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { expect, type Page } from '@playwright/test';

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function confirmWithReason(page: Page, buttonName: string) {
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Reason').fill('Agreed at the weekly meeting');
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(dialog).toBeHidden();
}

const MAP_PADDING_PIXELS = 40;

/** Web Mercator, with y downwards. */
function projectPoint({ lat, lng }: Coordinates) {
  const radiansPerDegree = Math.PI / 180;
  return { x: lng * radiansPerDegree, y: -Math.atanh(Math.sin(lat * radiansPerDegree)) };
}

/** Clicks `points` on a console map that still shows its initial view, which fits `stops`. */
export async function clickMapPoints(page: Page, stops: Coordinates[], points: Coordinates[]) {
  await page.getByRole('button', { name: 'Pick the centre' }).waitFor();
  const box = await page.locator('canvas').boundingBox();
  const xValues = stops.map((stop) => projectPoint(stop).x);
  const yValues = stops.map((stop) => projectPoint(stop).y);
  const [left, right, top, bottom] = [
    Math.min(...xValues),
    Math.max(...xValues),
    Math.min(...yValues),
    Math.max(...yValues),
  ];
  const scale = Math.min(
    (box.width - 2 * MAP_PADDING_PIXELS) / (right - left),
    (box.height - 2 * MAP_PADDING_PIXELS) / (bottom - top),
  );

  for (const { x, y } of points.map(projectPoint)) {
    await page.mouse.click(
      box.x + box.width / 2 + (x - (left + right) / 2) * scale,
      box.y + box.height / 2 + (y - (top + bottom) / 2) * scale,
    );
  }
}
