import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { createDevelopmentCredentials } from '../dev/passCredentials.js';
import { CHICAGO, MILWAUKEE } from '../test/support/fixtures.js';
import { createPassMuseum, createPassRequest } from '../test/support/passRequest.js';
import { requestArbitraries } from '../test/support/requestArbitraries.js';
import { parseConfig } from './config.js';
import { createServer } from './createServer.js';
import { createPassSigner } from './pass/passSigner.js';

const RATE_LIMIT_PER_MINUTE = 10;
const PROXY_ADDRESS = '192.0.2.1';

const logLines = [];
const config = parseConfig({
  RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT_PER_MINUTE),
  TRUSTED_PROXIES: PROXY_ADDRESS,
});
const passSigner = createPassSigner(createDevelopmentCredentials());
const app = createServer(config, {
  passSigner,
  logStream: { write: (line) => logLines.push(line) },
});
app.get('/failure', (request) => {
  throw Object.assign(new Error(`Cannot parse\n${request.query.q}`), { input: request.query.q });
});
app.get('/unresolved', { handlerTimeout: 1 }, () => new Promise(() => {}));
await app.ready();

let clientCount = 0;

// Each request comes from a new address, so that only the rate limit tests reach the limit.
function sendRequest(options) {
  clientCount += 1;
  return app.inject({ remoteAddress: `2001:db8:${clientCount.toString(16)}::1`, ...options });
}

const sendGet = (url, headers) => sendRequest({ url, headers });
const sendPost = (url, body, headers) => sendRequest({ method: 'POST', url, body, headers });
const getStatusAndCode = (response) => [response.statusCode, response.json().code];

test('GET /health reports ok, without CORS headers', async () => {
  const response = await sendGet('/health', { origin: 'https://example.com' });

  assert.deepEqual(response.json(), { status: 'ok' });
  assert.equal(response.headers['access-control-allow-origin'], undefined);
});

describe('GET /geocode', () => {
  test('returns the label, point and kind', async () => {
    const response = await sendGet('/geocode?q=60601');

    assert.deepEqual(response.json(), [
      {
        label: 'Chicago, IL 60601',
        lat: 41.8858,
        lon: -87.6181,
        kind: 'postalCode',
        isUnambiguous: true,
      },
    ]);
  });

  test('accepts a query of 200 characters', async () => {
    assert.deepEqual((await sendGet(`/geocode?q=${'x'.repeat(200)}`)).json(), []);
  });

  for (const [description, queryString] of Object.entries({
    missing: '',
    blank: 'q=%20',
    repeated: 'q=a&q=b',
    '201-character': `q=${'x'.repeat(201)}`,
  })) {
    test(`rejects a ${description} query`, async () => {
      const response = await sendGet(`/geocode?${queryString}`);

      assert.deepEqual(getStatusAndCode(response), [400, 'INVALID_REQUEST']);
    });
  }
});

describe('GET /museums', () => {
  const dataset = JSON.parse(readFileSync(config.datasetPath, 'utf8'));

  test('compresses the dataset for a client that accepts gzip', async () => {
    const response = await sendGet('/museums', { 'accept-encoding': 'br, gzip;q=0.8' });

    assert.equal(response.headers['content-encoding'], 'gzip');
    assert.deepEqual(JSON.parse(gunzipSync(response.rawPayload)), dataset);
  });

  for (const headers of [{}, { 'accept-encoding': 'gzip;q=0' }]) {
    test(`sends plain JSON for the headers ${JSON.stringify(headers)}`, async () => {
      assert.deepEqual((await sendGet('/museums', headers)).json(), dataset);
    });
  }

  test('answers 304 only for the current ETag', async () => {
    const { etag } = (await sendGet('/museums')).headers;

    assert.equal((await sendGet('/museums', { 'if-none-match': etag })).statusCode, 304);
    assert.equal((await sendGet('/museums', { 'if-none-match': '"stale"' })).statusCode, 200);
  });
});

describe('POST /pass', () => {
  test('returns a pass that must not be cached', async () => {
    const { headers } = await sendPost('/pass', createPassRequest());

    assert.equal(headers['content-type'], 'application/vnd.apple.pkpass');
    assert.equal(headers['cache-control'], 'no-store');
  });

  test('rejects a sixth museum and names the field', async () => {
    const museums = Array(6).fill(createPassMuseum());

    const response = await sendPost('/pass', createPassRequest({ museums }));

    assert.deepEqual(response.json(), {
      code: 'INVALID_REQUEST',
      message: 'museums: A pass holds up to 5 museums.',
    });
  });

  test('answers 503 once the certificate has expired', async (context) => {
    context.mock.timers.enable({ apis: ['Date'], now: passSigner.expiresAt });

    const response = await sendPost('/pass', createPassRequest());

    assert.deepEqual(getStatusAndCode(response), [503, 'PASS_SIGNING_UNAVAILABLE']);
  });
});

describe('errors', () => {
  for (const [statusCode, code, sendFailingRequest] of [
    [400, 'INVALID_REQUEST', () => sendPost('/route', '{', { 'content-type': 'application/json' })],
    [404, 'NOT_FOUND', () => sendGet('/unknown')],
    [
      413,
      'BODY_TOO_LARGE',
      () => sendPost('/pass', createPassRequest({ nameOnCard: 'x'.repeat(17_000) })),
    ],
    [
      415,
      'UNSUPPORTED_MEDIA_TYPE',
      () => sendPost('/pass', '{}', { 'content-type': 'text/plain' }),
    ],
    [500, 'INTERNAL_ERROR', () => sendGet('/failure')],
    [503, 'HANDLER_TIMEOUT', () => sendGet('/unresolved')],
  ]) {
    test(`sends ${statusCode} with the code ${code}`, async () => {
      assert.deepEqual(getStatusAndCode(await sendFailingRequest()), [statusCode, code]);
    });
  }
});

describe('rate limit', () => {
  function sendForwardedRequest(remoteAddress, forwardedFor, url = '/geocode?q=Reno') {
    return sendRequest({ url, remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });
  }

  async function exhaustRateLimit(remoteAddress, forwardedFor) {
    for (let index = 0; index < RATE_LIMIT_PER_MINUTE; index += 1) {
      assert.equal((await sendForwardedRequest(remoteAddress, forwardedFor)).statusCode, 200);
    }
  }

  test('answers 429 with Retry-After past the limit', async () => {
    await exhaustRateLimit(PROXY_ADDRESS, '198.51.100.1');

    const response = await sendForwardedRequest(PROXY_ADDRESS, '198.51.100.1');

    assert.deepEqual(getStatusAndCode(response), [429, 'RATE_LIMITED']);
    assert.match(response.headers['retry-after'], /^\d+$/);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    await exhaustRateLimit(PROXY_ADDRESS, '198.51.100.2');

    assert.equal((await sendForwardedRequest(PROXY_ADDRESS, '198.51.100.3')).statusCode, 200);
  });

  test('ignores X-Forwarded-For from an untrusted address', async () => {
    await exhaustRateLimit('203.0.113.1', '198.51.100.4');

    assert.equal((await sendForwardedRequest('203.0.113.1', '198.51.100.5')).statusCode, 429);
  });

  test('exempts /health', async () => {
    await exhaustRateLimit(PROXY_ADDRESS, '198.51.100.6');

    assert.equal(
      (await sendForwardedRequest(PROXY_ADDRESS, '198.51.100.6', '/health')).statusCode,
      200,
    );
  });

  test('gives /pass a tenth of the limit', async () => {
    const options = {
      method: 'POST',
      url: '/pass',
      body: createPassRequest(),
      remoteAddress: '203.0.113.2',
    };

    assert.equal((await sendRequest(options)).statusCode, 200);
    assert.equal((await sendRequest(options)).statusCode, 429);
  });
});

describe('log', () => {
  test('holds the method, route, status and duration', async () => {
    await sendGet('/geocode?q=Reno');

    const { time, reqId, durationMs, ...entry } = JSON.parse(logLines.at(-1));
    assert.equal(typeof durationMs, 'number');
    assert.deepEqual(entry, {
      level: 30,
      method: 'GET',
      route: '/geocode',
      status: 200,
      msg: 'request completed',
    });
  });

  test('holds no query, coordinate, card field or client address', async () => {
    for (const prefix of ['/geocode?q=', '/failure?q=', '/unresolved?q=', '/unknown/', '/%zz']) {
      await sendGet(`${prefix}Kalamazoo`);
    }
    await sendPost('/route', { start: CHICAGO, end: MILWAUKEE });
    await sendPost('/route', { start: CHICAGO, end: { lat: 0, lon: 0 } });
    await sendPost('/pass', createPassRequest());
    await sendPost('/pass', createPassRequest({ programs: ['Kalamazoo'] }));
    await sendPost('/pass', '{"nameOnCard": Alvarez', { 'content-type': 'application/json' });

    assert.doesNotMatch(
      logLines.join(''),
      /Kalamazoo|\d\.\d{3}|Lakeside|0048-2291|Alvarez|2027-12-31|NARM|Dayton|2001:db8/,
    );
  });
});

describe('malformed requests', () => {
  for (const [description, requestArbitrary] of Object.entries(requestArbitraries)) {
    test(`never answers 5xx to random ${description}`, async () => {
      const property = fc.asyncProperty(requestArbitrary, async (options) => {
        const response = await sendRequest(options);
        assert.ok(response.statusCode < 500, response.body);
      });

      await fc.assert(property, { seed: 9, numRuns: 300 });
    });
  }
});
