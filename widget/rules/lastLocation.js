const REVOKED_STATUSES = ['denied', 'notAsked'];

/** Returns null for a device fix if location `status` has no permission. A chosen place is kept. */
export function dropRevokedLocation(location, status) {
  return REVOKED_STATUSES.includes(status) && !location?.label ? null : location;
}

/**
 * Returns the widget's location after the location store went from `previousState` to `state`.
 * Only a new fix or a newly chosen place replaces `location`, so an erased one is never restored
 * from memory or from the system's cached position, which arrives with status `locating`.
 */
export function selectLastLocation(location, state, previousState) {
  const { status, position, chosenPlace } = state;
  if (status === 'granted' && position !== previousState.position) {
    return { lat: position.lat, lon: position.lon };
  }
  const isNewPlace = chosenPlace && chosenPlace !== previousState.chosenPlace;
  // A whole state or country has no point to measure distances from.
  if (!position && isNewPlace && !chosenPlace.areaCode) {
    return { label: chosenPlace.label, lat: chosenPlace.lat, lon: chosenPlace.lon };
  }
  return dropRevokedLocation(location, status);
}
