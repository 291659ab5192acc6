import { findUnambiguousPlace, normalizeLocality } from './locality.js';

function createPlace(label) {
  if (/\d/.test(label)) return { label, lat: 40, lon: -90, kind: 'postalCode' };
  return { label, lat: 40, lon: -90, kind: label.includes(',') ? 'town' : 'region' };
}

test.each([
  ['53202', ['Milwaukee, WI 53202']],
  ['m5v 3l9', ['Toronto, ON M5V']],
  ['springfield il', ['Springfield, IL']],
  ['Springfield, Illinois', ['Springfield, IL']],
  ['St Louis MO', ['St. Louis, MO']],
  ['Montreal', ['Montréal, QC', 'Montréal-Est, QC']],
  ['Franklin PA', ['Franklin, PA', 'Franklin Park, IL']],
  ['12 Main St, Dayton, OH', ['Dayton, OH']],
])('resolves %p to its first result', (text, labels) => {
  expect(findUnambiguousPlace(text, labels.map(createPlace)).label).toBe(labels[0]);
});

test.each([
  ['a shared name', 'Springfield', ['Springfield, MO', 'Springfield, MA']],
  ['a misspelling', 'Milwakee', ['Milwaukee, WI']],
  ['a prefix', 'Milwauke', ['Milwaukee, WI']],
  ['a state', 'Wisconsin', ['Wisconsin', 'Wisconsin Rapids, WI']],
  ['a name shared with a state', 'New York', ['New York, NY', 'New York State']],
  ['a different state code', 'Philadelphia OH', ['Philadelphia, PA']],
  ['a contradictory postal code', 'Dayton OH 90210', ['Dayton, OH', 'Beverly Hills, CA 90210']],
  ['a hamlet outranked by a correction', 'Pittsburg', ['Pittsburgh, PA', 'Pittsburg, NH']],
  ['text without results', 'Nowhere', []],
])('leaves %s unresolved', (_description, text, labels) => {
  expect(findUnambiguousPlace(text, labels.map(createPlace))).toBeUndefined();
});

test('normalizes a blank locality to undefined', () => {
  expect(normalizeLocality({ label: '  ' })).toBeUndefined();
});
