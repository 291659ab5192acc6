import { createMuseum, MILWAUKEE } from '../../test/support/fixtures.js';
import { createDirectionsUrl, createMailUrl, createPhoneUrl, isWebUrl } from './externalUrls.js';

const MUSEUM = createMuseum({ name: 'Art & Co (West)' });
const CITY_MUSEUM = createMuseum({ name: 'A&B', locationPrecision: 'city' });

test.each([
  ['https://example.org/visit', true],
  ['HTTP://example.org', true],
  ['javascript:alert(1)', false],
  ['tel:5550100', false],
  [undefined, false],
])('isWebUrl(%p) is %p', (url, expectedResult) => {
  expect(isWebUrl(url)).toBe(expectedResult);
});

test.each([
  ['(312) 555-0100', 'tel:3125550100'],
  ['+1 312.555.0100', 'tel:+13125550100'],
  ['(312) 555-0100 ext. 12', 'tel:3125550100,12'],
])('createPhoneUrl(%p) is %p', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('createMailUrl percent-encodes reserved characters, line breaks and emoji', () => {
  const url = createMailUrl({ recipient: 'a@example.org', subject: 'A&B', body: '#1 5%+\n🎨' });

  expect(url).toBe('mailto:a@example.org?subject=A%26B&body=%231%205%25%2B%0D%0A%F0%9F%8E%A8');
});

test.each([
  ['https://maps.apple.com/?daddr=41.8827%2C-87.6233', { platform: 'ios', to: MUSEUM }],
  [
    'https://maps.apple.com/?saddr=43.04%2C-87.897&daddr=A%26B%2C%20Chicago%2C%20IL',
    { platform: 'ios', from: MILWAUKEE, to: CITY_MUSEUM },
  ],
  ['geo:0,0?q=41.8827%2C-87.6233(Art%20%26%20Co%20West)', { platform: 'android', to: MUSEUM }],
  ['geo:0,0?q=A%26B%2C%20Chicago%2C%20IL', { platform: 'android', to: CITY_MUSEUM }],
  [
    'https://www.google.com/maps/dir/?api=1&origin=43.04%2C-87.897&destination=41.8827%2C-87.6233',
    { platform: 'android', from: MILWAUKEE, to: MUSEUM },
  ],
])('createDirectionsUrl returns %s', (expectedUrl, parameters) => {
  expect(createDirectionsUrl(parameters)).toBe(expectedUrl);
});
