import { getCountries } from 'libphonenumber-js';

import { normalizeText } from '../../../common/rules/text.js';
import { COUNTRY_NAMES, REGION_ALIASES } from '../../gazetteer/aliases.js';
import { readRegionTable } from '../../gazetteer/tables.js';
import { CellError } from '../errors.js';

// Territories without towns in the gazetteer.
const ADDITIONAL_REGIONS = [
  { country: 'US', code: 'AS', name: 'American Samoa' },
  { country: 'US', code: 'MP', name: 'Northern Mariana Islands' },
];

const regions = [...readRegionTable(), ...ADDITIONAL_REGIONS].filter(({ country }) =>
  hasRegionCodes(country),
);
const regionsByCode = new Map(regions.map((region) => [region.code, region]));

const getLookupKey = (text) => normalizeText(text).replaceAll(' ', '');

/** Maps each of `codes`, and each name that `listNames` returns for it, to that code. */
function createCodeIndex(codes, listNames) {
  return new Map(
    codes.flatMap((code) => [code, ...listNames(code)].map((text) => [getLookupKey(text), code])),
  );
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const regionCodes = createCodeIndex([...regionsByCode.keys()], (code) => [
  getRegionName(code),
  ...(REGION_ALIASES[code] ?? []),
]);
const countryCodes = createCodeIndex(getCountries(), (code) => [
  countryNames.of(code),
  ...(COUNTRY_NAMES[code] ?? []),
]);

export function hasRegionCodes(country) {
  return country === 'US' || country === 'CA';
}

export function getRegionCountry(region) {
  return regionsByCode.get(region)?.country ?? 'US';
}

export function getRegionName(region) {
  return regionsByCode.get(region)?.name ?? region;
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
