import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { setFullBrightness } from './brightness.js';

jest.mock('expo-brightness', () => {
  const USER_BRIGHTNESS = 0.4;
  let brightness = USER_BRIGHTNESS;
  return {
    getBrightnessAsync: async () => brightness,
    setBrightnessAsync: jest.fn(async (value) => (brightness = value)),
    restoreSystemBrightnessAsync: jest.fn(async () => (brightness = USER_BRIGHTNESS)),
  };
});

afterEach(async () => {
  await setFullBrightness(false);
  jest.clearAllMocks();
});

test("restores the user's brightness after overlapping calls", async () => {
  await Promise.all([true, true, false, true, false].map(setFullBrightness));

  expect(await Brightness.getBrightnessAsync()).toBe(0.4);
});

test('clears the window override only on Android', async () => {
  await setFullBrightness(true);
  await setFullBrightness(false);

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('raises the brightness after an earlier call rejected', async () => {
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No current activity'));
  await expect(setFullBrightness(true)).rejects.toThrow('No current activity');

  await setFullBrightness(true);

  expect(await Brightness.getBrightnessAsync()).toBe(1);
});
