const PERMISSION_REPLY =
  "Rotunda isn't allowed to use your location. Open the app to allow it, then try again.";
const NO_POSITION_REPLY =
  "Your current location couldn't be found. Try again near a window or outdoors.";

/**
 * Returns the reply that refuses `location` (`{ status, position? }`), or undefined if its position
 * is valid and at most `maxAgeMs` old at the `Date` `now`.
 */
export function findLocationRefusal({ status, position }, now, maxAgeMs) {
  if (status === 'denied') return PERMISSION_REPLY;
  // Core Location marks invalid coordinates with a negative accuracy.
  const isUsable =
    position?.accuracyM >= 0 && Math.abs(now.getTime() - position.timestampMs) <= maxAgeMs;
  return isUsable ? undefined : NO_POSITION_REPLY;
}
