import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { PASS_MEDIA_TYPE, WALLET_PASS_DIRECTORY } from '../memberships/services/walletPass.js';
import { privateDirectory } from './files.js';

/**
 * `shareAsync` resolves on the chooser's activity result, which arrives at once if the receiving
 * app starts in its own task. The file is therefore left for `usePassFileCleanup` to delete.
 */
async function sharePassFile(passBytes) {
  const file = new File(privateDirectory, WALLET_PASS_DIRECTORY, 'Rotunda.pkpass');
  file.create({ intermediates: true, overwrite: true });
  file.write(passBytes);
  await Sharing.shareAsync(file.uri, { mimeType: PASS_MEDIA_TYPE, dialogTitle: 'Add to Wallet' });
  return 'shared';
}

/**
 * Hands the `Uint8Array` `passBytes` to the device's wallet. Resolves to `added`, `alreadyPresent`,
 * `canceled` or `unsupported` on iOS, and to `shared` on Android, which reports no outcome.
 */
export async function addPassToWallet(passBytes) {
  if (Platform.OS === 'android') return sharePassFile(passBytes);
  return requireNativeModule('RotundaWallet').presentPass(passBytes);
}
