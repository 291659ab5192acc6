import { screen } from '@testing-library/react-native';
import backupV1 from '../test/fixtures/backupV1.json';
import { createPhoto } from '../test/support/backupFixtures.js';
import { createMembership, NOW } from '../test/support/fixtures.js';
import { pressControl, renderApp } from '../test/support/renderApp.js';
import { getRecords } from './hooks/backupRecords.js';
import { parseBackup } from './rules/backupFile.js';

const PHOTO_STATES = {
  memberships: { memberships: [createMembership({ frontPhotoFileName: 'front.jpg' })] },
};

function openSettings(states) {
  return renderApp({ route: ['Settings'], states });
}

function pickFile({ fileTransfer }, result = { status: 'picked', text: JSON.stringify(backupV1) }) {
  fileTransfer.pickJsonFile.mockResolvedValue(result);
  return pressControl(/Import a backup/);
}

async function exportBackup({ fileTransfer }) {
  await pressControl(/Export a backup/);
  return parseBackup(fileTransfer.shareJsonFile.mock.lastCall[0].text).backup;
}

/** Replaces photo file names, which an import changes, with their indexes. */
function normalizePhotoNames(backup) {
  const replaceName = (text, { fileName }, index) => text.replaceAll(fileName, index);
  return JSON.parse(backup.photos.reduce(replaceName, JSON.stringify(backup)));
}

test('imports every field of the version 1 backup and exports it again', async () => {
  const services = await openSettings();
  await pickFile(services);
  await pressControl('Import');

  const backup = await exportBackup(services);

  const expectedBackup = { ...backupV1, exportedAt: NOW.toISOString() };
  expect(normalizePhotoNames(backup)).toEqual(normalizePhotoNames(expectedBackup));
});

describe('import', () => {
  test('shows a summary before it changes anything', async () => {
    await pickFile(await openSettings());

    expect(screen.getByText('2 cards')).toBeOnTheScreen();
    expect(screen.getByText('2 visits')).toBeOnTheScreen();
    expect(getRecords().memberships).toEqual([]);
  });

  test('has nothing to add the second time', async () => {
    const services = await openSettings();
    await pickFile(services);
    await pressControl('Import');

    await pickFile(services);

    expect(screen.getByText(/There is nothing to add/)).toBeOnTheScreen();
  });

  test('stores no photo for a side that the card already has', async () => {
    const membership = { ...backupV1.memberships[0], backPhotoFileName: undefined };
    const services = await openSettings({ memberships: { memberships: [membership] } });
    await pickFile(services);

    await pressControl('Import');

    expect(await services.files.listFileNames('card-photos')).toEqual([
      getRecords().memberships[0].backPhotoFileName,
    ]);
  });

  test('gives the reason for refusing a file over 20 MB', async () => {
    const services = await openSettings();

    await pickFile(services, { status: 'tooLarge' });

    expect(services.fileTransfer.pickJsonFile).toHaveBeenCalledWith(20_000_000);
    expect(screen.getByText(/It is over 20 MB.*Nothing was changed/)).toBeOnTheScreen();
  });

  test('changes nothing if the second photo cannot be written', async () => {
    const services = await openSettings();
    const { files } = services;
    files.writeBase64 = jest
      .fn()
      .mockImplementationOnce(files.writeBase64)
      .mockRejectedValue(new Error('ENOSPC'));
    await pickFile(services);

    await pressControl('Import');

    expect(screen.getByText(/Nothing was imported/)).toBeOnTheScreen();
    expect(getRecords().memberships).toEqual([]);
    expect(await files.listFileNames('card-photos')).toEqual([]);
  });

  test('is refused while a store is unreadable', async () => {
    const services = await openSettings({ trips: '{' });

    await pickFile(services);

    expect(screen.getByText(/Tap the notice above/)).toBeOnTheScreen();
    expect(services.fileTransfer.pickJsonFile).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  test('asks before it omits an unreadable store or photo', async () => {
    const { confirmAction, fileTransfer } = await openSettings({ ...PHOTO_STATES, visits: '{' });
    confirmAction.mockResolvedValue(false);

    await pressControl(/Export a backup/);

    expect(confirmAction.mock.lastCall[0].message).toBe(
      "Your lists couldn't be read and will be left out. 1 card photo couldn't be read and will be left out.",
    );
    expect(fileTransfer.shareJsonFile).not.toHaveBeenCalled();
  });

  test('offers a backup without photos if they exceed the limit', async () => {
    const services = await openSettings(PHOTO_STATES);
    const { jpegBase64 } = createPhoto('front.jpg', 20_000_000);
    await services.files.writeBase64('card-photos/front.jpg', jpegBase64);

    const backup = await exportBackup(services);

    expect(services.confirmAction.mock.lastCall[0].message).toMatch('under 20 MB');
    expect(backup).toMatchObject({ memberships: [createMembership()], photos: [] });
  });

  test('reports a file that cannot be written', async () => {
    const { fileTransfer } = await openSettings();
    fileTransfer.shareJsonFile.mockRejectedValue(new Error('ENOSPC'));

    await pressControl(/Export a backup/);

    expect(screen.getByText(/The backup couldn't be made/)).toBeOnTheScreen();
  });
});
