import Flatbush from 'flatbush';
import { projectPoint, TILE_SIZE_PT } from '../../map/rules/projection.js';

const MIN_POPULATION_BY_ZOOM = [
  Infinity,
  Infinity,
  5_000_000,
  1_200_000,
  450_000,
  180_000,
  70_000,
  20_000,
  8_000,
  3_000,
];
const MAJOR_TOWN_POPULATION = 500_000;
const MAJOR_FONT_SIZE_PT = 12.5;
const MINOR_FONT_SIZE_PT = 11;
const AVERAGE_GLYPH_WIDTH_EM = 0.6;
const LABEL_MARGIN_PT = 20;

function createLabel(town, zoom) {
  const { x, y } = projectPoint(town, zoom);
  const fontSize =
    town.population >= MAJOR_TOWN_POPULATION ? MAJOR_FONT_SIZE_PT : MINOR_FONT_SIZE_PT;
  const halfWidth = (town.name.length * fontSize * AVERAGE_GLYPH_WIDTH_EM) / 2 + LABEL_MARGIN_PT;
  const halfHeight = fontSize / 2 + LABEL_MARGIN_PT;
  const box = [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
  return { text: town.name, x, y, fontSize, box };
}

/**
 * Resolves label collisions for a whole zoom level, so that adjacent tiles agree on a label that
 * crosses their edge. Earlier towns take priority. Returns a function that lists the labels
 * touching a tile, positioned in points from that tile's corner.
 */
export function createLabelLayout(towns, zoom) {
  const labels = towns
    .filter((town) => town.population >= (MIN_POPULATION_BY_ZOOM[zoom] ?? 0))
    .map((town) => createLabel(town, zoom));
  if (labels.length === 0) return () => [];

  const boxIndex = new Flatbush(labels.length);
  for (const { box } of labels) boxIndex.add(...box);
  boxIndex.finish();

  const acceptedIndexes = new Set();
  const findAcceptedIndexes = (box) =>
    boxIndex.search(...box, (index) => acceptedIndexes.has(index));
  labels.forEach(({ x, y, box }, index) => {
    // A suburb must not replace a city whose own label lost a collision.
    const isSuburb = boxIndex.search(x, y, x, y).some((otherIndex) => otherIndex < index);
    if (!isSuburb && findAcceptedIndexes(box).length === 0) acceptedIndexes.add(index);
  });

  return function listTileLabels(tile) {
    const left = tile.x * TILE_SIZE_PT;
    const top = tile.y * TILE_SIZE_PT;
    const tileBox = [left, top, left + TILE_SIZE_PT, top + TILE_SIZE_PT];
    return findAcceptedIndexes(tileBox).map((index) => {
      const { text, x, y, fontSize } = labels[index];
      return { text, x: x - left, y: y - top, fontSize };
    });
  };
}
