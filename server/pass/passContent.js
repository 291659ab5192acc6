import { hash } from 'node:crypto';

import { CONFIRM_NOTICE, NO_AFFILIATION_NOTICE } from '../../common/rules/notices.js';
import { PROGRAM_CODES, PROGRAMS } from '../../common/rules/programs.js';
import { colors, membershipCardColors } from '../../common/theme.js';

// Hawaii is the last time zone in North America to end a day.
const EXPIRATION_TIME = 'T23:59:59-10:00';
const ORIGIN_NOTICE =
  'This pass shows the details you entered in Rotunda. Your museum did not issue it, so a desk may ask for your membership card and ID.';

const expiryFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

function formatRgbColor(hexColor) {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

// Wallet replaces a pass with the same serial number, so a renewal must not change it.
function getSerialNumber({ homeMuseumName, memberNumber }) {
  return hash('sha256', JSON.stringify([homeMuseumName, memberNumber]).normalize().toLowerCase());
}

function createMuseumField({ name, city, needsConfirmation }, index) {
  return {
    key: `museum${index + 1}`,
    label: needsConfirmation ? 'Nearby museum · confirm coverage first' : 'Nearby museum',
    value: `${name}, ${city}`,
  };
}

function createLocation({ name, lat, lon, needsConfirmation }) {
  const advice = needsConfirmation ? 'Ask whether your card is honoured.' : 'Show your card.';
  return { latitude: lat, longitude: lon, relevantText: `${name} is nearby. ${advice}` };
}

function createBackFields(card, programs, museums) {
  const programLines = programs.map((code) => `${code}: ${PROGRAMS[code].name}`);
  const fields = [
    ...museums.map(createMuseumField),
    // The front truncates long values.
    { key: 'fullHomeMuseum', label: 'Home museum', value: card.homeMuseumName },
    { key: 'fullName', label: 'Member', value: card.nameOnCard },
    { key: 'fullMemberNumber', label: 'Member number', value: card.memberNumber },
    { key: 'programNames', label: 'Reciprocal programs', value: programLines.join('\n') },
    { key: 'confirmNotice', label: 'Before you visit', value: CONFIRM_NOTICE },
    { key: 'originNotice', label: 'About this pass', value: ORIGIN_NOTICE },
    { key: 'noAffiliationNotice', label: 'No affiliation', value: NO_AFFILIATION_NOTICE },
  ];
  // By default Wallet turns text that resembles a phone number, address or URL into a link.
  return fields.map((field) => ({ ...field, dataDetectorTypes: [] }));
}

/**
 * Returns pass.json for a valid `passRequestSchema` value, without the signer's identifiers. It has
 * no barcode, which a desk could mistake for the home museum's own.
 */
export function createPassContent({ card, museums }) {
  const programs = PROGRAM_CODES.filter((code) => card.programs.includes(code));
  return {
    formatVersion: 1,
    serialNumber: getSerialNumber(card),
    organizationName: 'Rotunda',
    description: 'Museum membership card',
    logoText: 'Rotunda',
    backgroundColor: formatRgbColor(membershipCardColors.gradients[0][0]),
    foregroundColor: formatRgbColor(colors.text),
    labelColor: formatRgbColor(colors.text),
    sharingProhibited: true,
    expirationDate: `${card.expiry}${EXPIRATION_TIME}`,
    locations: museums.map(createLocation),
    generic: {
      // Text rather than a date field, which Wallet would convert to the device's time zone.
      headerFields: [
        {
          key: 'expiry',
          label: 'VALID THROUGH',
          value: expiryFormat.format(new Date(card.expiry)),
        },
      ],
      primaryFields: [{ key: 'homeMuseum', label: 'HOME MUSEUM', value: card.homeMuseumName }],
      secondaryFields: [
        { key: 'name', label: 'MEMBER', value: card.nameOnCard },
        { key: 'memberNumber', label: 'MEMBER NUMBER', value: card.memberNumber },
      ],
      auxiliaryFields: [
        { key: 'programs', label: 'RECIPROCAL PROGRAMS', value: programs.join(' · ') },
      ],
      backFields: createBackFields(card, programs, museums),
    },
  };
}
