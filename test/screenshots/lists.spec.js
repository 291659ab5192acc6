import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { dragLeft, pressToast } from '../support/gestures.js';
import { captureScreen, openApp, selectTab, test } from '../support/preview.js';
import { createListEntry, createVisit, createVisitLog } from '../support/visitFixtures.js';

const LONG_NAME_MUSEUM_ID = 'louisiana-sports-hall-of-fame-la';

async function captureBothLists(page, states, stateName) {
  await openApp(page, { states });
  await selectTab(page, 'Lists');
  await captureScreen(page, `lists-want-${stateName}`);
  await page.getByRole('radio', { name: 'Visited' }).click();
  await captureScreen(page, `lists-visited-${stateName}`);
}

test('empty lists', async ({ page }) => {
  await captureBothLists(page, {}, 'empty');
});

test('full lists, editor and swipe', async ({ page }) => {
  await captureBothLists(page, createSampleStates(NOW), 'full');
  const firstRow = page.getByTestId('visit-row').first();
  await dragLeft(firstRow, 160);
  await captureScreen(page, 'lists-swipe');
  await page.mouse.up();
  await page.getByText('Visit deleted').waitFor();
  await captureScreen(page, 'lists-undo');
  await pressToast(page, 'Undo');
  await firstRow.click();
  await captureScreen(page, 'visit-editor');
  await page.getByRole('button', { name: /^Children's Discovery Museum/ }).click();
  await captureScreen(page, 'detail-sheet');
});

test('long text and a delisted museum', async ({ page }) => {
  const note = 'A long afternoon among the trophies and the river maps. '.repeat(11);
  const visits = createVisitLog({
    wantEntries: [createListEntry(), createListEntry({ museumId: LONG_NAME_MUSEUM_ID })],
    visits: [
      createVisit({ museumId: LONG_NAME_MUSEUM_ID, localDate: '2027-01-05', rating: 3, note }),
      createVisit(),
    ],
  });
  await captureBothLists(page, { visits }, 'long-text');
  await page.getByTestId('visit-row').first().click();
  await page.getByRole('textbox', { name: 'Note' }).fill(`${note}More.`);
  await captureScreen(page, 'visit-editor-error');
});
