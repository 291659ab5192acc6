import zipcodes from 'zipcodes';

import { museumInputSchema } from '../../museums/rules/datasetSchema.js';
import { findNearestRecord } from '../gazetteer/collections.js';
import { getRegionCountry, parseCountry, parseRegion } from './cells/localityCells.js';
import { CellError, InputError } from './errors.js';

const MAX_POSTAL_AREA_DISTANCE_KM = 50;

// Requiring the city's name keeps a border town out of the neighboring region.
function findRegion({ city, lat, lon }) {
  const postalAreas = Object.values(zipcodes.codes)
    .filter((area) => area.city.toLowerCase().includes(city.toLowerCase()))
    .map(({ state, latitude, longitude }) => ({ state, lat: latitude, lon: longitude }));
  const { record, distanceKm } = findNearestRecord({ lat, lon }, postalAreas);
  return distanceKm <= MAX_POSTAL_AREA_DISTANCE_KM ? record.state : '';
}

function getLocality(fields) {
  const country = fields.country && parseCountry(fields.country);
  const regionText = fields.region || findRegion(fields);
  if (!regionText && !country) {
    throw new CellError(`No "${fields.city}" is known near lat and lon. Add region and country.`);
  }
  const region = regionText && parseRegion(regionText, country);
  return { region, country: country || getRegionCountry(region) };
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
