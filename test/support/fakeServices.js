import { View } from 'react-native';
import { createFakeFiles } from '../../dev/fakes/fakeFiles.js';
import { FakeMapView } from './FakeMapView.js';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
function FakeDatePicker(pickerProps) {
  return <View testID="date-picker" {...pickerProps} />;
}

export function createFakeServices(overrides = {}) {
  return {
    BaseMapView: FakeMapView,
    DatePicker: FakeDatePicker,
    confirmAction: jest.fn(async () => true),
    files: createFakeFiles(),
    intentBridge: null,
    pickPhoto: jest.fn(async () => ({ status: 'canceled' })),
    setFullBrightness: jest.fn(async () => {}),
    addPassToWallet: jest.fn(async () => 'added'),
    fileTransfer: {
      shareJsonFile: jest.fn(async () => {}),
      pickJsonFile: jest.fn(async () => ({ status: 'canceled' })),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    updateWidget: jest.fn(async () => {}),
    openSystemSettings: jest.fn(),
    shareText: jest.fn(async () => {}),
    ...overrides,
  };
}
