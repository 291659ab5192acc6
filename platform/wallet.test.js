import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { addPassToWallet } from './wallet.js';

const PASS_BYTES = new Uint8Array([80, 75]);
const PASS_URI = 'file:///private/wallet-passes/Rotunda.pkpass';
const mockPresentPass = jest.fn(async () => 'canceled');
const mockWriteFile = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ presentPass: mockPresentPass }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('./files.js', () => ({ privateDirectory: 'file:///private' }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return { uri, create: jest.fn(), write: (bytes) => mockWriteFile(uri, bytes) };
  }),
}));

beforeEach(() => jest.clearAllMocks());

test('on iOS passes the bytes to the native module and writes no file', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await addPassToWallet(PASS_BYTES)).toBe('canceled');
  expect(mockPresentPass).toHaveBeenCalledWith(PASS_BYTES);
  expect(mockWriteFile).not.toHaveBeenCalled();
});

test('on Android shares a file from the pass directory', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await addPassToWallet(PASS_BYTES)).toBe('shared');
  expect(mockWriteFile).toHaveBeenCalledWith(PASS_URI, PASS_BYTES);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(PASS_URI, {
    mimeType: 'application/vnd.apple.pkpass',
    dialogTitle: 'Add to Wallet',
  });
});
