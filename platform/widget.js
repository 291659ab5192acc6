import { Platform } from 'react-native';
import { updateAndroidWidget } from '../widget/updateAndroidWidget.js';

/** Shows `context`, a result of `createWidgetContext`, in the Home Screen widget. */
export async function updateWidget(context) {
  // A deferred import keeps the SwiftUI components out of the Android bundle and the iOS launch.
  if (Platform.OS === 'ios') require('../widget/updateIosWidget.js').updateIosWidget(context);
  else await updateAndroidWidget(context);
}
