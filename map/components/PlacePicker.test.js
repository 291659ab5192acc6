import { fireEvent, render, screen } from '@testing-library/react-native';
import { DENVER } from '../../test/support/fixtures.js';
import { usePlaceSearch } from '../hooks/usePlaceSearch.js';
import { PlacePicker } from './PlacePicker.js';

// museums/SearchScreen.test.js covers the hook's requests.
jest.mock('../hooks/usePlaceSearch.js', () => ({ usePlaceSearch: jest.fn() }));
jest.mock('../../common/components/Icon.js', () => ({ Icon: () => null }));

const REGION = { label: 'Colorado', kind: 'region', lat: 39, lon: -105.5 };
const TOWN = { label: 'Colorado Springs, CO', kind: 'town', ...DENVER };

function renderPicker(placeSearch, pickerProps) {
  const onSelectPlace = jest.fn();
  usePlaceSearch.mockReturnValue({ places: [], ...placeSearch });
  render(<PlacePicker label="Town" value="colo" onSelectPlace={onSelectPlace} {...pickerProps} />);
  return onSelectPlace;
}

test('the return key selects the first suggestion', () => {
  const onSelectPlace = renderPicker({ status: 'success', places: [REGION, TOWN] });

  fireEvent(screen.getByLabelText('Town'), 'submitEditing');

  expect(onSelectPlace).toHaveBeenCalledWith(REGION);
});

test('the return key ignores the suggestions of a previous query', () => {
  const onSelectPlace = renderPicker({ status: 'pending', places: [TOWN] });

  fireEvent(screen.getByLabelText('Town'), 'submitEditing');

  expect(onSelectPlace).not.toHaveBeenCalled();
});

test('isLocalityOnly omits states and provinces', () => {
  renderPicker({ status: 'success', places: [REGION, TOWN] }, { isLocalityOnly: true });

  expect(screen.queryByText('Colorado')).toBeNull();
  expect(screen.getByText('Colorado Springs, CO')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Looking up places…'],
  ['success', /^No place found/],
  ['offline', 'Needs a connection'],
  ['tooLong', 'Use 200 characters or fewer.'],
  ['error', "Places couldn't be loaded"],
])('status %s without places shows %s', (status, expectedText) => {
  renderPicker({ status });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
