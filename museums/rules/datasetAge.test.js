import { NOW } from '../../test/support/fixtures.js';
import { shouldPromptUpdate } from './datasetAge.js';

test.each([
  ['does not prompt at exactly six months', '2026-07-08T17:00:00Z', undefined, false],
  ['prompts after six months', '2026-07-07T17:00:00Z', undefined, true],
  ['does not prompt soon after a check', '2026-01-01T12:00:00Z', '2026-12-20T12:00:00Z', false],
  ['prompts again a month after a check', '2026-01-01T12:00:00Z', '2026-12-07T12:00:00Z', true],
])('%s', (_title, dataVersion, lastDataCheck, expected) => {
  expect(shouldPromptUpdate({ dataVersion, lastDataCheck, now: NOW })).toBe(expected);
});
