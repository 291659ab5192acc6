import { act, screen } from '@testing-library/react-native';
import { navigationRef, openTab } from '../common/services/navigation.js';
import { renderApp } from '../test/support/renderApp.js';

test('openTab closes the screens above the tabs', async () => {
  await renderApp({ route: ['Settings'] });

  await act(async () => openTab('Lists'));

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

test("openTab returns to the first screen of the tab's stack", async () => {
  await renderApp({ route: ['MuseumDetail', { museumId: 'lakeside-gallery' }] });

  await act(async () => openTab('Nearby'));

  expect(navigationRef.canGoBack()).toBe(false);
});
