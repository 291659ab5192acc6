import { CHICAGO, DENVER } from '../../test/support/fixtures.js';
import { selectLastLocation } from './lastLocation.js';

const DENVER_PLACE = { label: 'Denver, CO', ...DENVER };

function selectLocationAfterChange(location, changes, previousOverrides) {
  const previousState = {
    status: 'locating',
    position: null,
    chosenPlace: null,
    ...previousOverrides,
  };
  return selectLastLocation(location, { ...previousState, ...changes }, previousState);
}

test('replaces a chosen place with the coordinates of a new fix', () => {
  const changes = { status: 'granted', position: { ...CHICAGO, accuracyM: 10 } };

  expect(selectLocationAfterChange(DENVER_PLACE, changes)).toEqual(CHICAGO);
});

test("ignores the system's cached position", () => {
  expect(selectLocationAfterChange(null, { position: CHICAGO })).toBeNull();
});

test('uses a chosen place when the device has no position', () => {
  const location = selectLocationAfterChange(
    null,
    { chosenPlace: DENVER_PLACE },
    { status: 'denied' },
  );

  expect(location).toEqual(DENVER_PLACE);
});

test('does not measure from a whole state', () => {
  const chosenPlace = { ...DENVER, label: 'Colorado', areaCode: 'US-CO' };

  expect(selectLocationAfterChange(null, { chosenPlace }, { status: 'denied' })).toBeNull();
});

test('keeps the fix while the user browses another place', () => {
  const previousOverrides = { status: 'granted', position: CHICAGO };

  expect(selectLocationAfterChange(CHICAGO, { chosenPlace: DENVER_PLACE }, previousOverrides)).toBe(
    CHICAGO,
  );
});

test.each(['denied', 'notAsked'])('clears the fix when the status becomes %s', (status) => {
  expect(selectLocationAfterChange(CHICAGO, { status })).toBeNull();
});

test.each(['timedOut', 'servicesOff'])('keeps the fix when the status becomes %s', (status) => {
  expect(selectLocationAfterChange(CHICAGO, { status })).toBe(CHICAGO);
});

test('keeps a chosen place at a launch without permission', () => {
  expect(selectLocationAfterChange(DENVER_PLACE, { status: 'denied' })).toBe(DENVER_PLACE);
});
