import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { CellError } from '../errors.js';

const NORTH_AMERICAN_CALLING_CODE = '1';
const URL_SCHEME_PATTERN = /^[a-z]+:/i;
const DOMAIN_NAME_PATTERN = /^(?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

/** Returns the number without its extension, whose digits a dialer would append to it. */
export function parsePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^tel:\s*/i, ''), {
    defaultCountry: country,
    extract: false,
  });
  if (!phoneNumber?.isValid()) {
    throw new CellError('Use one complete number in digits, such as 312-922-7827.');
  }
  const isNational = phoneNumber.countryCallingCode === NORTH_AMERICAN_CALLING_CODE;
  return phoneNumber.format(isNational ? 'NATIONAL' : 'INTERNATIONAL', {
    formatExtension: (formattedNumber) => formattedNumber,
  });
}

export function parseUrl(text) {
  const url = URL.parse(URL_SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  const isWebUrl =
    url !== null &&
    ['http:', 'https:'].includes(url.protocol) &&
    DOMAIN_NAME_PATTERN.test(url.hostname) &&
    url.href.startsWith(url.origin);
  if (isWebUrl && !text.includes(' ')) return url.href;
  throw new CellError('Use one http or https address, such as https://example.org.');
}
