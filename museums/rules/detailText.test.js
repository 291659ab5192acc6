import { ASTC_EXCLUSION, createMuseum, MILWAUKEE, NOW } from '../../test/support/fixtures.js';
import {
  describeExclusion,
  describeLocalTime,
  describeLocation,
  getDayNote,
} from './detailText.js';

test('describeLocation omits an empty address and an unknown distance', () => {
  expect(describeLocation(createMuseum({ address: '' }), null, 'mi')).toBe('Chicago, IL');
});

test('describeLocation names a chosen place', () => {
  expect(describeLocation(createMuseum(), { ...MILWAUKEE, label: 'Milwaukee, WI' }, 'mi')).toBe(
    '1 Example Street, Chicago, IL · 81 mi from Milwaukee, WI',
  );
});

test('describeLocation says that a distance is from an expired position', () => {
  expect(describeLocation(createMuseum(), { ...MILWAUKEE, isStale: true }, 'mi')).toBe(
    '1 Example Street, Chicago, IL · 81 mi from your last location',
  );
});

test.each([
  ['America/Winnipeg', undefined],
  ['America/Denver', "It's 11 AM in Golden. Hours are in local time."],
])('describeLocalTime compares the clock of %s with the device', (timeZone, expectedText) => {
  expect(describeLocalTime(createMuseum({ city: 'Golden', timeZone }), NOW)).toBe(expectedText);
});

test.each([
  ['Thanksgiving', { status: 'closed', isHoliday: true, closure: { note: 'Thanksgiving' } }],
  ['Special closure', { status: 'closed', closure: {} }],
  ['Holiday hours may differ', { status: 'open', isHoliday: true }],
  [undefined, { status: 'closed', isHoliday: true }],
])('getDayNote returns %p for %j', (expectedNote, day) => {
  expect(getDayNote(day)).toBe(expectedNote);
});

test('describeExclusion names every origin', () => {
  expect(describeExclusion(ASTC_EXCLUSION, 'mi')).toBe(
    'Not offered if your home museum or your own home is within 90 mi, in a straight line.',
  );
});

test('describeExclusion words a discretionary rule as a possibility', () => {
  const exclusion = { origins: ['homeMuseum'], radiusKm: 80, isDiscretionary: true };

  expect(describeExclusion(exclusion, 'km')).toBe(
    'May be refused if your home museum is within 80 km, in a straight line.',
  );
});
