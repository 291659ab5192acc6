import { fireEvent, screen } from '@testing-library/react-native';
import { DENVER } from './fixtures.js';
import { advanceTime } from './renderApp.js';

export const DENVER_PLACE = { label: 'Denver, CO', kind: 'town', ...DENVER };

const PLACE_SEARCH_DELAY_MS = 300;

/** Returns the names of the visible `MuseumRow`s, in order. */
export function getRowNames() {
  return screen
    .queryAllByTestId('museum-row')
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** Sets the field labelled `label` to `text`, then runs the debounced place request. */
export async function enterSearchText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(PLACE_SEARCH_DELAY_MS);
  // The request, its result and a toast each start a timer only after the previous render.
  for (let renderIndex = 0; renderIndex < 3; renderIndex += 1) await advanceTime(1);
}
