import { strFromU8, unzipSync } from 'fflate';
import { confirmAction } from './FakeDialog.js';

/** Stands in for Wallet's sheet by showing the fields of the pass that the backend signed. */
export async function addPassToWallet(passBytes) {
  const { generic, locations = [] } = JSON.parse(strFromU8(unzipSync(passBytes)['pass.json']));
  const fields = [...generic.primaryFields, ...generic.secondaryFields, ...generic.headerFields];
  const isConfirmed = await confirmAction({
    title: 'Wallet (preview)',
    message: [
      ...fields.map(({ label, value }) => `${label}: ${value}`),
      `LOCATIONS: ${locations.length}`,
    ].join('\n'),
    confirmLabel: 'Add pass',
  });
  return isConfirmed ? 'added' : 'canceled';
}
