import { projectPoint, TILE_SIZE_PT } from '../../map/rules/projection.js';
import { getRegionBounds } from '../../map/rules/region.js';
import { getRegionForCamera } from '../../map/rules/viewport.js';
import { MAX_ARCHIVE_ZOOM } from '../../map/rules/zoomLimits.js';

export const NORTH_AMERICA_BOUNDS = [-168, 7, -52, 68];
const DETAIL_BOUNDS = [-161, 17.5, -52, 66];
const WORLD_BOUNDS = [-180, -85, 179.9, 85];
const MAX_WORLD_ZOOM = 3;
// For a missing tile, Android scales an ancestor at most three levels below the map's zoom.
const MAX_CONTINENT_ZOOM = 6;
const MIN_POPULATION_BY_ZOOM = { 7: 0, 8: 30_000 };
const TOWN_MARGIN_SIZE_PT = { width: 96, height: 32 };

function getTileAt(point, zoom) {
  const { x, y } = projectPoint(point, zoom);
  return { z: zoom, x: Math.floor(x / TILE_SIZE_PT), y: Math.floor(y / TILE_SIZE_PT) };
}

/** Returns the path at which react-native-maps looks for a cached tile. */
export function getTilePath({ z, x, y }) {
  return `${z}/${x}/${y}`;
}

function listTilesInBounds([west, south, east, north], zoom) {
  const firstTile = getTileAt({ lat: north, lon: west }, zoom);
  const lastTile = getTileAt({ lat: south, lon: east }, zoom);
  const tiles = [];
  for (let x = firstTile.x; x <= lastTile.x; x += 1) {
    for (let y = firstTile.y; y <= lastTile.y; y += 1) tiles.push({ z: zoom, x, y });
  }
  return tiles;
}

// The margin adds the adjacent tile when a town's label crosses into it.
function listTilesAroundTown(town, zoom) {
  const region = getRegionForCamera({ ...town, zoom }, TOWN_MARGIN_SIZE_PT);
  return listTilesInBounds(getRegionBounds(region), zoom);
}

function listTilesAtZoom(towns, zoom) {
  if (zoom <= MAX_WORLD_ZOOM) return listTilesInBounds(WORLD_BOUNDS, zoom);
  if (zoom <= MAX_CONTINENT_ZOOM) return listTilesInBounds(NORTH_AMERICA_BOUNDS, zoom);

  const populatedPaths = new Set(
    towns
      .filter(({ population }) => population >= MIN_POPULATION_BY_ZOOM[zoom])
      .flatMap((town) => listTilesAroundTown(town, zoom))
      .map(getTilePath),
  );
  return listTilesInBounds(DETAIL_BOUNDS, zoom).filter((tile) =>
    populatedPaths.has(getTilePath(tile)),
  );
}

/** Lists the archive's tiles: the world, then North America, then its populated areas. */
export function listArchiveTiles(towns) {
  return Array.from({ length: MAX_ARCHIVE_ZOOM + 1 }, (_, zoom) =>
    listTilesAtZoom(towns, zoom),
  ).flat();
}
