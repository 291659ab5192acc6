import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../common/services/navigation.js';
import { choosePlace } from '../map/stores/locationStore.js';
import {
  createHours,
  createMembership,
  createMuseum,
  MILWAUKEE,
} from '../test/support/fixtures.js';
import { advanceTime, pressControl, renderApp } from '../test/support/renderApp.js';
import {
  createDailyVisits,
  createListEntry,
  createVisit,
  createVisitLog,
} from '../test/support/visitFixtures.js';
import { SwipeToDelete } from './components/SwipeToDelete.js';
import { toggleBookmark } from './hooks/visitActions.js';
import { useVisitStore } from './stores/visitStore.js';

// Every row renders one `SwipeToDelete`, so its call count is the row render count.
jest.mock('./components/SwipeToDelete.js', () => ({
  SwipeToDelete: jest.fn(jest.requireActual('./components/SwipeToDelete.js').SwipeToDelete),
}));

function renderLists(records, options) {
  const states = {
    visits: createVisitLog(records),
    memberships: { memberships: [createMembership()] },
  };
  return renderApp({ states, tab: 'Lists', ...options });
}

async function renderVisitedList(visits, options) {
  await renderLists({ visits }, options);
  await pressControl('Visited', 'radio');
}

async function openFirstVisit() {
  fireEvent.press(screen.getAllByTestId('visit-row')[0]);
  await advanceTime();
}

async function deleteByScreenReader(testId) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

async function pickDate(date) {
  await pressControl(/^Date/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await advanceTime();
}

describe('Want to visit', () => {
  test('the empty state links to Nearby', async () => {
    await renderLists();

    await pressControl('Find museums nearby');

    expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
  });

  test('names the chosen place that distances are measured from', async () => {
    await renderLists({ wantEntries: [createListEntry()] });

    await act(async () => choosePlace({ label: 'Milwaukee, WI', ...MILWAUKEE }));

    expect(screen.getByText('Distances from Milwaukee, WI')).toBeOnTheScreen();
  });

  test('a row has the distance, open status and coverage', async () => {
    const museums = [createMuseum({ hours: createHours() })];
    await renderLists({ wantEntries: [createListEntry()] }, { museums, location: MILWAUKEE });

    expect(screen.getByTestId('museum-row')).toHaveAccessibleName(
      /81 mi, Open until 5 PM, Covered/,
    );
  });

  test('deleting an entry keeps the visits to that museum', async () => {
    await renderLists({ wantEntries: [createListEntry()], visits: [createVisit()] });

    await deleteByScreenReader('museum-row');

    expect(useVisitStore.getState()).toEqual(createVisitLog({ visits: [createVisit()] }));
  });

  test('a bookmark renders only the new row', async () => {
    const museums = [createMuseum(), createMuseum({ id: 'second-museum' })];
    await renderLists({ wantEntries: [createListEntry()] }, { museums });
    SwipeToDelete.mockClear();

    await act(async () => toggleBookmark(museums[1]));

    expect(SwipeToDelete).toHaveBeenCalledTimes(1);
  });
});

describe('Visited', () => {
  test('shows totals, months, ratings and notes', async () => {
    await renderVisitedList([
      createVisit({ localDate: '2026-12-19' }),
      createVisit({ rating: 5, note: 'Allow two hours.' }),
    ]);

    expect(screen.getByLabelText('2 Visits')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getAllByTestId('visit-row')[0]).toHaveAccessibleName(
      'Lakeside Gallery, Chicago, IL, Jan 2, 2027, 5 of 5 stars, Allow two hours.',
    );
  });

  test('Undo restores a deleted visit and its entry', async () => {
    const visits = [createVisit({ rating: 4, note: 'Prints' })];
    await renderVisitedList(visits);
    await deleteByScreenReader('visit-row');
    expect(screen.getByText('No visits yet')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Undo'));
    await advanceTime();

    expect(useVisitStore.getState()).toStrictEqual(createVisitLog({ visits }));
  });

  test('an edit among 5,000 visits renders only the edited row', async () => {
    await renderVisitedList(createDailyVisits(5000, [createMuseum()]));
    await openFirstVisit();
    await pressControl('1 star', 'radio');
    SwipeToDelete.mockClear();

    await pressControl('Save visit');

    expect(SwipeToDelete).toHaveBeenCalledTimes(1);
  });
});

describe('visit editor', () => {
  test('edits a visit to a delisted museum under its stored name', async () => {
    await renderVisitedList([
      createVisit({ museumId: 'delisted', museumName: 'Old Mill', rating: 2 }),
    ]);
    await openFirstVisit();

    fireEvent.changeText(screen.getByLabelText('Note'), 'Closed for good');
    await pressControl('Clear rating');
    await pressControl('Save visit');

    expect(screen.getByTestId('visit-row')).toHaveAccessibleName(
      'Old Mill, No longer listed, Jan 2, 2027, Rate this visit, Closed for good',
    );
  });

  test('rejects a future date', async () => {
    await renderVisitedList([createVisit()]);
    await openFirstVisit();

    await pickDate(new Date(2027, 0, 9));
    await pressControl('Save visit');

    expect(screen.getByText("A visit can't be in the future.")).toBeOnTheScreen();
    expect(useVisitStore.getState().visits[0].localDate).toBe('2027-01-02');
  });

  test('saves a visit again after a merge made its note longer than 500 characters', async () => {
    await renderVisitedList([
      createVisit({ localDate: '2027-01-03', note: 'a'.repeat(400) }),
      createVisit({ localDate: '2027-01-02', note: 'b'.repeat(400) }),
    ]);
    await openFirstVisit();
    await pickDate(new Date(2027, 0, 2));
    await pressControl('Save visit');

    await openFirstVisit();
    await pressControl('3 stars', 'radio');
    await pressControl('Save visit');

    expect(useVisitStore.getState().visits).toMatchObject([
      { rating: 3, note: `${'a'.repeat(400)}\n\n${'b'.repeat(400)}` },
    ]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('Delete visit with the confirmation %p leaves %p visits', async (isConfirmed, visitCount) => {
    const services = { confirmAction: async () => isConfirmed };
    await renderVisitedList([createVisit()], { services });
    await openFirstVisit();

    await pressControl('Delete visit');

    expect(useVisitStore.getState().visits).toHaveLength(visitCount);
  });
});
