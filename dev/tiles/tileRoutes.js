import { LRUCache } from 'lru-cache';
import { getTilePath } from '../../data/tiles/archiveTiles.js';
import { createTileRenderer } from '../../data/tiles/tileRenderer.js';
import { readTileSource } from '../../data/tiles/tileSource.js';
import { MAX_ONLINE_ZOOM } from '../../map/rules/zoomLimits.js';

const MAX_CACHED_TILE_COUNT = 2000;
const BROWSER_CACHE_DURATION_S = 86_400;
const TILE_PARAMS_SCHEMA = {
  type: 'object',
  properties: {
    z: { type: 'integer', minimum: 0, maximum: MAX_ONLINE_ZOOM },
    x: { type: 'integer', minimum: 0 },
    y: { type: 'integer', minimum: 0 },
  },
};
// One pan requests dozens of tiles, which would exhaust the API's rate limit and flood its log.
const ROUTE_OPTIONS = {
  schema: { params: TILE_PARAMS_SCHEMA },
  config: { rateLimit: false },
  logLevel: 'warn',
};

/** Fastify plugin that draws the browser preview's tiles on demand. */
export async function registerTileRoutes(app) {
  let rendererPromise;
  const tileCache = new LRUCache({
    max: MAX_CACHED_TILE_COUNT,
    async fetchMethod(_path, _staleImage, { context: tile }) {
      rendererPromise ??= readTileSource().then(createTileRenderer);
      const renderTile = await rendererPromise;
      return renderTile(tile).png().toBuffer();
    },
  });

  app.get('/tiles/:z/:x/:y.png', ROUTE_OPTIONS, async ({ params: tile }, reply) => {
    if (Math.max(tile.x, tile.y) >= 2 ** tile.z) return reply.callNotFound();

    const image = await tileCache.fetch(getTilePath(tile), { context: tile });
    return reply
      .type('image/png')
      .header('cache-control', `public, max-age=${BROWSER_CACHE_DURATION_S}`)
      .send(image);
  });
}
