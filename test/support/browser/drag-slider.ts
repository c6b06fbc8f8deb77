import type { Page } from '@playwright/test';

export async function dragSlider(driverPage: Page, name: string) {
  const slider = driverPage.getByRole('button', { name });
  await slider.hover({ position: { x: 32, y: 32 } });
  const box = await slider.boundingBox();
  if (!box) throw new Error(`slider "${name}" is not visible`);

  await driverPage.mouse.down();
  await driverPage.mouse.move(box.x + box.width, box.y + box.height / 2, { steps: 10 });
  await driverPage.mouse.up();
}
