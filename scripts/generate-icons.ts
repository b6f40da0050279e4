/** Draws the app icon, the Android adaptive and notification icons, and the splash image. */
import { chromium } from '@playwright/test';
import {
  HAND_CREASE_PATHS,
  HAND_OUTLINE_PATH,
  HAND_STAR_PATH,
} from '../components/brand/hand-shape';
import { BROWSER_OPTIONS } from '../e2e/support/environment';
import { HERO_COLORS, HERO_GRADIENT } from '../lib/theme/tokens';

const [NIGHT_COLOR, TEAL_COLOR] = HERO_GRADIENT;
const BACKGROUND = `<linearGradient id="sky" x2="0.6" y2="1"><stop stop-color="${NIGHT_COLOR}"/><stop offset="1" stop-color="${TEAL_COLOR}"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#sky)"/>
  <path d="M0 -440L440 0L0 440L-440 0Z M-512 -512L512 512M512 -512L-512 512" fill="none" stroke="${HERO_COLORS.primary}" stroke-width="5" opacity="0.3"/>`;

/** The creases and the star are cut out of the hand, so the mark also works in one colour. */
function drawHand(scale: number, color: string): string {
  return `<g transform="scale(${scale}) translate(-200 -372)">
    <mask id="creases">
      <path d="${HAND_OUTLINE_PATH}" fill="white" stroke="white" stroke-width="3" stroke-linejoin="round"/>
      <path d="${Object.values(HAND_CREASE_PATHS).join(' ')}" fill="none" stroke="black" stroke-width="6.5" stroke-linecap="round"/>
      <path d="${HAND_STAR_PATH}" stroke="black" stroke-width="3" stroke-linejoin="round"/>
    </mask>
    <rect width="400" height="600" fill="${color}" mask="url(#creases)"/>
  </g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawHand(1.75, HERO_COLORS.primary) },
  { name: 'adaptive-icon', size: 1024, content: drawHand(1.25, HERO_COLORS.primary) },
  { name: 'splash-icon', size: 512, content: drawHand(1.4, HERO_COLORS.primary) },
  { name: 'notification-icon', size: 96, content: drawHand(2.2, 'white') },
];

async function generateIcons() {
  const browser = await chromium.launch(BROWSER_OPTIONS);
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg style="display: block" viewBox="-512 -512 1024 1024">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void generateIcons();
