// Renders the app icons and the splash image from constants/logo.ts:
//   npx tsx scripts/generate-icons.ts
import sharp, { type Sharp } from 'sharp';

import { logoGeometry } from '@/constants/logo';
import { brandColors } from '@/constants/theme';

const IMAGE_SIZE_PX = 1024;
// Android masks an adaptive icon to its central 66 of 108 dp.
const ADAPTIVE_ICON_SCALE = 0.68;

function renderMark(scale: number): Sharp {
  const { ringRadius, ringWidth, elapsedArcPath, sprucePath } = logoGeometry;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="0 0 100 100">
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke-width="${ringWidth}">
      <circle cx="50" cy="50" r="${ringRadius}" stroke="${brandColors.ring}" />
      <path d="${elapsedArcPath}" stroke="${brandColors.foreground}" stroke-linecap="round" />
      <path d="${sprucePath}" fill="${brandColors.foreground}" />
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

// The App Store refuses an icon with an alpha channel.
void renderMark(1).flatten({ background: brandColors.background }).toFile('assets/icon.png');
void renderMark(ADAPTIVE_ICON_SCALE).toFile('assets/adaptive-icon.png');
void renderMark(1).toFile('assets/splash.png');
