import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import GeoJSONVT from 'geojson-vt';
import sharp from 'sharp';
import { mapColors } from '../../common/theme.js';
import { TILE_SIZE_PT, TILE_SIZE_PX } from '../../map/rules/projection.js';
import { MAX_ONLINE_ZOOM } from '../../map/rules/zoomLimits.js';
import { createLabelLayout } from './labelLayout.js';

const VECTOR_EXTENT = 4096;
const POINTS_PER_VECTOR_UNIT = TILE_SIZE_PT / VECTOR_EXTENT;
const FONT_SUBSETS = ['latin', 'latin-ext'];
const FONT_FAMILIES = FONT_SUBSETS.map((subset) => `inter-${subset}`);
const LABEL_HALO_WIDTH_PT = 3;
const REFERENCE_ZOOM = 10;
const LINE_GROWTH_PER_ZOOM = 1.18;

// In drawing order. `lineWidth` is in points at REFERENCE_ZOOM; a layer without one is filled.
const LAYER_STYLES = {
  urban: { color: mapColors.urban },
  river: { color: mapColors.water, lineWidth: 2.6 },
  water: { color: mapColors.water },
  minorRoad: { color: mapColors.minorRoad, lineWidth: 1 },
  primaryRoad: { color: mapColors.minorRoad, lineWidth: 1.8 },
  highway: { color: mapColors.highway, lineWidth: 2 },
  stateBorder: { color: mapColors.border, lineWidth: 1.6, dashPattern: [2, 3] },
  countryBorder: { color: mapColors.border, lineWidth: 2.4 },
};

function registerFonts() {
  const { resolve } = createRequire(import.meta.url);
  for (const family of FONT_FAMILIES) {
    const fontPath = resolve(`@fontsource/inter/files/${family}-500-normal.woff2`);
    GlobalFonts.registerFromPath(fontPath, family);
  }
}

function createShapeIndex(shapes) {
  const features = shapes.map(({ paths, ...properties }) => ({
    type: 'Feature',
    properties,
    geometry: {
      type: LAYER_STYLES[properties.layer].lineWidth ? 'MultiLineString' : 'Polygon',
      coordinates: paths,
    },
  }));
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: VECTOR_EXTENT, buffer: 128, tolerance: 5, maxZoom: MAX_ONLINE_ZOOM, indexMaxZoom: 0 },
  );
}

function tracePaths(context, paths) {
  context.beginPath();
  for (const path of paths) {
    context.moveTo(path[0][0] * POINTS_PER_VECTOR_UNIT, path[0][1] * POINTS_PER_VECTOR_UNIT);
    for (const [x, y] of path.slice(1)) {
      context.lineTo(x * POINTS_PER_VECTOR_UNIT, y * POINTS_PER_VECTOR_UNIT);
    }
  }
}

function drawLayer(context, features, { color, lineWidth = 0, dashPattern = [] }, zoom) {
  const scaledWidth = lineWidth * LINE_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
  context.fillStyle = color;
  context.strokeStyle = color;
  context.lineWidth = scaledWidth;
  context.setLineDash(dashPattern.map((length) => length * scaledWidth));
  for (const { geometry } of features) {
    tracePaths(context, geometry);
    if (lineWidth) context.stroke();
    else context.fill('evenodd');
  }
}

function drawLabels(context, labels) {
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = mapColors.label;
  context.strokeStyle = mapColors.land;
  context.lineWidth = LABEL_HALO_WIDTH_PT;
  context.setLineDash([]);
  for (const { text, x, y, fontSize } of labels) {
    context.font = `${fontSize}px ${FONT_FAMILIES.join(', ')}`;
    context.strokeText(text, x, y);
    context.fillText(text, x, y);
  }
}

function createTileContext() {
  const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  context.scale(TILE_SIZE_PX / TILE_SIZE_PT, TILE_SIZE_PX / TILE_SIZE_PT);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = mapColors.land;
  context.fillRect(0, 0, TILE_SIZE_PT, TILE_SIZE_PT);
  return context;
}

/** Returns `renderTile({ z, x, y })`, which draws a tile of `source` as an unencoded sharp image. */
export function createTileRenderer({ shapes, towns }) {
  registerFonts();
  const shapeIndex = createShapeIndex(shapes);
  const labelLayoutsByZoom = [];

  return function renderTile({ z, x, y }) {
    const context = createTileContext();
    const features = shapeIndex.getTile(z, x, y)?.features ?? [];
    for (const [layer, style] of Object.entries(LAYER_STYLES)) {
      const layerFeatures = features.filter(
        ({ tags }) => tags.layer === layer && tags.minZoom <= z,
      );
      drawLayer(context, layerFeatures, style, z);
    }
    labelLayoutsByZoom[z] ??= createLabelLayout(towns, z);
    drawLabels(context, labelLayoutsByZoom[z]({ x, y }));

    const { data, width, height } = context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
    return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
  };
}
