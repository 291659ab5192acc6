import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native';
import { navigationRef } from '../common/services/navigation.js';
import { createMuseum, DENVER, MILWAUKEE } from '../test/support/fixtures.js';
import { DENVER_PLACE, enterSearchText, getRowNames } from '../test/support/museumLists.js';
import { advanceTime, backend, pressControl, renderApp } from '../test/support/renderApp.js';

const FIELD_LABEL = 'Search museums and places';
const MILWAUKEE_PLACE = { label: 'Milwaukee, WI', kind: 'town', ...MILWAUKEE };
const MUSEUMS = [
  createMuseum({ id: 'peak', name: 'Peak Gallery', city: 'Denver', region: 'CO', ...DENVER }),
  createMuseum({ id: 'rose', name: 'Rose Garden', category: 'garden', programs: ['AHS'] }),
  createMuseum(),
];

const renderSearch = (options) => renderApp({ museums: MUSEUMS, tab: 'Search', ...options });
const enterQuery = (text) => enterSearchText(FIELD_LABEL, text);
const getGeocodeRequests = () => backend.history.get.filter(({ url }) => url === '/geocode');

describe('museums', () => {
  test('acceptance check 6: offline, part of a name finds museums under a banner', async () => {
    await renderSearch({ isOnline: false });

    await enterQuery('lakes');

    expect(getRowNames()).toEqual(['Lakeside Gallery']);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(getGeocodeRequests()).toEqual([]);
  });

  test('no results says that the museum may still be in a program', async () => {
    await renderSearch();

    await enterQuery('quokka museum');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'NARM directory' })).toBeOnTheScreen();
    expect(getGeocodeRequests()).toEqual([]);
  });

  test('refuses text over 200 characters', async () => {
    await renderSearch();

    await enterQuery('x'.repeat(201));

    expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('browses a category by distance', async () => {
    await renderSearch();

    await pressControl('Art, 2 listed');

    expect(getRowNames()).toEqual(['Lakeside Gallery', 'Peak Gallery']);
  });

  test('searches within a browsed program until it is cleared', async () => {
    await renderSearch();
    await pressControl(/^AHS/);
    expect(getRowNames()).toEqual(['Rose Garden']);
    await enterQuery('peak gallery');

    await pressControl('Search all museums');

    expect(getRowNames()).toEqual(['Peak Gallery']);
  });

  test('pads the results by the height of the keyboard', async () => {
    const selectOpenKeyboard = (selector) => selector({ isVisible: true, height: 300 });
    await useKeyboardState.withImplementation(selectOpenKeyboard, async () => {
      await renderSearch();
      await enterQuery('gallery');
    });

    const { contentContainerStyle } = screen.getByTestId('museum-list').props;

    expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(316);
  });
});

describe('recent searches', () => {
  test('repeats a submitted text', async () => {
    await renderSearch();
    await enterQuery('peak gallery');
    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
    await pressControl('Clear text');

    await pressControl('peak gallery');

    expect(getRowNames()).toEqual(['Peak Gallery']);
  });

  test('opens a stored museum and omits one that left the dataset', async () => {
    const searches = [
      { type: 'museum', label: 'Former Museum', museumId: 'former' },
      { type: 'museum', label: 'Rose Garden', museumId: 'rose' },
    ];
    await renderSearch({ states: { recentSearches: { searches } } });
    expect(screen.queryByText('Former Museum')).toBeNull();

    await pressControl('Rose Garden');

    expect(navigationRef.getCurrentRoute().params).toEqual({ museumId: 'rose' });
  });

  test('can be cleared', async () => {
    const searches = [{ type: 'text', label: 'boats' }];
    await renderSearch({ states: { recentSearches: { searches } } });

    await pressControl('Clear recent searches');

    expect(screen.queryByText('boats')).toBeNull();
  });
});

describe('places', () => {
  test('picking a place opens Nearby there', async () => {
    await renderSearch();
    backend.onGet('/geocode').reply(200, [DENVER_PLACE]);
    await enterQuery('denver');

    await pressControl('Denver, CO');

    expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
    expect(getRowNames()[0]).toBe('Peak Gallery');
  });

  test('shows 2 museums above the places until "Show all" is pressed', async () => {
    const museums = ['a', 'b', 'c', 'd'].map((id) => createMuseum({ id, city: 'Denver' }));
    await renderSearch({ museums });
    backend.onGet('/geocode').reply(200, [DENVER_PLACE]);
    await enterQuery('denver');
    expect(getRowNames()).toHaveLength(2);

    await pressControl('Show all');

    expect(getRowNames()).toHaveLength(4);
  });

  test('debounces consecutive keystrokes into one request', async () => {
    await renderSearch();
    backend.onGet('/geocode').reply(200, [DENVER_PLACE]);

    for (const text of ['d', 'de', 'den', 'denv']) {
      fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
      await advanceTime(100);
    }
    await enterQuery('denve');

    expect(getGeocodeRequests().map(({ params }) => params.q)).toEqual(['denve']);
  });

  test('aborts a superseded request and ignores its late response', async () => {
    let sendLateResponse;
    await renderSearch();
    backend
      .onGet('/geocode')
      .replyOnce(() => new Promise((resolve) => (sendLateResponse = resolve)));
    backend.onGet('/geocode').replyOnce(200, [MILWAUKEE_PLACE]);
    await enterQuery('80202');
    await enterQuery('milw');

    sendLateResponse([200, [DENVER_PLACE]]);
    await advanceTime(1);

    expect(getGeocodeRequests().map(({ signal }) => signal.aborted)).toEqual([true, false]);
    expect(screen.getByText('Milwaukee, WI')).toBeOnTheScreen();
    expect(screen.queryByText('Denver, CO')).toBeNull();
  });

  test('a provider failure keeps the previous places and offers a retry', async () => {
    await renderSearch();
    backend.onGet('/geocode').replyOnce(200, [MILWAUKEE_PLACE]);
    backend.onGet('/geocode').replyOnce(503);
    backend.onGet('/geocode').replyOnce(200, [DENVER_PLACE]);
    await enterQuery('milw');
    await enterQuery('80202');
    expect(screen.getByText('Milwaukee, WI')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Retry'));
    await advanceTime(1);

    expect(screen.getByText('Denver, CO')).toBeOnTheScreen();
  });

  test('withdraws the retry toast when the text changes', async () => {
    await renderSearch();
    backend.onGet('/geocode').timeout();
    await enterQuery('milw');
    expect(screen.getByText('Place search took too long.')).toBeOnTheScreen();

    await enterQuery('m');

    expect(screen.queryByText('Place search took too long.')).toBeNull();
  });
});
