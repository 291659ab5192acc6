import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createCsv, createRow } from '../../test/support/rosterFixtures.js';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory.js';
import { readSources } from './readSources.js';

const CSV_TEXT = createCsv([createRow({ name: 'Musée' })]);

for (const [description, content, expectedMessage] of [
  ['is not UTF-8', Buffer.from(CSV_TEXT, 'latin1'), /roster.csv: not UTF-8 text/],
  ['has only a header', CSV_TEXT.split('\n')[0], /roster.csv: the file has no museums/],
]) {
  test(`rejects a roster that ${description}`, (context) => {
    const rosterPath = path.join(createTemporaryDirectory(context), 'roster.csv');
    writeFileSync(rosterPath, content);

    assert.throws(
      () => readSources({ catalogPaths: [], rosterPaths: [rosterPath] }),
      expectedMessage,
    );
  });
}
