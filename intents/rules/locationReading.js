const REFUSALS_BY_STATUS = {
  denied: "Rotunda isn't allowed to use your location. Open the app to allow it, then try again.",
  requiresForeground:
    "Rotunda can't get your location while it's closed. Open the app, then try again.",
  unavailable: "Your current location couldn't be found. Try again outdoors, or with Rotunda open.",
};

/**
 * Returns the reply that refuses `location` (`{ status, position? }`), or undefined if its position
 * is valid and at most `maxAgeMs` old at the `Date` `now`.
 */
export function findLocationRefusal({ status, position }, now, maxAgeMs) {
  if (status !== 'granted') return REFUSALS_BY_STATUS[status];
  // Core Location marks invalid coordinates with a negative accuracy.
  const isUsable =
    position.accuracyM >= 0 && Math.abs(now.getTime() - position.timestampMs) <= maxAgeMs;
  return isUsable ? undefined : REFUSALS_BY_STATUS.unavailable;
}
