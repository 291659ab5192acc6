import MockAdapter from 'axios-mock-adapter';
import { apiClient } from '../../common/services/apiClient.js';
import { createDataset, createMuseum } from '../../test/support/fixtures.js';
import { describeDatasetUpdate } from '../rules/datasetUpdateText.js';
import { downloadDataset } from './datasetDownload.js';

const backend = new MockAdapter(apiClient);
const CURRENT_DATASET = createDataset([createMuseum()]);
const CORRUPT_REASON = 'The download was damaged or incomplete.';
const EMPTY_REASON = 'The download had no museums in it.';

function createBody(overrides = {}) {
  return JSON.stringify({ ...CURRENT_DATASET, dataVersion: '2027-01-05T12:00:00Z', ...overrides });
}

function createMuseums(museumCount) {
  return Array.from({ length: museumCount }, (_, index) => createMuseum({ id: `id-${index}` }));
}

function downloadBody(body) {
  backend.onGet('/museums').reply(200, body);
  return downloadDataset(CURRENT_DATASET);
}

beforeEach(() => backend.reset());
afterEach(() => jest.useRealTimers());

test('returns every museum of a dataset that spans several validation batches', async () => {
  const { dataset } = await downloadBody(createBody({ museums: createMuseums(250) }));

  expect(dataset.museums).toEqual(createMuseums(250));
});

test('fills in the defaults of the schema', async () => {
  const museums = [createMuseum({ hours: undefined })];

  const { dataset } = await downloadBody(createBody({ museums }));

  expect(dataset.museums[0].hours).toEqual([]);
});

test('treats another spelling of the same instant as the same version', async () => {
  const result = await downloadBody(createBody({ dataVersion: '2027-01-01T12:00:00Z' }));

  expect(result).toEqual({ status: 'same' });
});

test.each([
  ['an empty body', '', EMPTY_REASON],
  ['no museums', createBody({ museums: [] }), EMPTY_REASON],
  ['a truncated body', createBody().slice(0, -20), CORRUPT_REASON],
  ['a captive portal page', '<html>Sign in</html>', CORRUPT_REASON],
  ['JSON null', 'null', CORRUPT_REASON],
  [
    'an invalid museum in the last batch',
    createBody({ museums: [...createMuseums(150), createMuseum({ lat: 91 })] }),
    CORRUPT_REASON,
  ],
  [
    'an id repeated across batches',
    createBody({ museums: [...createMuseums(150), createMuseum({ id: 'id-0' })] }),
    CORRUPT_REASON,
  ],
  [
    'an older version',
    createBody({ dataVersion: '2026-12-31T12:00:00Z' }),
    'The download is older than the data you have.',
  ],
  [
    'an unknown schema',
    '{"schemaVersion":2,"venues":[]}',
    'The latest data needs a newer version of Rotunda.',
  ],
  ['a body over 30 MB', createBody().padEnd(30_000_001), 'The download is over the 30 MB limit.'],
])('rejects %s and gives the reason', async (_title, body, expectedReason) => {
  const result = await downloadBody(body);

  expect(describeDatasetUpdate(result)).toBe(`${expectedReason} Nothing was changed.`);
});

test.each([
  ['declared', { loaded: 1000, total: 30_000_001 }],
  ['received', { loaded: 30_000_001 }],
])('aborts the request once the %s size exceeds 30 MB', async (_title, progress) => {
  let abortSignal;
  backend.onGet('/museums').reply(({ onDownloadProgress, signal }) => {
    abortSignal = signal;
    onDownloadProgress(progress);
    return [200, createBody()];
  });

  expect(await downloadDataset(CURRENT_DATASET)).toEqual({ status: 'tooLarge' });
  expect(abortSignal.aborted).toBe(true);
});

test.each([
  [9_000, 'newer'],
  [11_000, 'stalled'],
])('three chunks that arrive %i ms apart give status %s', async (intervalMs, expectedStatus) => {
  jest.useFakeTimers();
  backend.onGet('/museums').reply(({ onDownloadProgress }) => {
    for (const loaded of [100, 200, 300]) {
      jest.advanceTimersByTime(intervalMs);
      onDownloadProgress({ loaded });
    }
    return [200, createBody()];
  });

  const { status } = await downloadDataset(CURRENT_DATASET);

  expect(status).toBe(expectedStatus);
});

test('sets no limit on the duration of the whole transfer', async () => {
  await downloadBody(createBody());

  expect(backend.history.get[0].timeout).toBe(0);
});

test("never sends the server's ETag back", async () => {
  backend.onGet('/museums').reply(200, createBody(), { etag: '"device-42"' });

  await downloadDataset(CURRENT_DATASET);
  await downloadDataset(CURRENT_DATASET);

  expect(backend.history.get[1].headers['If-None-Match']).toBe('"none"');
});
