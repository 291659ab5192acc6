import sharp from 'sharp';
import { clickButton, getButton } from './preview.js';

export async function pickExpiry(page, isoDate) {
  await clickButton(page, /xpiry date,/);
  await page.getByLabel('Date picker').fill(isoDate);
  await clickButton(page, 'Done');
}

/** Resolves to a PNG of a fictional issued card, wider than the app's photo size limit. */
function renderIssuedCard(side) {
  const [title, subtitle] =
    side === 'front' ? ['Example Museum', 'Alex Rivera'] : ['NARM · ROAM', 'Reciprocal member'];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="1260" font-family="sans-serif">
    <rect width="2000" height="1260" fill="#F4EFE6"/>
    <rect width="2000" height="300" fill="#B4452F"/>
    <text x="120" y="640" font-size="190" font-weight="bold">${title}</text>
    <text x="120" y="860" font-size="130">${subtitle}</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Adds a library photo of the card's `side` on the open Photos screen. */
export async function addCardPhoto(page, side) {
  const buffer = await renderIssuedCard(side);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, `Library, ${side} of card`);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: `${side}.png`, mimeType: 'image/png', buffer });
  await getButton(page, `Remove photo of the ${side}`).waitFor();
}
