import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { BACKEND_ENTRY_PATH, startBackendProcess } from '../test/support/backendProcess.js';
import { CHICAGO, MILWAUKEE } from '../test/support/fixtures.js';
import { createPassRequest } from '../test/support/passRequest.js';

const JSON_HEADERS = { 'content-type': 'application/json' };

test('exits with code 1 and names DATASET_PATH when the dataset is invalid', () => {
  const env = { PORT: '0', DATASET_PATH: path.join(import.meta.dirname, '../package.json') };

  const { status, stderr } = spawnSync(process.execPath, [BACKEND_ENTRY_PATH], { env });

  assert.equal(status, 1);
  assert.match(String(stderr), /Invalid DATASET_PATH.*schemaVersion/s);
});

test('with the default configuration', async (context) => {
  const { childProcess, url, exitPromise } = await startBackendProcess();
  context.after(() => childProcess.kill('SIGKILL'));

  await context.test('POST /pass answers 503', async () => {
    const body = JSON.stringify(createPassRequest());

    const response = await fetch(`${url}/pass`, { method: 'POST', headers: JSON_HEADERS, body });

    assert.equal(response.status, 503);
    assert.equal((await response.json()).code, 'PASS_SIGNING_UNAVAILABLE');
  });

  await context.test('SIGTERM completes a request in flight and exits with code 0', async () => {
    const headers = { ...JSON_HEADERS, expect: '100-continue' };
    const request = http.request(`${url}/route`, { method: 'POST', headers });
    await once(request, 'continue');

    childProcess.kill('SIGTERM');
    await once(childProcess.stdout, 'data');
    request.end(JSON.stringify({ start: CHICAGO, end: MILWAUKEE }));
    const [response] = await once(request, 'response');

    assert.ok((await json(response)).distanceM > 0);
    assert.deepEqual(await exitPromise, [0, null]);
  });
});
