// Renders the icon, splash and favicon files in frontend/assets/ from logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../chromium.js';
import { ROOT_DIRECTORY } from '../stack/config.js';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/assets');
const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 80, background: '#012B13' },
  // Android masks an adaptive icon to as little as its central 61%.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoPercent: 56 },
  { fileName: 'logo.png', sizePx: 512, logoPercent: 100 },
  { fileName: 'favicon.png', sizePx: 96, logoPercent: 100 },
];

const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await chromium.launch(getChromiumOptions());
for (const { fileName, sizePx, logoPercent, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { background: ${background ?? 'none'}; }
      svg { width: ${logoPercent}%; }
    </style>
    ${logoSvg}`);
  await page.screenshot({
    path: path.join(ASSET_DIRECTORY, fileName),
    omitBackground: !background,
  });
}
await browser.close();
