import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { loadStores, saveStore } from '../common/services/persistence.js';
import { getLocationAccess } from '../map/services/deviceLocation.js';
import { loadDownloadedDataset } from '../museums/hooks/datasetActions.js';
import { useDatasetStore } from '../museums/stores/datasetStore.js';
import { AndroidWidget } from './components/AndroidWidget.js';
import { getWidgetContext } from './hooks/widgetState.js';
import { dropRevokedLocation } from './rules/lastLocation.js';
import { WIDGET_NAME } from './rules/widgetConfig.js';
import { createWidgetModel } from './rules/widgetModel.js';
import { transformLastLocation, useLastLocationStore } from './stores/lastLocationStore.js';

const RENDER_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

function createWidgetElement(context, { width, height }) {
  const now = new Date();
  const model = createWidgetModel(context, now);
  return <AndroidWidget model={model} now={now} width={width} height={height} />;
}

/** The task shares its JavaScript runtime with the app, so it loads only what is not in memory. */
async function loadWidgetState(files) {
  const hasBundledDataset = useDatasetStore.getState() === useDatasetStore.getInitialState();
  await Promise.all([loadStores(), hasBundledDataset && loadDownloadedDataset(files)]);
}

/** The permission can be revoked in the system settings without the app being opened again. */
async function applyLocationAccess() {
  try {
    const access = await getLocationAccess(false);
    transformLastLocation((location) => dropRevokedLocation(location, access));
    await saveStore(useLastLocationStore);
  } catch (error) {
    console.warn('getLocationAccess failed in the widget task', error);
  }
}

export function updateAndroidWidget(context) {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => createWidgetElement(context, widgetInfo),
  });
}

/** Registers the headless task that Android runs every 30 minutes. `files` is the file service. */
export function registerAndroidWidgetTask(files) {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (!RENDER_ACTIONS.includes(widgetAction)) return;
    await loadWidgetState(files);
    await applyLocationAccess();
    renderWidget(createWidgetElement(getWidgetContext(), widgetInfo));
  });
}
