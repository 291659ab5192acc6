import AsyncStorage from '@react-native-async-storage/async-storage';
import { Widget } from 'expo-widgets';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { loadStores, unloadStores } from '../common/services/persistence.js';
import { createFakeFiles } from '../dev/fakes/fakeFiles.js';
import { writeDatasetFile } from '../museums/services/datasetFile.js';
import { useDatasetStore } from '../museums/stores/datasetStore.js';
import { updateSettings } from '../settings/stores/settingsStore.js';
import { setFakeLocation } from '../test/support/fakeLocation.js';
import {
  ASTC_EXCLUSION,
  CHICAGO,
  createDataset,
  createHours,
  createMembership,
  createMuseum,
  createStorageEntries,
  NOW,
} from '../test/support/fixtures.js';
import { loadIosWidgetRuntime } from '../test/support/iosWidgetRuntime.js';
import {
  createMemberContext,
  flattenWidgetTree,
  getWidgetTexts,
} from '../test/support/widgetFixtures.js';
import { IosWidget } from '../widget/components/IosWidget.js';
import { registerAndroidWidgetTask } from '../widget/updateAndroidWidget.js';
import { updateWidget } from './widget.js';

// The library reads its native module on import.
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1, width: 320, height: 160 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('expo-widgets/build/ExpoWidgets', () => ({ Widget: class {} }));

const IOS_ENVIRONMENT = { widgetRenderingMode: 'fullColor', widgetContentMargins: {} };
const ASTC_STATE = {
  museums: [createMuseum({ programs: ['ASTC'], exclusions: [ASTC_EXCLUSION] })],
  memberships: [createMembership({ programs: ['ASTC'] })],
};
const createMuseumState = (overrides) => ({ museums: [createMuseum(overrides)] });
const STATES_BY_TEXT = {
  'Open the app to set location': { location: null },
  'Near Chicago, IL': { location: { ...CHICAGO, label: 'Chicago, IL' } },
  'Open until 5 PM': {},
  'Closed, opens 1 PM': createMuseumState({ hours: createHours({ open: '13:00' }) }),
  'Usually open until 5 PM': createMuseumState({ hours: createHours(), updatedAt: '2024-01-01' }),
  'By appointment': createMuseumState({ appointmentOnly: [{ weekday: 5 }] }),
  'Hours not listed': createMuseumState(),
  Covered: {},
  'Covered · confirm': ASTC_STATE,
  Excluded: { ...ASTC_STATE, residence: CHICAGO },
  Expired: { memberships: [createMembership({ expiry: '2027-01-07' })] },
  'Not in your programs': createMuseumState({ programs: ['AHS'] }),
  'Coverage unknown': { memberships: [] },
};

const updateTimeline = jest.spyOn(Widget.prototype, 'updateTimeline').mockImplementation();
const renderIosLayout = Platform.OS === 'ios' && loadIosWidgetRuntime();
const getIosTimeline = () => updateTimeline.mock.lastCall[0];
const getAndroidTree = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light;

/** Resolves to the tree that the platform's native renderer receives. */
async function renderWidget(stateOverrides) {
  await updateWidget(createMemberContext(stateOverrides));
  if (Platform.OS === 'android') return getAndroidTree();
  return renderIosLayout(IosWidget, getIosTimeline()[0].props, IOS_ENVIRONMENT);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

test.each(Object.entries(STATES_BY_TEXT))('renders "%s"', async (expectedText, stateOverrides) => {
  expect(getWidgetTexts(await renderWidget(stateOverrides))).toContain(expectedText);
});

test('renders "Holiday hours may differ"', async () => {
  jest.setSystemTime(new Date('2027-12-24T18:00:00Z'));

  expect(getWidgetTexts(await renderWidget())).toContain('Holiday hours may differ');
});

test('links the background to Nearby and a row to its museum', async () => {
  const treeJson = JSON.stringify(await renderWidget());

  expect(treeJson.match(/rotunda:[^"]+/g).sort()).toEqual([
    'rotunda://museum/lakeside-gallery',
    'rotunda://nearby',
  ]);
});

function defineIosTests() {
  const getBackgroundColors = (tree) =>
    flattenWidgetTree(tree)
      .flatMap(({ props }) => props.modifiers ?? [])
      .filter(({ $type }) => $type === 'background')
      .map(({ style }) => style.color);

  test('renders the last entry without open status or coverage', async () => {
    await renderWidget();

    const tree = renderIosLayout(IosWidget, getIosTimeline().at(-1).props, IOS_ENVIRONMENT);

    expect(getWidgetTexts(tree)).toEqual([
      'Nearby museums',
      'Tap to refresh',
      'Lakeside Gallery',
      '0.0 mi',
      'Chicago, IL',
    ]);
  });

  test('sets the container background that WidgetKit requires', async () => {
    const { props } = await renderWidget();

    expect(props.modifiers.map(({ $type }) => $type)).toContain('containerBackground');
  });

  test.each([
    ['only the tile in full color', IOS_ENVIRONMENT, ['clear', '#372A35']],
    [
      'nothing when tinted',
      { ...IOS_ENVIRONMENT, widgetRenderingMode: 'accented' },
      ['clear', 'clear'],
    ],
    ['its own background on iOS 16', {}, ['#101014', '#372A35']],
  ])('fills %s', async (_title, environment, expectedColors) => {
    await renderWidget();

    const tree = renderIosLayout(IosWidget, getIosTimeline()[0].props, environment);

    expect(getBackgroundColors(tree)).toEqual(expectedColors);
  });

  test('stores no card field or coordinate in the app group', async () => {
    await renderWidget();

    expect(JSON.stringify(getIosTimeline())).not.toMatch(/2048 7731|Alex Rivera|Foothills|41\.88/);
  });

  test('stores no null or undefined, which a property list cannot hold', async () => {
    const emptyKeys = [];
    for (const stateOverrides of Object.values(STATES_BY_TEXT)) {
      await renderWidget(stateOverrides);
      JSON.stringify(getIosTimeline(), (key, value) => value ?? emptyKeys.push(key));
    }

    expect(emptyKeys).toEqual([]);
  });
}

function defineAndroidTests() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

  /** Resolves to the texts that the headless task draws, with a downloaded dataset on disk. */
  async function runHeadlessTask() {
    const files = createFakeFiles();
    const museums = [createMuseum({ hours: createHours() })];
    await writeDatasetFile(
      files,
      createDataset(museums, { dataVersion: '2099-01-01T00:00:00.000Z' }),
    );
    registerAndroidWidgetTask(files);
    const runTask = registerHeadlessTask.mock.lastCall[1]();
    await runTask({ widgetAction: 'WIDGET_UPDATE', widgetId: 1, width: 276, height: 220 });
    return getWidgetTexts(getAndroidTree());
  }

  beforeEach(async () => {
    await unloadStores();
    useDatasetStore.setState(useDatasetStore.getInitialState(), true);
    setFakeLocation(CHICAGO);
    await AsyncStorage.multiSet(
      createStorageEntries({
        lastLocation: { location: CHICAGO },
        memberships: { memberships: [createMembership()] },
      }),
    );
  });

  test('draws the stored state and its time from a headless cold start', async () => {
    expect(await runHeadlessTask()).toEqual([
      'Nearby museums',
      'As of Jan 8, 12:00 PM',
      'Lakeside Gallery',
      '0.0 mi',
      'Open until 5 PM',
      'Covered',
    ]);
  });

  test('keeps the in-memory state of a running app', async () => {
    await loadStores();
    updateSettings({ units: 'km' });
    useDatasetStore.setState({ dataset: createDataset([createMuseum({ name: 'New Gallery' })]) });

    expect((await runHeadlessTask()).slice(2, 4)).toEqual(['New Gallery', '0.0 km']);
  });

  test('leaves unreadable memberships untouched and claims no coverage', async () => {
    await AsyncStorage.setItem('rotunda:memberships', '{"version":');

    expect(await runHeadlessTask()).toContain('Coverage unknown');
    expect(await AsyncStorage.getItem('rotunda:memberships')).toBe('{"version":');
  });

  test('erases the location when the permission was revoked outside the app', async () => {
    setFakeLocation({ state: 'denied' });

    expect(await runHeadlessTask()).toContain('Open the app to set location');
    expect(await AsyncStorage.getItem('rotunda:lastLocation')).toContain('"location":null');
  });
}

describe(Platform.OS, Platform.select({ ios: defineIosTests, android: defineAndroidTests }));
