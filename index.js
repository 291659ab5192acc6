import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { deviceServices } from './platform/services.js';
import { registerAndroidWidgetTask } from './widget/updateAndroidWidget.js';

registerRootComponent(function Root() {
  return <App services={deviceServices} />;
});
registerAndroidWidgetTask(deviceServices.files);
