import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeFiles } from '../dev/fakes/fakeFiles.js';
import { FAKE_PASS_BYTES, FAKE_PASS_RESPONSE } from '../test/support/fakePass.js';
import {
  ASTC_EXCLUSION,
  CHICAGO,
  createMembership,
  createMuseum,
  moveNorth,
} from '../test/support/fixtures.js';
import {
  advanceTime,
  backend,
  pressControl,
  renderApp,
  setAppState,
} from '../test/support/renderApp.js';

const GARDEN_MEMBERSHIP = createMembership({
  id: 'garden',
  programs: ['AHS'],
  homeMuseumName: 'Prairie Garden',
  memberNumber: 'G-55',
});

function renderCard({ memberships = [createMembership()], ...options } = {}) {
  return renderApp({ states: { memberships: { memberships } }, tab: 'Card', ...options });
}

function renderCardWithPhoto(services) {
  return renderCard({
    memberships: [createMembership({ frontPhotoFileName: 'old.jpg' })],
    services: { files: createFakeFiles(new Map([['card-photos/old.jpg', 'b2xk']])), ...services },
  });
}

async function openPassPreview(options) {
  const services = await renderCard(options);
  await pressControl('Add to Wallet');
  return services;
}

test('brings a back card to the front', async () => {
  await renderCard({ memberships: [createMembership(), GARDEN_MEMBERSHIP] });

  await pressControl('Show Prairie Garden card');

  expect(screen.getByText('G-55')).toBeOnTheScreen();
  expect(screen.queryByText('2048 7731')).toBeNull();
});

test('deletes a membership and its photos only after confirmation', async () => {
  const { confirmAction, files } = await renderCardWithPhoto();
  confirmAction.mockResolvedValueOnce(false);
  await pressControl('Delete membership');
  expect(await files.listFileNames('card-photos')).toEqual(['old.jpg']);

  await pressControl('Delete membership');

  expect(screen.getByText("Add your membership to see where it's honoured")).toBeOnTheScreen();
  expect(await files.listFileNames('card-photos')).toEqual([]);
});

describe('photos', () => {
  test('replaces the previous file with a new photo', async () => {
    const pickPhoto = async () => ({ status: 'picked', jpegBase64: 'bmV3' });
    const { files } = await renderCardWithPhoto({ pickPhoto });
    await pressControl(/^Photos of your card/);

    await pressControl('Library, front of card');

    expect(screen.getByLabelText('Front of your card').props.source.uri).toMatch(/bmV3$/);
    expect(await files.listFileNames('card-photos')).toHaveLength(1);
  });

  test('explains a denied camera permission', async () => {
    await renderCardWithPhoto({ pickPhoto: async () => ({ status: 'denied' }) });
    await pressControl(/^Photos of your card/);

    await pressControl('Camera, back of card');

    expect(screen.getByText("Rotunda can't use the camera")).toBeOnTheScreen();
  });
});

describe('desk', () => {
  test('selects the covering card for each nearby museum while offline', async () => {
    const garden = createMuseum({ id: 'fern', name: 'Fern House', programs: ['AHS'] });
    await renderCard({
      museums: [garden, createMuseum(moveNorth(CHICAGO, 0.3))],
      memberships: [createMembership(), GARDEN_MEMBERSHIP],
      isOnline: false,
    });

    await pressControl('Show at desk');
    expect(
      screen.getByText(/member of Prairie Garden, visiting through the AHS/),
    ).toBeOnTheScreen();

    await pressControl('Lakeside Gallery', 'radio');
    expect(screen.getByText(/Foothills Museum, visiting through the NARM/)).toBeOnTheScreen();
  });

  test('offers nearby museums but selects none from an approximate position', async () => {
    await renderCard({ location: { ...CHICAGO, accuracyM: 3000 } });

    await pressControl('Show at desk');

    expect(screen.getByRole('radio', { name: 'Lakeside Gallery' })).not.toBeChecked();
    expect(screen.getByText('Ask at the desk')).toBeOnTheScreen();
  });

  test('links to the residence when coverage depends on it', async () => {
    await renderCard({
      museums: [createMuseum({ programs: ['ASTC'], exclusions: [ASTC_EXCLUSION] })],
      memberships: [createMembership({ programs: ['ASTC'] })],
    });
    await pressControl('Show at desk');

    await pressControl('Add your home ZIP code or town');

    expect(screen.getByLabelText('Home ZIP code or town')).toBeOnTheScreen();
  });

  test('restores the brightness on backgrounding and on close', async () => {
    const { setFullBrightness } = await renderCard();

    await pressControl('Show at desk');
    await setAppState('inactive');
    await setAppState('active');
    await pressControl('Close');

    expect(setFullBrightness.mock.calls.flat()).toEqual([true, false, true, false]);
  });

  test('shows the benefit, residence reminder and home phone for a given museum', async () => {
    await renderCard({
      museums: [
        createMuseum({ programs: ['ASTC'], requiresProofOfResidence: true }),
        createMuseum({ id: 'foothills-museum', phone: '(303) 555-0100' }),
      ],
      memberships: [GARDEN_MEMBERSHIP, createMembership({ programs: ['ASTC'] })],
      location: { state: 'denied' },
      route: ['Desk', { museumId: 'lakeside-gallery' }],
    });

    expect(screen.getByText('Member admission.')).toBeOnTheScreen();
    expect(screen.getByText('Have proof of residence ready')).toBeOnTheScreen();
    expect(screen.getByText('(303) 555-0100')).toBeOnTheScreen();
  });
});

describe('Wallet pass', () => {
  test('acceptance check 11: the preview shows the member number and up to 5 museums', async () => {
    const museums = [6, 5, 4, 3, 2, 1].map((distanceKm) =>
      createMuseum({
        id: `m${distanceKm}`,
        name: `Gallery ${distanceKm}`,
        ...moveNorth(CHICAGO, distanceKm),
      }),
    );

    await openPassPreview({ museums });

    expect(within(screen.getByTestId('pass-preview')).getByText('2048 7731')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Gallery \d$/).map(({ props }) => props.children)).toEqual([
      'Gallery 1',
      'Gallery 2',
      'Gallery 3',
      'Gallery 4',
      'Gallery 5',
    ]);
    expect(backend.history.post).toEqual([]);
  });

  test('sends no museums without a location', async () => {
    backend.onPost('/pass').reply(...FAKE_PASS_RESPONSE);
    await openPassPreview({ location: { state: 'denied' } });

    await pressControl('Create pass');

    expect(screen.getByText('No museums on this pass')).toBeOnTheScreen();
    expect(JSON.parse(backend.history.post[0].data).museums).toEqual([]);
  });

  test('disables creation while offline', async () => {
    await openPassPreview({ isOnline: false });

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create pass' })).toBeDisabled();
  });

  test('loads a card that exceeds an input limit and explains its refusal', async () => {
    await openPassPreview({ memberships: [createMembership({ homeMuseumName: 'x'.repeat(121) })] });

    await pressControl('Create pass');

    expect(screen.getByText('A card detail is too long for a pass')).toBeOnTheScreen();
  });

  test('offers a new pass once the added card is renewed', async () => {
    backend.onPost('/pass').reply(...FAKE_PASS_RESPONSE);
    await openPassPreview({ memberships: [createMembership({ expiry: '2027-01-20' })] });
    await pressControl('Create pass');

    await pressControl('Renew');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Create pass' })).toBeEnabled();
  });

  test.each([
    ['a timeout', (handler) => handler.timeoutOnce()],
    ['a 503 response', (handler) => handler.replyOnce(503)],
    ['an HTML response', (handler) => handler.replyOnce(200, '', { 'content-type': 'text/html' })],
  ])('offers a retry after %s', async (_description, mockFailure) => {
    mockFailure(backend.onPost('/pass'));
    backend.onPost('/pass').reply(...FAKE_PASS_RESPONSE);
    const { addPassToWallet } = await openPassPreview();
    await pressControl('Create pass');

    fireEvent.press(screen.getByText('Retry'));
    await advanceTime();

    expect(addPassToWallet.mock.calls).toEqual([[FAKE_PASS_BYTES]]);
  });

  test('ignores a response that arrives after the preview closes', async () => {
    backend
      .onPost('/pass')
      .withDelayInMs(2000)
      .reply(...FAKE_PASS_RESPONSE);
    const { addPassToWallet } = await openPassPreview();
    await pressControl('Create pass');

    await pressControl('Close');
    await advanceTime(2000);

    expect(addPassToWallet).not.toHaveBeenCalled();
  });

  test('keeps a shared pass file until the preview closes', async () => {
    backend.onPost('/pass').reply(...FAKE_PASS_RESPONSE);
    const { addPassToWallet, files } = await openPassPreview();
    addPassToWallet.mockImplementation(async () => {
      await files.writeBase64('wallet-passes/Rotunda.pkpass', 'UEs=');
      return 'shared';
    });

    await pressControl('Create pass');
    expect(await files.listFileNames('wallet-passes')).toEqual(['Rotunda.pkpass']);

    await pressControl('Close');
    expect(await files.listFileNames('wallet-passes')).toEqual([]);
  });
});
