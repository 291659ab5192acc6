import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { clickButton, expect, openApp, selectTab, test } from '../support/preview.js';
import { selectEndpoint, waitForRoute } from '../support/tripPreview.js';

// The page, its bundle, its assets and its map tiles exist only in the browser preview.
const PREVIEW_PATH_PATTERN = /^\/($|index\.bundle|_expo\/|assets\/|favicon\.ico|tiles\/)/;
const BROWSER_HEADER_PATTERN = /^(accept-language|origin|referer|user-agent|sec-)/;

const getEndpoint = (request) => `${request.method()} ${new URL(request.url()).pathname}`;
const getUniqueValues = (values) => [...new Set(values)].sort();

async function runEveryNetworkFeature(page) {
  await openApp(page, { states: createSampleStates(NOW) });

  await selectTab(page, 'Search');
  await page.getByLabel('Search museums and places').fill('Denver');
  await clickButton(page, 'Denver, CO');

  await selectTab(page, 'Trip');
  await selectEndpoint(page, 'end', 'St. Louis, MO');
  await waitForRoute(page);

  await selectTab(page, 'Card');
  await clickButton(page, 'Add to Wallet');
  await clickButton(page, 'Create pass');
  await clickButton(page, 'Add pass');
  await clickButton(page, 'Close');

  await clickButton(page, 'Settings');
  await Promise.all([page.waitForResponse('**/museums'), clickButton(page, /Update museum data/)]);
}

test('a session that uses every network feature sends only the documented data', async ({
  page,
}) => {
  const requests = [];
  page.on('request', (request) => {
    const { protocol, pathname } = new URL(request.url());
    if (protocol.startsWith('http') && !PREVIEW_PATH_PATTERN.test(pathname)) requests.push(request);
  });
  const findBody = (endpoint) =>
    requests.find((request) => getEndpoint(request) === endpoint).postDataJSON();

  await runEveryNetworkFeature(page);

  await test.step('only the four documented endpoints are called', () => {
    expect(getUniqueValues(requests.map(getEndpoint))).toEqual([
      'GET /geocode',
      'GET /museums',
      'POST /pass',
      'POST /route',
    ]);
  });

  await test.step('query strings hold only the typed text', () => {
    const queryStrings = requests.map((request) => new URL(request.url()).search);
    expect(getUniqueValues(queryStrings)).toEqual(['', '?q=Denver', '?q=St.+Louis,+MO']);
  });

  await test.step('headers carry no identifier', () => {
    const headerNames = requests
      .flatMap((request) => Object.keys(request.headers()))
      .filter((headerName) => !BROWSER_HEADER_PATTERN.test(headerName));
    expect(getUniqueValues(headerNames)).toEqual(['accept', 'content-type', 'if-none-match']);
  });

  await test.step('no cookie is set', async () => {
    expect(await page.context().cookies()).toEqual([]);
  });

  await test.step('the route request holds only two points', () => {
    const point = { lat: expect.any(Number), lon: expect.any(Number) };
    expect(findBody('POST /route')).toEqual({ start: point, end: point });
  });

  await test.step('the pass request holds only the printed card fields and museums', () => {
    expect(findBody('POST /pass')).toEqual({
      card: {
        programs: ['NARM', 'ROAM'],
        homeMuseumName: 'Milwaukee Art Museum',
        memberNumber: '2048 7731',
        nameOnCard: 'Alex Rivera',
        expiry: expect.any(String),
      },
      museums: expect.any(Array),
    });
  });
});
