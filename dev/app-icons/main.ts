// Renders the PNG files in apps/*/{assets,public} from the SVG marks beside this file: node dev/app-icons/main.ts
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../prerequisites/find-chromium.ts';

const APPS = [
  { name: 'rider', color: '#FFC532', background: '#0B6B43' },
  { name: 'driver', color: '#111814', background: '#FFC532' },
];

const ICONS = [
  { filePath: 'assets/icon.png', sizePixels: 1024, markPercent: 68 },
  // Android masks an adaptive icon and the splash icon to a circle that spans 61% of the image.
  { filePath: 'assets/foreground-icon.png', sizePixels: 1024, markPercent: 46, background: 'transparent' },
  {
    filePath: 'assets/notification-icon.png',
    sizePixels: 96,
    markPercent: 92,
    background: 'transparent',
    color: '#FFFFFF',
  },
  { filePath: 'assets/favicon.png', sizePixels: 96, markPercent: 80, borderRadius: '22%' },
  // A launcher may mask a web app's icon to a circle that spans 80% of the image.
  { filePath: 'public/icon-192.png', sizePixels: 192, markPercent: 58 },
  { filePath: 'public/icon-512.png', sizePixels: 512, markPercent: 58 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

for (const app of APPS) {
  const markSvg = await readFile(new URL(`${app.name}-mark.svg`, import.meta.url), 'utf8');
  for (const { filePath, sizePixels, markPercent, ...style } of ICONS) {
    const { color = app.color, background = app.background, borderRadius = '0' } = style;
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(`
      <div style="position: fixed; inset: 0; padding: ${(100 - markPercent) / 2}%; border-radius: ${borderRadius};
        color: ${color}; background: ${background}">${markSvg}</div>`);
    const path = fileURLToPath(new URL(`../../apps/${app.name}/${filePath}`, import.meta.url));
    await page.screenshot({ path, omitBackground: true });
  }
}

await browser.close();
