// Increment when the snapshot or the dataset changes shape: after an app update, a voice action can
// run before the app has rewritten either file.
const SNAPSHOT_VERSION = 1;

function omitCardholderFields({ memberNumber, nameOnCard, ...otherFields }) {
  return otherFields;
}

/** Returns the JSON of the personal state that voice actions read. */
export function serializeSnapshot({ memberships, residence, units }) {
  return JSON.stringify({
    version: SNAPSHOT_VERSION,
    memberships: memberships.map(omitCardholderFields),
    residence,
    units,
  });
}

/** Returns `{ memberships, residence, units }`, or undefined for `null` or another version. */
export function parseSnapshot(snapshotJson) {
  const { version, ...snapshot } = JSON.parse(snapshotJson) ?? {};
  return version === SNAPSHOT_VERSION ? snapshot : undefined;
}
