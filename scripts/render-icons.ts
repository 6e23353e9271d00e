// Renders the app icons and splash images into apps/mobile/assets.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromiumPath } from './chromium.ts';
import { MOBILE_DIRECTORY } from './expo-cli.ts';

const IMAGE_SIZE = 1024;
/** Lucide's list-music icon (ISC license), which is also the logo on the sign-in screen. */
const GLYPH = '<path d="M16 5H3M11 12H3M11 19H3M21 16V5"/><circle cx="18" cy="16" r="3"/>';

interface ImageStyle {
  background: string;
  foreground: string;
  /** The glyph's size as a fraction of the image's. */
  glyphScale: number;
  cornerRadius?: string;
}

const STYLES_BY_FILE_NAME: Record<string, ImageStyle> = {
  'icon.png': { background: '#FFB04A', foreground: '#1F1300', glyphScale: 0.66 },
  'icon-dark.png': { background: '#12100E', foreground: '#FFB04A', glyphScale: 0.66 },
  'icon-tinted.png': { background: '#000000', foreground: '#FFFFFF', glyphScale: 0.66 },
  // Android's masks keep only a central circle of 61% of the width.
  'adaptive-icon.png': { background: 'none', foreground: '#1F1300', glyphScale: 0.42 },
  'splash-light.png': { background: '#B5400C', foreground: '#FFFFFF', glyphScale: 0.58, cornerRadius: '30%' },
  'splash-dark.png': { background: '#FFB04A', foreground: '#1F1300', glyphScale: 0.58, cornerRadius: '30%' },
};

function buildSvg({ background, foreground, glyphScale, cornerRadius = '0' }: ImageStyle): string {
  return `<svg viewBox="0 0 24 24" style="position: fixed; inset: 0">
    <rect width="24" height="24" rx="${cornerRadius}" fill="${background}"/>
    <g transform="scale(${glyphScale})" transform-origin="12 12"
      fill="none" stroke="${foreground}" stroke-width="2.2" stroke-linecap="round">${GLYPH}</g>
  </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
  await page.setContent(buildSvg(style));
  await page.screenshot({ path: path.join(MOBILE_DIRECTORY, 'assets', fileName), omitBackground: true });
}
await browser.close();
