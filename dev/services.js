import { get, set } from 'idb-keyval';
import { setFullBrightness } from './fakes/fakeBrightness.js';
import { FakeDatePicker } from './fakes/FakeDatePicker.js';
import { confirmAction, shareText } from './fakes/FakeDialog.js';
import { createFakeFiles } from './fakes/fakeFiles.js';
import { fileTransfer } from './fakes/fakeFileTransfer.js';
import { pickPhoto } from './fakes/fakePhotos.js';
import { addPassToWallet } from './fakes/fakeWallet.js';
import { updateWidget } from './fakes/fakeWidget.js';
import { FakeMapView } from './map/FakeMapView.js';

const FILES_KEY = 'files';

function openSystemSettings() {
  return shareText({
    title: 'System settings',
    message: "On a phone this opens Rotunda's page in the system settings.",
  });
}

/** Returns the browser's counterpart of each service in platform/services.js. */
export async function createPreviewServices() {
  const contentsByPath = (await get(FILES_KEY)) ?? new Map();
  return {
    BaseMapView: FakeMapView,
    DatePicker: FakeDatePicker,
    confirmAction,
    files: createFakeFiles(contentsByPath, () => set(FILES_KEY, contentsByPath)),
    intentBridge: null,
    pickPhoto,
    setFullBrightness,
    addPassToWallet,
    fileTransfer,
    updateWidget,
    openSystemSettings,
    shareText,
  };
}
