import { clickButton, openApp } from './preview.js';

export const BACKUP_FIXTURE_PATH = 'test/fixtures/backupV1.json';

export async function openSettings(page, options) {
  await openApp(page, options);
  await clickButton(page, 'Settings');
}

export function goBack(page) {
  return page
    .getByLabel(/, back$|^Go back$/)
    .filter({ visible: true })
    .click();
}

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function pickBackupFile(page, file, buttonName = /^Import a backup/) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooserPromise).setFiles(file);
}
