import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { navigationRef } from '../common/services/navigation.js';
import {
  CHICAGO,
  createHours,
  createMembership,
  createMuseum,
  moveNorth,
} from '../test/support/fixtures.js';
import { advanceTime, pressControl, renderApp } from '../test/support/renderApp.js';
import { useVisitStore } from '../visits/stores/visitStore.js';

let mockReportEmail;

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('../common/services/config.js', () => ({
  get REPORT_EMAIL() {
    return mockReportEmail;
  },
}));

beforeEach(() => {
  mockReportEmail = 'reports@example.org';
});

function renderDetail({ museum, membership, routeName = 'MuseumDetail', ...options } = {}) {
  return renderApp({
    museums: [createMuseum(museum)],
    states: { memberships: { memberships: membership ? [createMembership(membership)] : [] } },
    route: [routeName, { museumId: 'lakeside-gallery' }],
    ...options,
  });
}

function getCoveragePanel() {
  return within(screen.getByTestId('coverage-panel'));
}

describe('Museum detail', () => {
  test('acceptance check 3: an unexpired NARM membership covers a NARM museum', async () => {
    await renderDetail({ membership: { programs: ['NARM'] } });

    expect(getCoveragePanel().getByRole('heading', { name: 'Covered' })).toBeOnTheScreen();
    expect(getCoveragePanel().getByText(/may not be free/)).toBeOnTheScreen();
  });

  test('acceptance check 4: a membership that expired yesterday does not cover', async () => {
    await renderDetail({ membership: { expiry: '2027-01-07' } });

    expect(getCoveragePanel().getByRole('heading', { name: 'Expired' })).toBeOnTheScreen();
    expect(getCoveragePanel().queryByText(/Covered|Show card/)).toBeNull();
  });

  test('acceptance check 5: "By appointment" appears only on the day without hours', async () => {
    const hours = createHours({ weekdays: [2, 3, 4, 5, 6] });
    await renderDetail({ museum: { hours, appointmentOnly: [{ weekday: 1 }, { weekday: 2 }] } });

    expect(screen.getAllByText('By appointment')).toHaveLength(1);
    expect(screen.getByLabelText('Monday, By appointment')).toBeOnTheScreen();
  });

  test('omits Call and Website for a museum that has neither', async () => {
    await renderDetail();

    expect(screen.queryByRole('button', { name: /Call|Website/ })).toBeNull();
  });

  test('shows the phone number if the call cannot start', async () => {
    await renderDetail({ museum: { phone: '(312) 555-0100' } });
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:'));

    await pressControl('Call for hours');

    expect(screen.getByText(/The number is \(312\) 555-0100/)).toBeOnTheScreen();
  });

  test('has a Close button as a sheet', async () => {
    await renderDetail({ routeName: 'MuseumSheet', tab: 'Lists' });

    await pressControl('Close');

    expect(navigationRef.getCurrentRoute().name).toBe('Lists');
  });

  test('explains an unknown museum id', async () => {
    await renderDetail({ museum: { id: 'another-museum' } });

    expect(screen.getByText("This museum isn't listed")).toBeOnTheScreen();
  });

  test('Rate creates one visit if there is none, also on a double tap of Save', async () => {
    await renderDetail();
    await pressControl('Rate');
    await pressControl('4 stars', 'radio');

    fireEvent.press(screen.getByRole('button', { name: 'Save visit' }));
    await pressControl('Save visit');

    expect(screen.getByLabelText('Visit on Jan 8, 2027, 4 of 5 stars')).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  test('acceptance check 9: is refused over 500 m from every museum', async () => {
    await renderDetail({ location: moveNorth(CHICAGO, 0.51) });

    await pressControl('Check in');

    expect(screen.getByText('No participating museum nearby')).toBeOnTheScreen();
    expect(useVisitStore.getState()).toEqual({ listEntries: [], visits: [] });
  });

  test('a double tap records one visit and moves the bookmark to Visited', async () => {
    await renderDetail();
    await pressControl('Add to Want to visit');

    fireEvent.press(screen.getByRole('button', { name: 'Check in' }));
    await pressControl('Check in');

    expect(useVisitStore.getState()).toMatchObject({
      listEntries: [{ list: 'visited' }],
      visits: [{ localDate: '2027-01-08' }],
    });
  });

  test('offers a rating', async () => {
    await renderDetail();
    await pressControl('Check in');

    fireEvent.press(screen.getByText('Checked in at Lakeside Gallery'));
    await advanceTime();

    expect(screen.getByRole('radio', { name: '5 stars' })).toBeOnTheScreen();
  });

  test.each([
    [{ state: 'denied' }, /Allow Rotunda to use your location to check in/],
    [{ state: 'servicesOff' }, /Turn it on to check in/],
    [{ state: 'timedOut' }, /Try again near a window/],
    [{ ...CHICAGO, accuracyM: 3000 }, /isn't precise enough/],
  ])('the location %j gets its own message and no record', async (location, expectedMessage) => {
    await renderDetail({ location });

    await pressControl('Check in');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(useVisitStore.getState().visits).toEqual([]);
  });

  test('reports a failed write instead of success', async () => {
    await renderDetail();

    await AsyncStorage.setItem.withImplementation(
      () => Promise.reject(new Error('Disk full')),
      () => pressControl('Mark visited'),
    );

    expect(screen.getByText("This change couldn't be saved on your phone.")).toBeOnTheScreen();
  });
});

describe('Report a problem', () => {
  async function fillReport(details) {
    const services = await renderDetail({ membership: {} });
    await pressControl('Report a problem');
    await pressControl('Hours', 'radio');
    fireEvent.changeText(screen.getByLabelText('Details'), details);
    await advanceTime();
    return services;
  }

  test('acceptance check 10: 1001 characters block submission and show a counter', async () => {
    const services = await fillReport('a'.repeat(1001));

    await pressControl('Review and send');

    expect(screen.getByText('1001 / 1000')).toHaveStyle({ color: '#FCA5A5' });
    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(services.shareText).not.toHaveBeenCalled();
  });

  test('opens the mail composer with 1000 characters and keeps the text', async () => {
    await fillReport('a'.repeat(1000));

    await pressControl('Review and send');

    expect(Linking.openURL.mock.lastCall[0]).toMatch(/^mailto:reports@example\.org\?.*a{1000}/);
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('a'.repeat(1000));
  });

  test('shares a message without personal data if no recipient is configured', async () => {
    mockReportEmail = undefined;
    const services = await fillReport('Opens at 9 & closes at 4');

    await pressControl('Review and send');

    expect(services.shareText).toHaveBeenCalledWith({
      title: 'Rotunda report: Lakeside Gallery',
      message:
        'Opens at 9 & closes at 4\n\nMuseum: Lakeside Gallery, Chicago, IL\nProblem: Hours\nMuseum ID: lakeside-gallery\nData version: 2027-01-01T12:00:00.000Z',
    });
  });

  test('shares a message that names the recipient if there is no mail app', async () => {
    const services = await fillReport('Opens at 9');
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for mailto:'));

    await pressControl('Review and send');

    expect(services.shareText.mock.lastCall[0].message).toMatch(/^Send to: reports@example\.org\n/);
  });
});
