import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseConfig } from './config.js';

test('defaults to loopback, with no trusted proxy and no signer', () => {
  const { host, port, trustedProxies, passSigning } = parseConfig({});

  assert.deepEqual([host, port, trustedProxies, passSigning], ['127.0.0.1', 8787, [], undefined]);
});

test('treats an empty variable as unset', () => {
  assert.deepEqual(parseConfig({ PORT: '', VALHALLA_URL: '', PASS_KEY_PATH: '' }), parseConfig({}));
});

test('splits TRUSTED_PROXIES at commas', () => {
  const config = parseConfig({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  assert.deepEqual(config.trustedProxies, ['10.0.0.0/8', '::1']);
});

for (const [name, value] of [
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['VALHALLA_URL', 'valhalla:8002'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'trace'],
  ['PASS_KEY_PATH', 'key.pem'],
]) {
  test(`rejects ${name}=${value} and names the variable`, () => {
    assert.throws(() => parseConfig({ [name]: value }), new RegExp(name));
  });
}
