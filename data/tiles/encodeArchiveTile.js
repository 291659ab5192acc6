import sharp from 'sharp';
import { mapColors } from '../../common/theme.js';

const CHANNEL_COUNT = 3;
const PNG_OPTIONS = { palette: true, colors: 16, dither: 0, compressionLevel: 9 };

const parseColor = (name) => Buffer.from(mapColors[name].slice(1), 'hex');
const blendColors = (first, second) => first.map((value, index) => (value + second[index]) / 2);

const PALETTE = [
  ...['land', 'urban', 'water', 'minorRoad', 'highway', 'label'].map(parseColor),
  blendColors(parseColor('highway'), parseColor('label')),
];

function findNearestPaletteColor(color) {
  const distances = PALETTE.map(([red, green, blue]) =>
    Math.hypot(red - color[0], green - color[1], blue - color[2]),
  );
  return PALETTE[distances.indexOf(Math.min(...distances))];
}

/**
 * Encodes a sharp image as a PNG in the theme's colors only. sharp accepts no fixed palette, and
 * the antialiasing shades of its adaptive one make a tile half as large again.
 */
export async function encodeArchiveTile(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const paletteColorsByRgb = new Map();
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) {
    const rgb = data.readUIntBE(offset, CHANNEL_COUNT);
    if (!paletteColorsByRgb.has(rgb)) {
      paletteColorsByRgb.set(rgb, findNearestPaletteColor(data.subarray(offset)));
    }
    data.set(paletteColorsByRgb.get(rgb), offset);
  }
  return sharp(data, { raw: info }).png(PNG_OPTIONS).toBuffer();
}
