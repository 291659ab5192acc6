import { museumInputSchema } from '../../museums/rules/datasetSchema.js';
import { findNearestRecord, groupRecords } from '../collections.js';
import { getSearchKey } from '../gazetteer/searchKey.js';
import { readRegionTable, readTownTable } from '../gazetteer/tables.js';
import { getRegionCountry, parseCountry, parseRegion } from './cells/localityCells.js';
import { CellError, InputError } from './errors.js';

const MAX_TOWN_DISTANCE_KM = 50;

let townsByKey;

function indexTowns() {
  const countryByRegion = new Map(readRegionTable().map(({ code, country }) => [code, country]));
  const towns = readTownTable().map((town) => ({
    ...town,
    country: countryByRegion.get(town.regionCode),
  }));
  return groupRecords(towns, ({ name }) => getSearchKey(name));
}

// Requiring the city's name keeps a border town out of the neighboring region.
function findTown({ city, lat, lon }, country) {
  townsByKey ??= indexTowns();
  const homonyms = (townsByKey.get(getSearchKey(city)) ?? []).filter(
    (town) => !country || town.country === country,
  );
  const { record, distanceKm } = findNearestRecord({ lat, lon }, homonyms);
  return distanceKm <= MAX_TOWN_DISTANCE_KM ? record : undefined;
}

function getLocality(fields) {
  const country = fields.country && parseCountry(fields.country);
  if (fields.region) {
    const region = parseRegion(fields.region, country);
    return { region, country: country || getRegionCountry(region) };
  }
  const town = findTown(fields, country);
  if (town) return { region: town.regionCode, country: town.country };
  if (country) return { region: '', country };
  throw new CellError(`No "${fields.city}" is known near lat and lon. Add region and country.`);
}

function createRecord({ programs, requiresProofOfResidence, ...fields }, location) {
  const listings = programs.map((program) => {
    const benefit = fields.benefits.find((item) => item.program === program);
    return {
      program,
      benefitText: benefit?.text,
      isUnconfirmed: benefit?.isUnconfirmed ?? false,
      exclusions: fields.exclusions.filter((exclusion) => exclusion.program === program),
      requiresProofOfResidence,
    };
  });
  return { ...fields, ...getLocality(fields), listings, location };
}

function parseRecord(input, location) {
  const { data, error } = museumInputSchema.safeParse(input);
  if (error) {
    throw new InputError(
      error.issues.map(({ path, message }) => `${location}, field ${path.join('.')}: ${message}.`),
    );
  }
  try {
    return createRecord(data, location);
  } catch (cause) {
    throw cause instanceof CellError ? new InputError([`${location}: ${cause.message}`]) : cause;
  }
}

function parseJson(text, filePath) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError([`${filePath}: ${error.message}.`]);
  }
}

/** Converts one museum in the dataset's JSON form, or an array of them, to roster records. */
export function parseJsonRecords(text, { filePath }) {
  const records = [parseJson(text, filePath)]
    .flat()
    .map((input, index) => parseRecord(input, `${filePath}, record ${index + 1}`));
  return { records, warnings: [] };
}
