// Usage: npm run assets:icons. Renders the app icons and the Wallet pass artwork from the logo.
import path from 'node:path';
import sharp from 'sharp';

import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '../common/logoPath.js';
import { colors, membershipCardColors } from '../common/theme.js';

const APP_ICON_SIZE_PX = 1024;
const PASS_ICON_SIZE_PT = 38;
const PASS_LOGO_SIZE_PT = 40;
// Keeps the corners of the logo inside Android's safe zone, a circle of 66/108 of the layer.
const ADAPTIVE_LOGO_SCALE = 0.46;
// The logo's centroid is below the center of its view box, so it is shifted up to look centered.
const LOGO_CENTER_Y = 54;
const PIXEL_RATIO_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };

const IMAGES = [
  { fileName: 'icon.png', sizePx: APP_ICON_SIZE_PX, logoScale: 0.64, isOpaque: true },
  { fileName: 'adaptive-icon.png', sizePx: APP_ICON_SIZE_PX, logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'adaptive-background.png', sizePx: APP_ICON_SIZE_PX, logoScale: 0, isOpaque: true },
  { fileName: 'monochrome-icon.png', sizePx: APP_ICON_SIZE_PX, logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'splash-icon.png', sizePx: APP_ICON_SIZE_PX, logoScale: 0.72 },
  ...Object.entries(PIXEL_RATIO_BY_SUFFIX).flatMap(([suffix, pixelRatio]) => [
    {
      fileName: `pass/icon${suffix}.png`,
      sizePx: PASS_ICON_SIZE_PT * pixelRatio,
      logoScale: 0.68,
      isOpaque: true,
    },
    { fileName: `pass/logo${suffix}.png`, sizePx: PASS_LOGO_SIZE_PT * pixelRatio, logoScale: 0.8 },
  ]),
];

function createSvg({ sizePx, logoScale, isOpaque }) {
  const [startColor, endColor] = membershipCardColors.gradients[0];
  const center = LOGO_VIEW_BOX_SIZE / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
        viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${startColor}" />
        <stop offset="1" stop-color="${endColor}" />
      </linearGradient>
      <rect width="100%" height="100%" fill="${isOpaque ? 'url(#background)' : 'none'}" />
      <path d="${LOGO_PATH}" fill="${colors.text}" transform="translate(${center} ${center})
        scale(${logoScale}) translate(${-center} ${-LOGO_CENTER_Y})" />
    </svg>`;
}

for (const image of IMAGES) {
  const pipeline = sharp(Buffer.from(createSvg(image)));
  // The App Store rejects an icon that has an alpha channel.
  if (image.isOpaque) pipeline.removeAlpha();
  await pipeline
    .png({ compressionLevel: 9 })
    .toFile(path.join(import.meta.dirname, image.fileName));
}
console.log(`Wrote ${IMAGES.length} images to ${import.meta.dirname}`);
