import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { DatePicker } from './DatePicker.js';
import { confirmAction } from './dialogs.js';
import { files } from './files.js';
import { NativeMapView } from './map/NativeMapView.js';

/** What only a phone can provide. Screens reach these through `useServices`. */
export const deviceServices = {
  BaseMapView: NativeMapView,
  DatePicker,
  confirmAction,
  files,
  openSystemSettings: () => Linking.openSettings(),
  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title }),
};
