import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { setFullBrightness } from './brightness.js';
import { DatePicker } from './DatePicker.js';
import { confirmAction } from './dialogs.js';
import { files } from './files.js';
import { fileTransfer } from './fileTransfer.js';
import { intentBridge } from './intentBridge.js';
import { NativeMapView } from './map/NativeMapView.js';
import { pickPhoto } from './photos.js';
import { addPassToWallet } from './wallet.js';
import { updateWidget } from './widget.js';

/** What only a phone can provide. Screens reach these through `useServices`. */
export const deviceServices = {
  BaseMapView: NativeMapView,
  DatePicker,
  confirmAction,
  files,
  updateWidget,
  fileTransfer,
  intentBridge,
  addPassToWallet,
  setFullBrightness,
  pickPhoto,
  openSystemSettings: () => Linking.openSettings(),
  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title }),
};
