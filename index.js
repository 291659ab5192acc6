import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { deviceServices } from './platform/services.js';

registerRootComponent(function Root() {
  return <App services={deviceServices} />;
});
