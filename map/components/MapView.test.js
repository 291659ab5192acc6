import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ServicesContext } from '../../common/hooks/useServices.js';
import { useConnectionStore } from '../../common/stores/connectionStore.js';
import { FakeMapView } from '../../test/support/FakeMapView.js';
import { CHICAGO, DENVER, MILWAUKEE, moveNorth } from '../../test/support/fixtures.js';
import { createMarker, createMarkers, PHONE_FRAME_SIZE } from '../../test/support/mapFixtures.js';
import { getRegionAround } from '../rules/region.js';
import { MapView } from './MapView.js';

const SERVICES = { BaseMapView: FakeMapView };
const STATE_REGION = getRegionAround(CHICAGO, 300);

// Icons update once their font has loaded, so every step is awaited.
async function renderMap(props) {
  const ref = createRef();
  render(
    <ServicesContext value={SERVICES}>
      <MapView ref={ref} initialRegion={STATE_REGION} {...props} />
    </ServicesContext>,
  );
  await act(async () => {});
  return ref;
}

const dispatchEvent = (...eventArguments) => act(async () => fireEvent(...eventArguments));
const pressPin = (name) => dispatchEvent(screen.getByRole('button', { name }), 'press');
const setLayout = (layout) =>
  dispatchEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout } });
const getRegion = () => screen.getByTestId('base-map').props.region;

beforeEach(() => useConnectionStore.setState({ isOnline: true }));

test('reports the id of a pressed pin', async () => {
  const onMarkerPress = jest.fn();
  await renderMap({ markers: [createMarker({ coverageStatus: 'excluded' })], onMarkerPress });

  await pressPin('Museum a, Excluded, map pin');

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

test('shows the label of a numbered marker', async () => {
  await renderMap({ markers: [createMarker({ label: '3' })] });

  expect(screen.getByRole('button', { name: /^3\. Museum a/ })).toHaveTextContent('3');
});

test('counts covered and conditional museums of a cluster separately', async () => {
  const markers = ['covered', 'conditional', 'expired'].map((coverageStatus) =>
    createMarker({ id: coverageStatus, coverageStatus }),
  );
  await renderMap({ markers });

  expect(screen.getByLabelText('Group of 3 museums, 1 covered, 1 to confirm')).toBeOnTheScreen();
});

test('zooms in on a pressed cluster until it separates', async () => {
  await renderMap({
    markers: [createMarker(), createMarker({ id: 'b', ...moveNorth(CHICAGO, 0.1) })],
  });

  await pressPin(/Group of 2/);

  expect(screen.getAllByTestId('pin-marker')).toHaveLength(2);
});

test('spiderfies museums at identical coordinates', async () => {
  await renderMap({ markers: createMarkers({ count: 3, spanDegrees: 0 }) });

  await pressPin(/Group of 3/);

  expect(screen.getAllByTestId('pin-spiderfiedMarker')).toHaveLength(3);
});

test('paginates a spiderfied cluster of more than 36 museums', async () => {
  await renderMap({ markers: createMarkers({ count: 40, spanDegrees: 0 }) });

  await pressPin(/Group of 40/);
  await pressPin(/Group of 40/);

  expect(screen.getAllByTestId('pin-spiderfiedMarker')).toHaveLength(4);
});

test('collapses a spiderfied cluster when the map is pressed', async () => {
  await renderMap({ markers: createMarkers({ count: 3, spanDegrees: 0 }) });
  await pressPin(/Group of 3/);

  await dispatchEvent(screen.getByTestId('base-map'), 'press');

  expect(screen.queryByTestId('pin-spiderfiedMarker')).toBeNull();
});

test('takes the selected marker out of its cluster', async () => {
  await renderMap({
    markers: createMarkers({ count: 3, spanDegrees: 0 }),
    selectedMarkerId: 'm-1',
  });

  expect(screen.getByRole('button', { name: /Museum m-1/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Group of 2 museums, 2 covered' })).toBeOnTheScreen();
});

test('shows the pins of the region that a gesture reaches', async () => {
  const onRegionChange = jest.fn();
  const region = getRegionAround(DENVER, 20);
  await renderMap({
    markers: [createMarker(), createMarker({ id: 'b', ...DENVER })],
    onRegionChange,
  });

  await dispatchEvent(screen.getByTestId('base-map'), 'regionChange', region, { isGesture: true });

  expect(screen.getByRole('button')).toHaveAccessibleName('Museum b, Covered, map pin');
  expect(onRegionChange).toHaveBeenLastCalledWith(region, { isGesture: true });
});

test('applies fitToPoints that is called before layout', async () => {
  const mapRef = await renderMap();

  await act(async () => mapRef.current.fitToPoints([DENVER]));
  await setLayout(PHONE_FRAME_SIZE);

  expect(getRegion().lon).toBeCloseTo(-104.99);
});

test('keeps the region of a gesture when the layout changes', async () => {
  await renderMap();
  const region = getRegionAround(DENVER, 20);
  await dispatchEvent(screen.getByTestId('base-map'), 'regionChange', region, { isGesture: true });

  await setLayout(PHONE_FRAME_SIZE);

  expect(getRegion().lon).toBeCloseTo(-104.99);
});

test('limits a requested region to zoom 9 when offline', async () => {
  useConnectionStore.setState({ isOnline: false });
  const mapRef = await renderMap();
  await setLayout({ width: 256, height: 512 });

  await act(async () => mapRef.current.moveToRegion(getRegionAround(CHICAGO, 1)));

  expect(getRegion().lonDelta).toBeCloseTo(360 / 2 ** 9);
});

test('zooms out when the connection drops at street level', async () => {
  await renderMap();
  await setLayout({ width: 256, height: 512 });
  const region = getRegionAround(DENVER, 1);
  await dispatchEvent(screen.getByTestId('base-map'), 'regionChange', region, { isGesture: true });

  await act(async () => useConnectionStore.setState({ isOnline: false }));

  expect(getRegion().lonDelta).toBeCloseTo(360 / 2 ** 9);
});

test('marks both ends of a route and the user location', async () => {
  const route = [CHICAGO, MILWAUKEE].map(({ lat, lon }) => [lon, lat]);
  await renderMap({ route, userLocation: CHICAGO });

  expect(screen.getAllByTestId(/^pin-/).map(({ props }) => props.testID)).toEqual([
    'pin-routeStart',
    'pin-routeEnd',
    'pin-userLocation',
  ]);
});

test('a non-interactive map shows dots and ignores touches', async () => {
  const markers = [createMarker(), createMarker({ id: 'b', ...moveNorth(CHICAGO, 25) })];
  await renderMap({ isInteractive: false, region: STATE_REGION, markers });

  expect(screen.getAllByTestId('pin-dot')).toHaveLength(2);
  expect(screen.getByRole('img', { name: 'Map' })).toHaveStyle({ pointerEvents: 'none' });
});

test('a non-interactive map shows a labelled marker as a pin that cannot be pressed', async () => {
  const markers = [createMarker({ label: '3' })];
  await renderMap({ isInteractive: false, region: STATE_REGION, markers });

  expect(screen.getByTestId('pin-marker')).toHaveTextContent('3');
  expect(screen.queryByRole('button')).toBeNull();
});

test("omits the selected marker from its cluster's range", async () => {
  const markers = ['4', '5', '6'].map((label) => createMarker({ id: label, label }));
  await renderMap({ markers, selectedMarkerId: '4' });

  expect(screen.getByTestId('pin-cluster')).toHaveTextContent('5–6');
});
