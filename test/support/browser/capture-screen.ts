import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');

async function waitUntilRendered(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
  await expect(page.locator('[data-map-status="busy"]:visible')).toHaveCount(0);
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Writes `screenshots/<id>.<scheme>.png` in both colour schemes, and fails on any axe violation. */
export async function captureScreen(page: Page, id: string) {
  // The pointer of an earlier click would leave a control in its hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilRendered(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${id}.${colorScheme}.png`), animations: 'disabled' });
    expect.soft(await listAccessibilityViolations(page), `axe on ${id}.${colorScheme}`).toEqual([]);
  }
}
