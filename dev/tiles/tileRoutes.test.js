import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import sharp from 'sharp';
import { mapColors } from '../../common/theme.js';
import { registerTileRoutes } from './tileRoutes.js';

const app = Fastify().register(registerTileRoutes);

async function getTileColors(tilePath) {
  const response = await app.inject(`/tiles/${tilePath}.png`);
  const pixels = await sharp(response.rawPayload).raw().toBuffer();
  const hexColors = pixels.toString('hex').toUpperCase().match(/.{6}/g);
  return [...new Set(hexColors)].map((hexColor) => `#${hexColor}`);
}

test('draws water, a city, highways and labels in Chicago', async () => {
  const colors = await getTileColors('10/262/380');

  const layerNames = ['water', 'urban', 'highway', 'label'];
  assert.deepEqual(
    layerNames.filter((name) => !colors.includes(mapColors[name])),
    [],
  );
});

test('draws only water in the Pacific', async () => {
  assert.deepEqual(await getTileColors('10/100/420'), [mapColors.water]);
});

for (const [tilePath, expectedStatus] of [
  ['18/67266/97431', 200],
  ['2/4/0', 404],
  ['19/0/0', 400],
  ['3/-1/0', 400],
  ['3/a/0', 400],
]) {
  test(`responds to ${tilePath} with ${expectedStatus}`, async () => {
    const response = await app.inject(`/tiles/${tilePath}.png`);

    assert.equal(response.statusCode, expectedStatus);
  });
}
