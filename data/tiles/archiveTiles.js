import { projectPoint, TILE_SIZE_PT } from '../../map/rules/projection.js';
import { MAX_ARCHIVE_ZOOM } from '../../map/rules/zoomLimits.js';

export const NORTH_AMERICA_BOUNDS = [-168, 7, -52, 68];
const WORLD_BOUNDS = [-180, -85, 179.9, 85];
const MAX_WORLD_ZOOM = 3;
// For a missing tile, Android scales an ancestor at most three levels below the map's zoom.
const MAX_CONTINENT_ZOOM = 7;
const MIN_POPULATION_BY_ZOOM = { 8: 25_000, 9: 150_000 };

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

function listTilesAtZoom(towns, zoom) {
  if (zoom <= MAX_WORLD_ZOOM) return listTilesInBounds(WORLD_BOUNDS, zoom);
  const continentTiles = listTilesInBounds(NORTH_AMERICA_BOUNDS, zoom);
  if (zoom <= MAX_CONTINENT_ZOOM) return continentTiles;

  const populationByPath = new Map();
  for (const town of towns) {
    const path = getTilePath(getTileAt(town, zoom));
    populationByPath.set(path, (populationByPath.get(path) ?? 0) + town.population);
  }
  return continentTiles.filter(
    (tile) => populationByPath.get(getTilePath(tile)) >= MIN_POPULATION_BY_ZOOM[zoom],
  );
}

/** Lists the archive's tiles: the world, then North America, then its populated areas. */
export function listArchiveTiles(towns) {
  return Array.from({ length: MAX_ARCHIVE_ZOOM + 1 }, (_, zoom) =>
    listTilesAtZoom(towns, zoom),
  ).flat();
}
