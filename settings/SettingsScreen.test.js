import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeFiles } from '../dev/fakes/fakeFiles.js';
import { DATASET_FILE_PATH, writeDatasetFile } from '../museums/services/datasetFile.js';
import { createDataset, createMuseum, MILWAUKEE } from '../test/support/fixtures.js';
import { advanceTime, backend, pressControl, renderApp } from '../test/support/renderApp.js';
import { useSettingsStore } from './stores/settingsStore.js';

const RESIDENCE = { label: 'Milwaukee, WI', ...MILWAUKEE };

function openSettings(options) {
  return renderApp({ route: ['Settings'], ...options });
}

/** Its default version is later than that of any bundled dataset. */
function createDownload(overrides) {
  const museums = [createMuseum(), createMuseum({ id: 'harbor-museum', name: 'Harbor Museum' })];
  return createDataset(museums, { dataVersion: '2099-01-05T18:00:00.000Z', ...overrides });
}

function serveDataset(dataset) {
  backend.onGet('/museums').reply(200, JSON.stringify(dataset));
}

async function typeResidence(text) {
  await pressControl(/Where you live/);
  fireEvent.changeText(screen.getByLabelText('Home ZIP code or town'), text);
  await advanceTime(300);
  await advanceTime(300);
}

test('shows the data version, the disclaimer and the no-affiliation text', async () => {
  await openSettings();

  expect(screen.getByText('Data version Jan 1, 2027')).toBeOnTheScreen();
  expect(screen.getByText(/Confirm with the museum before you visit/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with or endorsed by/)).toBeOnTheScreen();
});

test('changes the units', async () => {
  await openSettings();

  await pressControl('Kilometres', 'radio');

  expect(useSettingsStore.getState().units).toBe('km');
});

describe('residence', () => {
  test('stores a picked suggestion with its coordinates', async () => {
    backend.onGet('/geocode').reply(200, [RESIDENCE]);
    await openSettings();
    await typeResidence('Milw');

    await pressControl(/Milwaukee/);
    await pressControl('Save');

    expect(useSettingsStore.getState().residence).toEqual(RESIDENCE);
  });

  test('marks text saved offline as not located', async () => {
    await openSettings({ isOnline: false });
    await typeResidence(' 53202 ');

    await pressControl('Save');

    expect(screen.getByText('53202 · not located yet')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openSettings({ states: { settings: { residence: RESIDENCE } } });
    await pressControl(/Where you live/);

    await pressControl('Remove');

    expect(screen.getByText('Add your home ZIP code or town')).toBeOnTheScreen();
  });
});

describe('dataset update', () => {
  test('applies a newer dataset without a restart', async () => {
    serveDataset(createDownload());
    await openSettings();

    await pressControl(/Update museum data/);

    expect(screen.getByText('Data version Jan 5, 2099')).toBeOnTheScreen();
    expect(screen.getByText('Updated to 2 museums.')).toBeOnTheScreen();
  });

  test('stores nothing for a corrupt download', async () => {
    serveDataset(createDownload({ museums: [{ id: 'incomplete' }] }));
    const { files } = await openSettings();

    await pressControl(/Update museum data/);

    expect(screen.getByRole('button', { name: /The download was damaged/ })).toBeOnTheScreen();
    expect(await files.readText(DATASET_FILE_PATH)).toBeNull();
    expect(useSettingsStore.getState().lastDataCheck).toBeUndefined();
  });

  test('keeps the current dataset if the write fails', async () => {
    serveDataset(createDownload());
    const { files } = await openSettings();
    jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await pressControl(/Update museum data/);

    expect(
      screen.getByRole('button', { name: /The download couldn't be saved/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 museum')).toBeOnTheScreen();
  });

  test('sends no request while offline', async () => {
    await openSettings({ isOnline: false });

    await pressControl(/Update museum data/);

    expect(screen.getAllByText('Needs a connection')).toHaveLength(2);
    expect(backend.history.get).toHaveLength(0);
  });

  test('offers a retry after a timeout', async () => {
    backend.onGet('/museums').timeoutOnce();
    serveDataset(createDownload());
    await openSettings();
    await pressControl(/Update museum data/);
    expect(screen.getByRole('alert')).toHaveTextContent(/The update took too long/);

    fireEvent.press(screen.getByText('Retry'));
    await advanceTime();

    expect(screen.getByText('2 museums')).toBeOnTheScreen();
  });

  test('starts from the prompt that Nearby shows for stale data', async () => {
    jest.setSystemTime(new Date('2027-08-01T18:00:00Z'));
    serveDataset(createDownload());
    await renderApp();

    await pressControl('Update now');

    expect(screen.getByText('Updated to 2 museums.')).toBeOnTheScreen();
  });
});

describe('downloaded dataset at launch', () => {
  async function launchWithDownload(overrides, editText = (text) => text) {
    const files = createFakeFiles();
    await writeDatasetFile(files, createDownload(overrides));
    await files.writeText(DATASET_FILE_PATH, editText(await files.readText(DATASET_FILE_PATH)));
    return openSettings({ services: { files } });
  }

  test('wins if it is newer than the bundled one', async () => {
    await launchWithDownload();

    expect(screen.getByText('2 museums')).toBeOnTheScreen();
  });

  test('is deleted if the bundled one is newer', async () => {
    const { files } = await launchWithDownload({ dataVersion: '2026-01-01T12:00:00.000Z' });

    expect(screen.getByText('1 museum')).toBeOnTheScreen();
    expect(await files.readText(DATASET_FILE_PATH)).toBeNull();
  });

  test('falls back to the bundled one if its content has changed', async () => {
    await launchWithDownload({}, (text) => text.replace('"hours"', '"hourz"'));

    expect(screen.getByText('1 museum')).toBeOnTheScreen();
    expect(screen.getByText(/last museum update couldn't be read/)).toBeOnTheScreen();
  });
});
