import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickPhoto } from './photos.js';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: true, delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///picked.heic' }] })),
}));

function mockDecodedImage(size) {
  const saveAsync = async () => ({ uri: 'file:///scaled.jpg', base64: 'anBlZw==' });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ width: 4032, height: 3024 }, [{ width: 1600 }]],
  [{ width: 3024, height: 4032 }, [{ height: 1600 }]],
  [{ width: 800, height: 500 }, []],
])('resizes a %j image with %j', async (size, expectedResizes) => {
  const context = mockDecodedImage(size);

  expect(await pickPhoto('library')).toEqual({ status: 'picked', jpegBase64: 'anBlZw==' });
  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

test('deletes the cache copies of the picker and the manipulator', async () => {
  mockDecodedImage({ width: 800, height: 500 });

  await pickPhoto('library');

  expect(mockDeleteFile.mock.calls.flat()).toEqual(['file:///scaled.jpg', 'file:///picked.heic']);
});

test("deletes the picker's copy when decoding fails", async () => {
  mockDecodedImage({}).renderAsync.mockRejectedValue(new Error('Unsupported format'));

  await expect(pickPhoto('library')).rejects.toThrow('Unsupported format');
  expect(mockDeleteFile.mock.calls.flat()).toEqual(['file:///picked.heic']);
});

test('reports a denied camera permission', async () => {
  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a storage permission that is denied when the camera launches', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a canceled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'canceled' });
});
