// Usage: npm run assets:widget. Draws Android's widget picker preview and shortcut icons.
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { categoryColors, colors, radii, tones } from '../common/theme.js';
import { COVERAGE_BADGES } from '../memberships/rules/coverageBadges.js';
import { CATEGORIES } from '../museums/rules/categories.js';
import { LAUNCHER_SHORTCUTS } from './rules/launcherShortcuts.js';
import { getShortcutIconPath, ICON_FONT_PATH, PREVIEW_IMAGE_PATH } from './widgetPlugins.js';

const PIXEL_RATIO = 3;
const PREVIEW_WIDTH_DP = 320;
const PREVIEW_HEIGHT_DP = 160;
const MARGIN_DP = 14;
const ROW_HEIGHT_DP = 41;
const ADAPTIVE_ICON_SIZE_DP = 108;

// The names are generic, so that the picture states nothing about a real museum.
const PREVIEW_ROWS = [
  { name: 'Art museum', category: 'art', distance: '0.4 mi', status: 'Open until 5 PM' },
  { name: 'Science center', category: 'science', distance: '1.3 mi', status: 'Open until 4 PM' },
  { name: 'Botanical garden', category: 'garden', distance: '2.8 mi', status: 'Open until 6 PM' },
];

const require = createRequire(import.meta.url);
const glyphMap = require(path.resolve(ICON_FONT_PATH, '../../glyphmaps/Ionicons.json'));

function drawText(context, text, { x, y, size = 11, weight = 400, color, align = 'left' }) {
  context.font = `${size}px Inter${weight}`;
  context.fillStyle = color ?? colors.secondary;
  context.textAlign = align;
  context.fillText(text, x, y + 0.36 * size);
}

/** Draws the Ionicons glyph `name` centered on `x` and `y`. */
function drawGlyph(context, name, { x, y, size, color }) {
  const glyph = String.fromCodePoint(glyphMap[name]);
  context.font = `${size}px Ionicons`;
  context.fillStyle = color;
  context.textAlign = 'center';
  const { actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(glyph);
  context.fillText(glyph, x, y + (actualBoundingBoxAscent - actualBoundingBoxDescent) / 2);
}

function drawRoundedRect(context, color, ...bounds) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...bounds);
  context.fill();
}

function drawRow(context, { name, category, distance, status }, y) {
  const { foreground, background } = categoryColors[category];
  const { label, icon } = COVERAGE_BADGES.covered;
  const color = tones.positive.foreground;
  const rightEdge = { x: PREVIEW_WIDTH_DP - MARGIN_DP, align: 'right' };
  drawRoundedRect(context, background, MARGIN_DP, y - 15, 30, 30, radii.badge);
  drawGlyph(context, CATEGORIES[category].icon, { x: 29, y, size: 16, color: foreground });
  drawText(context, name, { x: 52, y: y - 8, size: 13, weight: 600, color: colors.text });
  drawText(context, distance, { ...rightEdge, y: y - 8 });
  drawGlyph(context, 'ellipse', { x: 56, y: y + 9, size: 8, color });
  drawText(context, status, { x: 63, y: y + 9, color: colors.body });
  drawGlyph(context, icon, { x: rightEdge.x - 54, y: y + 9, size: 11, color });
  drawText(context, label, { ...rightEdge, y: y + 9, weight: 600, color });
}

function drawPreview(context) {
  const bounds = [0, 0, PREVIEW_WIDTH_DP, PREVIEW_HEIGHT_DP];
  drawRoundedRect(context, colors.background, ...bounds, radii.sheet);
  drawGlyph(context, 'navigate', { x: 19, y: 19, size: 11, color: colors.link });
  drawText(context, 'Nearby museums', { x: 29, y: 19, weight: 600 });
  PREVIEW_ROWS.forEach((row, index) => drawRow(context, row, 49 + index * ROW_HEIGHT_DP));
}

function writeImage(filePath, widthDp, heightDp, drawImage) {
  const canvas = createCanvas(widthDp * PIXEL_RATIO, heightDp * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawImage(context);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, canvas.encodeSync('png'));
}

GlobalFonts.registerFromPath(ICON_FONT_PATH, 'Ionicons');
for (const weight of [400, 600]) {
  const fontPath = require.resolve(`@fontsource/inter/files/inter-latin-${weight}-normal.woff2`);
  GlobalFonts.registerFromPath(fontPath, `Inter${weight}`);
}

writeImage(PREVIEW_IMAGE_PATH, PREVIEW_WIDTH_DP, PREVIEW_HEIGHT_DP, drawPreview);
for (const { resourceName, icon } of LAUNCHER_SHORTCUTS) {
  const center = ADAPTIVE_ICON_SIZE_DP / 2;
  const iconPath = getShortcutIconPath(resourceName);
  writeImage(iconPath, ADAPTIVE_ICON_SIZE_DP, ADAPTIVE_ICON_SIZE_DP, (context) =>
    drawGlyph(context, icon, { x: center, y: center, size: 40, color: colors.text }),
  );
}
