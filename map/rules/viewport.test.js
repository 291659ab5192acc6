import { CHICAGO } from '../../test/support/fixtures.js';
import { PHONE_FRAME_SIZE, PHONE_VIEWPORT } from '../../test/support/mapFixtures.js';
import { getRegionAround } from './region.js';
import {
  getCameraForRegion,
  getRegionForCamera,
  getViewport,
  limitRegionZoom,
} from './viewport.js';

test('subtracts the padding from the frame', () => {
  const viewport = getViewport(PHONE_FRAME_SIZE, { top: 100, bottom: 300, left: 10 });

  expect(viewport).toMatchObject({ width: 380, height: 360 });
});

test('reduces padding that exceeds the frame', () => {
  const viewport = getViewport(PHONE_FRAME_SIZE, { top: 250, bottom: 750 });

  expect(viewport).toMatchObject({ height: 96, padding: { top: 166, bottom: 498 } });
});

test('converts a camera to a region and back', () => {
  const region = getRegionForCamera({ lat: 61, lon: -150, zoom: 4.5 }, PHONE_VIEWPORT);

  expect(getCameraForRegion(region, PHONE_VIEWPORT)).toEqual({
    lat: expect.closeTo(61),
    lon: expect.closeTo(-150),
    zoom: expect.closeTo(4.5),
  });
});

test('widens a region that exceeds the zoom limit', () => {
  const region = limitRegionZoom(getRegionAround(CHICAGO, 1), PHONE_VIEWPORT, 9);

  expect(getCameraForRegion(region, PHONE_VIEWPORT).zoom).toBeCloseTo(9);
});
