import { getCountries } from 'libphonenumber-js';
import zipcodes from 'zipcodes';

import { normalizeText } from '../../../common/rules/text.js';
import { CellError } from '../errors.js';

const CANADIAN_REGIONS = 'AB BC MB NB NL NS NT NU ON PE QC SK YT'.split(' ');
export const REGION_NAMES = {
  ...zipcodes.states.abbr,
  // Missing from zipcodes, or spelled differently there.
  AS: 'American Samoa',
  GU: 'Guam',
  MP: 'Northern Mariana Islands',
  NT: 'Northwest Territories',
  PR: 'Puerto Rico',
  VI: 'Virgin Islands',
  YT: 'Yukon',
};

const getLookupKey = (text) => normalizeText(text).replaceAll(' ', '');

function createCodeIndex(codeNamePairs) {
  return new Map(
    codeNamePairs.flatMap(([code, name]) => [code, name].map((text) => [getLookupKey(text), code])),
  );
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const regionCodes = createCodeIndex(Object.entries(REGION_NAMES));
const countryCodes = createCodeIndex([
  ...getCountries().map((code) => [code, countryNames.of(code)]),
  ['US', 'USA'],
  ['US', 'United States of America'],
  ['CA', 'CAN'],
]);

export function hasRegionCodes(country) {
  return country === 'US' || country === 'CA';
}

export function getRegionCountry(region) {
  return CANADIAN_REGIONS.includes(region) ? 'CA' : 'US';
}

export function parseCountry(text) {
  const country = countryCodes.get(getLookupKey(text));
  if (country) return country;
  throw new CellError('Use a two-letter country code, such as US or CA.');
}

export function parseRegion(text, country) {
  if (country && !hasRegionCodes(country)) return text;
  const region = regionCodes.get(getLookupKey(text));
  if (!region) throw new CellError('Use a two-letter state or province code, such as IL or ON.');
  if (country && getRegionCountry(region) !== country) {
    throw new CellError(`The region is not in country ${country}. Correct one of the two.`);
  }
  return region;
}
