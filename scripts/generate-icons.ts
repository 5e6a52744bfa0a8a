// `npm run icons`: renders the app icons and the splash image to assets/images.
import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const DEFINITIONS = `<defs>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#0E2429"/><stop offset=".45" stop-color="#1D4644"/><stop offset=".8" stop-color="#4C7562"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#FFD27A"/><stop offset=".28" stop-color="#F2B544" stop-opacity=".42"/>
    <stop offset="1" stop-color="#F2B544" stop-opacity="0"/>
  </radialGradient>
  <clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath>
</defs>`;

const HOUSE_OUTLINE = 'M26 78V47h-8l32-26 13 10.5V24h7v13.2L82 47h-8v31z';

const BACKGROUND = `<rect x="-50" y="-50" width="200" height="200" fill="#0E2429"/>
  <rect x="-50" width="200" height="100" fill="url(#sky)"/>
  <g fill="#fff" opacity=".75">
    <circle cx="20" cy="22" r="1"/><circle cx="33" cy="13" r=".7"/><circle cx="82" cy="19" r=".9"/><circle cx="89" cy="34" r=".6"/>
  </g>
  <path d="M-50 88Q50 64 150 84V150H-50z" fill="#0C1F1D"/>`;

const HOUSE = `<path d="${HOUSE_OUTLINE}" fill="#0C1F1D"/>
  <circle cx="61" cy="54" r="36" fill="url(#glow)"/>
  <rect x="36" y="51" width="16" height="27" rx="2" fill="#F2B544"/>
  <circle cx="61" cy="54" r="4" fill="#FFF6DC"/>`;

// Android tints this by its alpha channel, so the door and the lamp are holes.
const SILHOUETTE = `<path fill="#fff" fill-rule="evenodd"
  d="${HOUSE_OUTLINE}M36 51h16v27H36zM57 54a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0z"/>`;

const FULL_VIEW = '0 0 100 100';
// Android masks adaptive and splash icons to their central two thirds.
const PADDED_VIEW = '-25 -25 150 150';

const IMAGES = [
  { name: 'icon', size: 1024, viewBox: FULL_VIEW, markup: BACKGROUND + HOUSE },
  { name: 'adaptive-icon-background', size: 1024, viewBox: PADDED_VIEW, markup: BACKGROUND },
  { name: 'adaptive-icon-foreground', size: 1024, viewBox: PADDED_VIEW, markup: HOUSE },
  { name: 'adaptive-icon-monochrome', size: 1024, viewBox: PADDED_VIEW, markup: SILHOUETTE },
  { name: 'notification-icon', size: 96, viewBox: '15 15 70 70', markup: SILHOUETTE },
  {
    name: 'splash-icon',
    size: 1024,
    viewBox: PADDED_VIEW,
    markup: `<g clip-path="url(#disc)">${BACKGROUND}${HOUSE}</g>`,
  },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, viewBox, markup } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${DEFINITIONS}${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
