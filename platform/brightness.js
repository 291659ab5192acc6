import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

const FULL_BRIGHTNESS = 1;

let restoreBrightness = null;
let lastOperation = Promise.resolve();

async function createRestoreFunction() {
  // Android overrides only this app's window, which needs no permission; this clears the override.
  if (Platform.OS === 'android') return Brightness.restoreSystemBrightnessAsync;
  const originalBrightness = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(originalBrightness);
}

async function applyBrightness(isFull) {
  if (isFull) {
    restoreBrightness ??= await createRestoreFunction();
    await Brightness.setBrightnessAsync(FULL_BRIGHTNESS);
    return;
  }
  await restoreBrightness?.();
  restoreBrightness = null;
}

/**
 * Raises the screen to full brightness, or restores the user's level. Calls run in order, so a
 * restore never overtakes the raise before it.
 */
export function setFullBrightness(isFull) {
  const runOperation = () => applyBrightness(isFull);
  lastOperation = lastOperation.then(runOperation, runOperation);
  return lastOperation;
}
