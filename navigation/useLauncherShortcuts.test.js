import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigationRef } from '../common/services/navigation.js';
import { advanceTime, renderApp } from '../test/support/renderApp.js';
import { useVisitStore } from '../visits/stores/visitStore.js';

jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(async () => {}),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const QuickActions = jest.requireMock('expo-quick-actions');

async function selectShortcut(id) {
  const [listener] = QuickActions.addListener.mock.lastCall;
  await act(async () => listener({ id }));
  await advanceTime();
}

function getVisitedMuseumIds() {
  return useVisitStore.getState().visits.map(({ museumId }) => museumId);
}

beforeEach(() => {
  QuickActions.initial = undefined;
});

test("registers three shortcuts with the platform's icons", async () => {
  await renderApp();

  const [items] = QuickActions.setItems.mock.lastCall;
  expect(items.map(({ title }) => title)).toEqual(['Show card', 'Nearby', 'Check in']);
  expect(items[0].icon).toBe(
    Platform.select({ ios: 'symbol:creditcard', android: 'shortcut_card' }),
  );
});

test('performs the launch shortcut once, even if the app remounts', async () => {
  QuickActions.initial = { id: 'showCard' };
  await renderApp();
  expect(navigationRef.getCurrentRoute().name).toBe('Card');

  screen.unmount();
  await renderApp();

  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
});

test('opens Nearby while the app runs', async () => {
  await renderApp({ tab: 'Card', route: ['Settings'] });

  await selectShortcut('nearby');

  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
});

test('checks in from a cold start after one confirmation', async () => {
  QuickActions.initial = { id: 'checkIn' };

  const { confirmAction } = await renderApp();

  expect(confirmAction).toHaveBeenCalledTimes(1);
  expect(getVisitedMuseumIds()).toEqual(['lakeside-gallery']);
});

test('records nothing when the check-in is declined', async () => {
  await renderApp({ services: { confirmAction: async () => false } });

  await selectShortcut('checkIn');

  expect(getVisitedMuseumIds()).toEqual([]);
});
