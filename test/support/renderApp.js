import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { AppState } from 'react-native';
import { App } from '../../App.js';
import { apiClient, queryClient } from '../../common/services/apiClient.js';
import { navigationRef, openTab } from '../../common/services/navigation.js';
import { unloadStores } from '../../common/services/persistence.js';
import { useConnectionStore } from '../../common/stores/connectionStore.js';
import { hideToast } from '../../common/stores/toastStore.js';
import { useLocationStore } from '../../map/stores/locationStore.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { setFakeLocation } from './fakeLocation.js';
import { createFakeServices } from './fakeServices.js';
import { CHICAGO, createDataset, createMuseum, createStorageEntries, NOW } from './fixtures.js';

/** The backend as screens see it: `backend.onGet('/geocode').reply(200, [])`. */
export const backend = new MockAdapter(apiClient);

const appStateListeners = new Set();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await unloadStores();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  backend.reset();
  queryClient.clear();
  hideToast();
  useLocationStore.setState(useLocationStore.getInitialState());
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs pending promises and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

export function setIsOnline(isOnline) {
  return act(async () => useConnectionStore.setState({ isOnline }));
}

/** Presses the control with accessible `name` and lets its asynchronous work finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  // A toast mounts on a timer that starts only once the previous render has committed.
  await advanceTime();
}

/**
 * Renders the whole app at `NOW` on fake timers and returns its fake services. `states` maps a
 * store name to its stored state; `tab` and then `route` (`[name, params]`) are opened if given.
 */
export async function renderApp({
  museums = [createMuseum()],
  states = {},
  location = CHICAGO,
  isOnline = true,
  services: serviceOverrides,
  tab,
  route,
} = {}) {
  const services = createFakeServices(serviceOverrides);
  await AsyncStorage.multiSet(createStorageEntries(states));
  useDatasetStore.setState({ dataset: createDataset(museums) });
  useConnectionStore.setState({ isOnline });
  setFakeLocation(location);

  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  if (tab) await act(async () => openTab(tab));
  if (route) await act(async () => navigationRef.navigate(...route));
  await advanceTime();
  return services;
}
