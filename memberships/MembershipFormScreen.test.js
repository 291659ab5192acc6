import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { navigationRef } from '../common/services/navigation.js';
import { useDatasetStore } from '../museums/stores/datasetStore.js';
import { useSettingsStore } from '../settings/stores/settingsStore.js';
import {
  createDataset,
  createMembership,
  createMuseum,
  MILWAUKEE,
} from '../test/support/fixtures.js';
import {
  advanceTime,
  backend,
  pressControl,
  renderApp,
  setIsOnline,
} from '../test/support/renderApp.js';
import { useMembershipStore } from './stores/membershipStore.js';

const FIRST_RUN_STATES = { settings: { hasCompletedFirstRun: false } };
const MILWAUKEE_PLACE = {
  label: 'Milwaukee, WI 53202',
  kind: 'postalCode',
  isUnambiguous: true,
  ...MILWAUKEE,
};

const getMemberships = () => useMembershipStore.getState().memberships;

function renderForm(options) {
  return renderApp({ tab: 'Card', route: ['MembershipForm'], ...options });
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function fillForm({ museumName = 'Lakeside Gallery', program = 'NARM' } = {}) {
  await enterText('Home museum', museumName);
  await pressControl(program, 'checkbox');
  await enterText('Member number', ' 2048 7731 ');
  await enterText('Name on card', 'Alex Rivera');
  await pressControl(/^Expiry date/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 8, 30));
  await advanceTime();
}

test('Skip completes the first run and opens Nearby', async () => {
  await renderApp({ states: FIRST_RUN_STATES });

  await pressControl('Skip');

  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
  expect(useSettingsStore.getState().hasCompletedFirstRun).toBe(true);
});

test('Save on the first run replaces the whole stack with Nearby', async () => {
  const { confirmAction } = await renderApp({ states: FIRST_RUN_STATES });
  await pressControl('Add membership');
  await fillForm();

  await pressControl('Save');

  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
  expect(navigationRef.canGoBack()).toBe(false);
  expect(confirmAction).not.toHaveBeenCalled();
});

test('stores a museum name typed in full as the dataset museum', async () => {
  await renderForm();
  await fillForm({ museumName: 'lakeside gallery' });

  await pressControl('Save');

  expect(getMemberships()).toMatchObject([
    {
      homeMuseumId: 'lakeside-gallery',
      homeMuseumName: 'Lakeside Gallery',
      homeLat: 41.8827,
      homeLocationPrecision: 'building',
      memberNumber: '2048 7731',
      expiry: '2027-09-30',
    },
  ]);
});

test("selects a picked museum's programs only after confirmation", async () => {
  await renderForm();
  await enterText('Home museum', 'lakes');
  await pressControl(/^Lakeside Gallery/);
  expect(screen.getByRole('checkbox', { name: 'NARM' })).not.toBeChecked();

  await pressControl('My card shows NARM');

  expect(screen.getByRole('checkbox', { name: 'NARM' })).toBeChecked();
});

test('drops the id and coordinates when the name is edited after a match', async () => {
  await renderForm({ isOnline: false });
  await fillForm();
  await enterText('Home museum', 'Prairie Pottery House');
  await enterText("Museum's town", 'Galena, IL');

  await pressControl('Save');

  expect(getMemberships()).toMatchObject([
    { homeMuseumId: undefined, homeLat: undefined, homeTown: 'Galena, IL' },
  ]);
});

test('asks for a choice when a partial name has suggestions', async () => {
  await renderForm();
  await fillForm({ museumName: 'Lakeside' });

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose your museum below/);
});

test('shows every error and keeps the typed text', async () => {
  await renderForm();
  await enterText('Member number', '7'.repeat(41));

  await pressControl('Save');

  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Enter the museum you belong to.',
    'Choose at least one program.',
    'Use 40 characters or fewer.',
    'Enter the name on your card.',
    'Choose the date your card expires.',
  ]);
  expect(screen.getByLabelText('Member number')).toHaveDisplayValue('7'.repeat(41));
});

test('announces the errors to a screen reader', async () => {
  await renderForm();
  await fillForm();
  await enterText('Member number', '');

  await pressControl('Save');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Enter your member number.'],
  ]);
});

test('creates one membership from a double tap on Save', async () => {
  await renderForm();
  await fillForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime();

  expect(getMemberships()).toHaveLength(1);
});

test('keeps the form open after a failed write and creates no duplicate on retry', async () => {
  await renderForm();
  await fillForm();
  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('Disk full')),
    () => pressControl('Save'),
  );
  expect(navigationRef.getCurrentRoute().name).toBe('MembershipForm');

  await pressControl('Save');

  expect(navigationRef.getCurrentRoute().name).toBe('Card');
  expect(getMemberships()).toHaveLength(1);
});

test('geocodes a town and residence saved offline once the connection returns', async () => {
  backend.onGet('/geocode').reply(200, [MILWAUKEE_PLACE]);
  await renderForm({ isOnline: false });
  await fillForm({ museumName: 'Prairie Pottery House', program: 'ASTC' });
  await enterText("Museum's town", '53202');
  await enterText(/^Your home ZIP code/, '53202');
  await pressControl('Save');
  expect(screen.getAllByText("“53202” isn't located yet")).toHaveLength(2);

  await setIsOnline(true);
  await advanceTime(1);

  expect(useSettingsStore.getState().residence).toEqual({
    label: 'Milwaukee, WI 53202',
    ...MILWAUKEE,
  });
  expect(getMemberships()).toMatchObject([{ homeLat: 43.04, homeLocationPrecision: 'city' }]);
});

test("drops the residence's coordinates when its text is edited", async () => {
  const residence = { label: 'Milwaukee, WI', ...MILWAUKEE };
  await renderForm({ isOnline: false, states: { settings: { residence } } });
  await fillForm({ program: 'ASTC' });
  await enterText(/^Your home ZIP code/, 'Denver CO');

  await pressControl('Save');

  expect(useSettingsStore.getState().residence).toEqual({ label: 'Denver CO' });
});

test('retries a failed background geocode after a minute', async () => {
  backend.onGet('/geocode').replyOnce(500).onGet('/geocode').reply(200, [MILWAUKEE_PLACE]);
  await renderApp({ states: { settings: { residence: { label: '53202' } } } });

  await advanceTime(61_000);

  expect(useSettingsStore.getState().residence.lat).toBe(43.04);
});

test('updates stored coordinates when a dataset update moves the home museum', async () => {
  await renderApp({ states: { memberships: { memberships: [createMembership()] } } });
  const dataset = createDataset([createMuseum({ id: 'foothills-museum', ...MILWAUKEE })]);

  await act(async () => useDatasetStore.setState({ dataset }));

  expect(getMemberships()[0].homeLat).toBe(43.04);
});

describe('an expired membership', () => {
  const states = { memberships: { memberships: [createMembership({ expiry: '2026-12-31' })] } };

  test('can be edited without a new expiry', async () => {
    await renderApp({ states, tab: 'Card' });
    await pressControl(/^Edit membership/);
    await enterText('Member number', '99');

    await pressControl('Save');

    expect(getMemberships()).toMatchObject([
      { memberNumber: '99', expiry: '2026-12-31', homeMuseumId: 'foothills-museum' },
    ]);
  });

  test('renews to a year later', async () => {
    await renderApp({ states, tab: 'Card' });
    await pressControl('Renew');

    await pressControl('Save');

    expect(screen.getByText('Dec 31, 2027')).toBeOnTheScreen();
  });
});
