import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigationRef } from '../common/services/navigation.js';
import { advanceTime, renderApp } from '../test/support/renderApp.js';
import { useVisitStore } from '../visits/stores/visitStore.js';

jest.mock('expo-quick-actions', () => {
  const listeners = [];
  return {
    initial: { id: 'showCard' },
    setItems: jest.fn(async () => {}),
    addListener: (listener) => listeners.push(listener),
    emitAction: (action) => listeners.forEach((listener) => listener(action)),
  };
});

const QuickActions = jest.requireMock('expo-quick-actions');

async function selectShortcut(id) {
  await act(async () => QuickActions.emitAction({ id }));
  await advanceTime();
}

function getVisitedMuseumIds() {
  return useVisitStore.getState().visits.map(({ museumId }) => museumId);
}

// The first mount in this file consumes `QuickActions.initial`.
test('performs the launch shortcut once, even if the app remounts', async () => {
  await renderApp();
  expect(navigationRef.getCurrentRoute().name).toBe('Card');

  screen.unmount();
  await renderApp();

  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
});

test("registers three shortcuts with the platform's icons", async () => {
  await renderApp();

  const [items] = QuickActions.setItems.mock.lastCall;
  expect(items.map(({ title }) => title)).toEqual(['Show card', 'Nearby', 'Check in']);
  expect(items[0].icon).toBe(
    Platform.select({ ios: 'symbol:creditcard', android: 'shortcut_card' }),
  );
});

test('performs a shortcut that arrives between an unmount and the next mount', async () => {
  await renderApp();
  screen.unmount();

  QuickActions.emitAction({ id: 'showCard' });
  await renderApp();

  expect(navigationRef.getCurrentRoute().name).toBe('Card');
});

test('opens Nearby while the app runs', async () => {
  await renderApp({ tab: 'Card', route: ['Settings'] });

  await selectShortcut('nearby');

  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
});

test('checks in at launch after one confirmation', async () => {
  QuickActions.emitAction({ id: 'checkIn' });

  const { confirmAction } = await renderApp();

  expect(confirmAction).toHaveBeenCalledTimes(1);
  expect(getVisitedMuseumIds()).toEqual(['lakeside-gallery']);
});

test('records nothing when the check-in is declined', async () => {
  await renderApp({ services: { confirmAction: async () => false } });

  await selectShortcut('checkIn');

  expect(getVisitedMuseumIds()).toEqual([]);
});
