import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { navigationRef } from '../../common/services/navigation.js';
import { unloadStores } from '../../common/services/persistence.js';
import { removeMembership } from '../../memberships/stores/membershipStore.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { updateSettings } from '../../settings/stores/settingsStore.js';
import { createDataset, createMembership, createMuseum, NOW } from '../../test/support/fixtures.js';
import {
  buildIntentBundle,
  createLocationReading,
  createRequestJson,
  loadIntentBundle,
} from '../../test/support/intentFixtures.js';
import { advanceTime, pressControl, renderApp, setAppState } from '../../test/support/renderApp.js';
import { EMPTY_VISIT_LOG } from '../../visits/rules/visitLog.js';
import { useVisitStore } from '../../visits/stores/visitStore.js';
import { DATASET_PATH, MUTATION_DIRECTORY, SNAPSHOT_PATH } from '../rules/intentPaths.js';

const CHECK_IN = { action: 'checkIn', location: createLocationReading() };
const CHECK_COVERAGE = { action: 'checkCoverage', museumId: 'lakeside-gallery' };
const RATE = { action: 'rate', museumId: 'lakeside-gallery' };
const MEMBER_STATES = { memberships: { memberships: [createMembership()] } };

const runIntent = loadIntentBundle(buildIntentBundle());

function createFakeIntentBridge() {
  const listeners = new Set();
  return {
    takeCardRequest: jest.fn(() => false),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: () => listeners.forEach((listener) => listener()),
  };
}

function launchApp({ services, ...options } = {}) {
  const intentBridge = createFakeIntentBridge();
  return renderApp({ ...options, services: { intentBridge, ...services } });
}

/** Returns the files that an earlier launch of the app left behind. */
async function createFilesOfClosedApp() {
  const { files } = await launchApp();
  screen.unmount();
  await unloadStores();
  return files;
}

/** Does what IntentRuntime.swift does. */
async function performIntent(files, request) {
  const responseJson = runIntent(
    createRequestJson({ id: randomUUID(), ...request }),
    (await files.readText(SNAPSHOT_PATH)) ?? 'null',
    (await files.readText(DATASET_PATH)) ?? 'null',
  );
  const { mutationFile, ...response } = JSON.parse(responseJson);
  if (mutationFile) await files.writeText(mutationFile.path, mutationFile.content);
  return response;
}

async function applyChange(change) {
  await act(async () => change());
  await advanceTime();
}

async function readStoredVisits() {
  return JSON.parse(await AsyncStorage.getItem('rotunda:visits')).state.visits;
}

test('acceptance check 8: the check-in voice action adds the museum to Visited', async () => {
  const files = await createFilesOfClosedApp();

  const { reply } = await performIntent(files, CHECK_IN);
  await launchApp({ services: { files }, tab: 'Lists' });
  await pressControl('Visited', 'radio');

  expect(reply).toBe('Checked in at Lakeside Gallery');
  expect(screen.getByRole('button', { name: /^Lakeside Gallery/ })).toBeOnTheScreen();
  expect(await readStoredVisits()).toMatchObject([
    { museumId: 'lakeside-gallery', localDate: '2027-01-08' },
  ]);
  expect(await files.listFileNames(MUTATION_DIRECTORY)).toEqual([]);
});

describe('mutations', () => {
  test('are applied at once while the app is in the foreground', async () => {
    const { files, intentBridge } = await launchApp();

    await performIntent(files, CHECK_IN);
    await applyChange(intentBridge.emitEvent);

    expect(await readStoredVisits()).toHaveLength(1);
  });

  test('are applied in the order and on the date of their actions', async () => {
    const { files } = await launchApp();
    const timestampMs = Date.parse('2027-01-03T18:00:00Z');

    await performIntent(files, { ...RATE, stars: 5, timestampMs: NOW.getTime() });
    await performIntent(files, { ...RATE, stars: 2, timestampMs });
    await setAppState('active');

    expect(await readStoredVisits()).toMatchObject([{ localDate: '2027-01-03', rating: 5 }]);
  });

  test('stay on disk until the visit log is saved', async () => {
    const { files } = await launchApp();
    await performIntent(files, CHECK_IN);

    const rejectWrite = () => Promise.reject(new Error('Disk full'));
    await AsyncStorage.setItem.withImplementation(rejectWrite, () => setAppState('active'));
    expect(await files.listFileNames(MUTATION_DIRECTORY)).toHaveLength(1);

    await setAppState('active');
    expect(await files.listFileNames(MUTATION_DIRECTORY)).toEqual([]);
    expect(await readStoredVisits()).toHaveLength(1);
  });

  test('stay on disk while the visit log is unreadable', async () => {
    const { files } = await launchApp({ states: { visits: '{"version":1,' } });

    await performIntent(files, CHECK_IN);
    await setAppState('active');

    expect(await files.listFileNames(MUTATION_DIRECTORY)).toHaveLength(1);
  });

  test('are not applied again after a restart if their files could not be deleted', async () => {
    const files = await createFilesOfClosedApp();
    await performIntent(files, CHECK_IN);
    jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('Permission denied'));
    await launchApp({ services: { files } });
    await applyChange(() => useVisitStore.setState(EMPTY_VISIT_LOG));
    screen.unmount();
    await unloadStores();

    await launchApp({ services: { files } });

    expect(await readStoredVisits()).toEqual([]);
  });

  test('are discarded by Delete all', async () => {
    const { files } = await launchApp({ states: MEMBER_STATES, route: ['Settings'] });
    await performIntent(files, CHECK_IN);

    await pressControl(/^Delete all my data/);
    await setAppState('active');

    expect(await readStoredVisits()).toEqual([]);
    expect(await files.readText(SNAPSHOT_PATH)).not.toContain('Foothills Museum');
  });

  test('are not blocked by unreadable files, which are kept', async () => {
    const { files } = await launchApp();
    await files.writeText(`${MUTATION_DIRECTORY}/0-truncated.json`, '{"type":');
    await files.writeText(`${MUTATION_DIRECTORY}/0-unknown.json`, '{"type":"deleteVisit"}');

    await performIntent(files, CHECK_IN);
    await setAppState('active');

    expect(await readStoredVisits()).toHaveLength(1);
    expect(await files.listFileNames(MUTATION_DIRECTORY)).toEqual([
      '0-truncated.json',
      '0-unknown.json',
    ]);
  });
});

describe('the snapshot', () => {
  test('follows a change of memberships', async () => {
    const { files } = await launchApp({ states: MEMBER_STATES });
    expect((await performIntent(files, CHECK_COVERAGE)).value.status).toBe('Covered');

    await applyChange(() => removeMembership('membership-1'));

    expect((await performIntent(files, CHECK_COVERAGE)).value.status).toBe('NotCovered');
  });

  test("omits the cardholder's name and number", async () => {
    const { files } = await launchApp({ states: MEMBER_STATES });

    expect(await files.readText(SNAPSHOT_PATH)).not.toMatch(/Alex Rivera|2048 7731/);
  });

  test('is removed and reported when it cannot be updated', async () => {
    const { files } = await launchApp({ states: MEMBER_STATES });
    jest.spyOn(files, 'writeText').mockRejectedValue(new Error('Disk full'));

    await applyChange(() => removeMembership('membership-1'));

    expect((await performIntent(files, CHECK_COVERAGE)).reply).toMatch(/^Open Rotunda/);
    expect(await screen.findByText("Siri and Shortcuts couldn't be updated.")).toBeOnTheScreen();
  });

  test('is not written on a platform without voice actions', async () => {
    const { files } = await renderApp({ services: { intentBridge: null } });

    expect(await files.listFileNames('intents')).toEqual([]);
  });
});

describe('the dataset file', () => {
  test('is not rewritten by a launch or a change of settings', async () => {
    const files = await createFilesOfClosedApp();
    const writeText = jest.spyOn(files, 'writeText');

    await launchApp({ services: { files } });
    await applyChange(() => updateSettings({ units: 'km' }));

    expect(writeText).not.toHaveBeenCalledWith(DATASET_PATH, expect.anything());
  });

  test('follows a data update', async () => {
    const { files } = await launchApp();
    const dataset = createDataset([createMuseum({ name: 'Renamed Gallery' })], {
      dataVersion: '2027-01-08T00:00:00.000Z',
    });

    await applyChange(() => useDatasetStore.setState({ dataset }));

    expect((await performIntent(files, CHECK_IN)).reply).toBe('Checked in at Renamed Gallery');
  });
});

describe('a card request', () => {
  test('opens Card from a cold start', async () => {
    const intentBridge = createFakeIntentBridge();
    intentBridge.takeCardRequest.mockReturnValueOnce(true);

    await launchApp({ services: { intentBridge } });

    expect(navigationRef.getCurrentRoute().name).toBe('Card');
  });

  test('opens Card while another screen is open', async () => {
    const { intentBridge } = await launchApp({ route: ['Settings'] });
    intentBridge.takeCardRequest.mockReturnValueOnce(true);

    await applyChange(intentBridge.emitEvent);

    expect(navigationRef.getCurrentRoute().name).toBe('Card');
  });
});
