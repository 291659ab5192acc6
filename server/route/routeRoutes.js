import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';
import { readGraphFile, ROAD_GRAPH_URL } from '../../data/roads/graphFile.js';
import { parseInput } from '../parseInput.js';
import { createGraphRouter } from './graphRouter.js';
import { assertWithinDistanceLimit } from './routeErrors.js';
import { createValhallaRouter } from './valhallaRouter.js';

const requestSchema = z.object({ start: pointSchema, end: pointSchema });

/** Registers `POST /route`. With `valhallaUrl`, the bundled road graph is not loaded. */
export async function registerRouteRoutes(app, { valhallaUrl }) {
  const findRoute = valhallaUrl
    ? createValhallaRouter(valhallaUrl)
    : createGraphRouter(await readGraphFile(ROAD_GRAPH_URL));

  app.post('/route', async (request) => {
    const { start, end } = parseInput(requestSchema, request.body);
    const route = await findRoute(start, end);
    assertWithinDistanceLimit(route.distanceM);
    return route;
  });
}
