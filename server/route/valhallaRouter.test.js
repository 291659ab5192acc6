import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { parsePath } from '../../test/support/roadFixtures.js';
import { registerRouteRoutes } from './routeRoutes.js';
import { createValhallaRouter } from './valhallaRouter.js';

const START = { lat: 40.2645, lon: -76.8837 };
const END = { lat: 40.285, lon: -76.85 };
const COORDINATES = parsePath('-76.8837 40.2645, -76.87 40.27, -76.85 40.285');
const ROUTE_BODY = {
  code: 'Ok',
  routes: [
    {
      geometry: { type: 'LineString', coordinates: COORDINATES },
      distance: 5743.2,
      duration: 489.7,
    },
  ],
};

async function startFakeValhalla(context, handleRequest) {
  const server = Fastify({ forceCloseConnections: true }).post('/route', handleRequest);
  context.after(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

test('POST /route responds with the route from valhallaUrl', async (context) => {
  const valhallaUrl = await startFakeValhalla(context, () => ROUTE_BODY);
  const app = Fastify().register(registerRouteRoutes, { valhallaUrl: `${valhallaUrl}/` });

  const response = await app.inject({
    method: 'POST',
    url: '/route',
    payload: { start: START, end: END },
  });

  assert.deepEqual(response.json(), { geometry: COORDINATES, distanceM: 5743, durationS: 490 });
});

test('requests a driving route as GeoJSON', async (context) => {
  const handleRequest = context.mock.fn(() => ROUTE_BODY);
  const findRoute = createValhallaRouter(await startFakeValhalla(context, handleRequest));

  await findRoute(START, END);

  assert.deepEqual(handleRequest.mock.calls[0].arguments[0].body, {
    locations: [START, END],
    costing: 'auto',
    format: 'osrm',
    shape_format: 'geojson',
    directions_type: 'none',
  });
});

for (const [upstreamStatus, body, statusCode, code] of [
  [400, { code: 'NoSegment' }, 422, 'NO_ROAD_NEARBY'],
  [400, { code: 'NoRoute' }, 422, 'NO_ROAD_CONNECTION'],
  [400, { code: 'DistanceExceeded' }, 422, 'ROUTE_TOO_LONG'],
  [400, { code: 'InvalidOptions' }, 502, 'ROUTING_UNAVAILABLE'],
  [503, 'Service Unavailable', 502, 'ROUTING_UNAVAILABLE'],
  [200, { routes: [] }, 502, 'ROUTING_UNAVAILABLE'],
]) {
  test(`converts ${upstreamStatus} ${JSON.stringify(body)} to ${code}`, async (context) => {
    const url = await startFakeValhalla(context, (_, reply) =>
      reply.code(upstreamStatus).send(body),
    );

    await assert.rejects(createValhallaRouter(url)(START, END), { statusCode, code });
  });
}

test('omits the upstream body, which can quote coordinates, from the error', async (context) => {
  const url = await startFakeValhalla(context, (request, reply) =>
    reply.code(500).send(request.body),
  );

  await assert.rejects(createValhallaRouter(url)(START, END), {
    message: 'Valhalla responded with status 500.',
  });
});

test('converts a timeout to 504', async (context) => {
  const url = await startFakeValhalla(context, (_, reply) => reply);

  await assert.rejects(createValhallaRouter(url, 20)(START, END), {
    statusCode: 504,
    code: 'ROUTING_UNAVAILABLE',
  });
});

test('converts a connection reset to 502', async (context) => {
  const url = await startFakeValhalla(context, (request) => {
    request.socket.destroy();
  });

  await assert.rejects(createValhallaRouter(url)(START, END), {
    statusCode: 502,
    code: 'ROUTING_UNAVAILABLE',
  });
});

test('rejects endpoints more than 3000 km apart', async (context) => {
  const url = await startFakeValhalla(context, () => ROUTE_BODY);

  await assert.rejects(createValhallaRouter(url)(START, { lat: 47.6, lon: -122.3 }), {
    code: 'ROUTE_TOO_LONG',
  });
});
