import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { getViewport } from '../../map/rules/viewport.js';
import { CHICAGO } from '../../test/support/fixtures.js';
import { PHONE_FRAME_SIZE } from '../../test/support/mapFixtures.js';
import { NativeMapView } from './NativeMapView.js';
import { prepareOfflineTiles } from './offlineTiles.js';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: function ProviderMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
    UrlTile: (props) => <View testID="tiles" {...props} />,
  };
});
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: jest.fn(), isLoaded: () => true }));
jest.mock('../../common/services/config.js', () => ({ __esModule: true }));
jest.mock('./offlineTiles.js', () => ({ prepareOfflineTiles: jest.fn() }));

const config = jest.requireMock('../../common/services/config.js');
const IS_ANDROID = Platform.OS === 'android';
const REGION = { lat: 42, lon: -88, latDelta: 1, lonDelta: 2 };
const NATIVE_REGION = { latitude: 42, longitude: -88, latitudeDelta: 1, longitudeDelta: 2 };
const DEFAULT_PROPS = {
  currentRegion: REGION,
  targetRegion: REGION,
  viewport: getViewport(PHONE_FRAME_SIZE, { bottom: 300 }),
  hasLayout: true,
  isInteractive: true,
  isOnline: true,
  maxZoom: 18,
  pins: [],
};

function createPin(key, overrides) {
  return { key, ...CHICAGO, zIndex: 1, accessibilityLabel: key, element: null, ...overrides };
}

const createMap = (props) => <NativeMapView {...DEFAULT_PROPS} {...props} />;
const getMap = () => screen.getByTestId('map');
const completeRegionChange = (region = NATIVE_REGION) =>
  fireEvent(getMap(), 'regionChangeComplete', region, { isGesture: false });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  config.HAS_ANDROID_MAPS_KEY = true;
  useIsFocused.mockReturnValue(true);
  useFonts.mockReturnValue([true, null]);
  prepareOfflineTiles.mockResolvedValue('file:///tiles/v1/');
});

test('replaces the map with a notice only on Android without a Maps key', () => {
  config.HAS_ANDROID_MAPS_KEY = false;

  render(createMap());

  expect(screen.queryAllByText('This version has no map')).toHaveLength(IS_ANDROID ? 1 : 0);
  expect(screen.queryAllByTestId('map')).toHaveLength(IS_ANDROID ? 0 : 1);
});

describe('camera', () => {
  test('defers the first move until the map is ready and laid out', () => {
    render(createMap({ hasLayout: false }));
    fireEvent(getMap(), 'mapReady');
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    screen.rerender(createMap());

    expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });

  test('animates later moves', () => {
    render(createMap());
    fireEvent(getMap(), 'mapReady');

    screen.rerender(createMap({ targetRegion: { ...REGION, lat: 43 } }));

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 43 }, 350);
  });

  test('sets the padding only once the map is ready', () => {
    render(createMap());
    expect(getMap().props.mapPadding).toBeUndefined();

    fireEvent(getMap(), 'mapReady');

    expect(getMap().props.mapPadding).toEqual({ top: 0, bottom: 300, left: 0, right: 0 });
  });

  test.each([
    ['panDrag', {}],
    ['doublePress', {}],
    ['touchStart', { nativeEvent: { touches: [{}, {}] } }],
  ])('attributes only the next region change to a %s gesture', (eventName, event) => {
    const onRegionChange = jest.fn();
    render(createMap({ onRegionChange }));

    fireEvent(getMap(), eventName, event);
    completeRegionChange();
    completeRegionChange();

    expect(onRegionChange.mock.calls).toEqual([
      [REGION, { isGesture: true }],
      [REGION, { isGesture: false }],
    ]);
  });

  test('corrects a negative span across the antimeridian', () => {
    const onRegionChange = jest.fn();
    render(createMap({ onRegionChange }));

    completeRegionChange({ ...NATIVE_REGION, longitudeDelta: -340 });

    expect(onRegionChange.mock.lastCall[0].lonDelta).toBe(20);
  });
});

describe('layers', () => {
  test('draws a route as an outline below a line', () => {
    const route = [
      [-87, 41],
      [-88, 42],
    ];
    render(createMap({ route }));

    const [outline, line] = screen.getAllByTestId('polyline').map(({ props }) => props);
    expect(line.coordinates[1]).toEqual({ latitude: 42, longitude: -88 });
    expect(outline.zIndex).toBeLessThan(line.zIndex);
  });

  test('mounts no marker before the icon font has loaded', () => {
    useFonts.mockReturnValue([false, null]);

    render(createMap({ pins: [createPin('a')] }));

    expect(screen.queryByTestId('marker')).toBeNull();
  });

  test('appends new markers after the mounted ones', () => {
    render(createMap({ pins: [createPin('a'), createPin('b'), createPin('c')] }));

    screen.rerender(createMap({ pins: [createPin('d'), createPin('c'), createPin('a')] }));

    const labels = screen.getAllByTestId('marker').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['a', 'c', 'd']);
  });

  test('remounts the map only on Android after pins change on a hidden screen', () => {
    render(createMap({ pins: [createPin('covered')] }));
    const changedProps = { pins: [createPin('expired')], currentRegion: { ...REGION, lat: 43 } };
    useIsFocused.mockReturnValue(false);
    screen.rerender(createMap(changedProps));

    useIsFocused.mockReturnValue(true);
    screen.rerender(createMap(changedProps));

    expect(getMap().props.initialRegion.latitude).toBe(IS_ANDROID ? 43 : 42);
  });

  test.each([
    [350, 0],
    [1000, 1],
  ])('a map press %i ms after a pin press calls onPress %i times', (delayMs, expectedCount) => {
    const onPress = jest.fn();
    const pin = createPin('a', { onPress: jest.fn() });
    render(createMap({ pins: [pin], onPress }));

    fireEvent.press(screen.getByTestId('marker'));
    jest.advanceTimersByTime(delayMs);
    fireEvent.press(getMap());

    expect(pin.onPress).toHaveBeenCalledTimes(1);
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('offline tiles', () => {
  test('are not unpacked while online', () => {
    render(createMap());

    expect(prepareOfflineTiles).not.toHaveBeenCalled();
  });

  test('are read from local files only', async () => {
    render(createMap({ isOnline: false }));

    expect((await screen.findByTestId('tiles')).props).toMatchObject({
      urlTemplate: 'file:///tiles/v1/{z}/{x}/{y}',
      tileCachePath: 'file:///tiles/v1',
      offlineMode: true,
      maximumNativeZ: 8,
      tileSize: 512,
    });
  });

  test('are removed when the connection returns', async () => {
    render(createMap({ isOnline: false }));
    await screen.findByTestId('tiles');

    screen.rerender(createMap());

    expect(screen.queryByTestId('tiles')).toBeNull();
    expect(getMap().props.mapType).toBe('standard');
  });

  test('leave the provider map and its pins in place if unpacking fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    prepareOfflineTiles.mockRejectedValue(new Error('ENOSPC'));

    render(createMap({ isOnline: false, pins: [createPin('a')] }));
    await act(async () => {});

    expect(screen.getByText(/Offline map unavailable/)).toBeOnTheScreen();
    expect(screen.getByTestId('marker')).toBeOnTheScreen();
    expect(getMap().props.mapType).toBe('standard');
  });
});
