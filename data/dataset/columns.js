import { LOCATION_PRECISIONS, MUSEUM_CATEGORIES } from '../../museums/rules/datasetSchema.js';
import {
  parseBoolean,
  parseChoice,
  parseDegrees,
  parseId,
  parseName,
  parseNames,
  parsePrograms,
  parseRadiusMi,
  parseReason,
} from './cells/basicCells.js';
import { parseClosures } from './cells/closuresCell.js';
import { parsePhone, parseUrl } from './cells/contactCells.js';
import { parseDate } from './cells/dateCells.js';
import { parseHours, parseWeekdays } from './cells/hoursCell.js';
import {
  getRegionCountry,
  hasRegionCodes,
  parseCountry,
  parseRegion,
} from './cells/localityCells.js';

const PACIFIC_TERRITORIES = ['AS', 'GU', 'MP'];
const NORTH_AMERICA_BOUNDS = { lat: [17, 84], lon: [-180, -52] };
const PROGRAMS_BY_COLUMN = {
  narm_radius_mi: ['NARM'],
  roam_radius_mi: ['ROAM'],
  ahs_radius_mi: ['AHS'],
  narm_discretionary: ['NARM'],
  requires_proof_of_residence: ['ASTC', 'AHS'],
};

/** Columns in which a line break separates entries, as a semicolon does. */
export const LIST_COLUMNS = ['other_names', 'hours', 'appointment_only', 'closures'];

export function getCountry(values) {
  return values.country ?? getRegionCountry(values.region);
}

function parseRowClosures(text, values) {
  const sourceDate = values.hours_updated_at ?? values.updated_at;
  // The missing date is reported in its own column.
  if (!sourceDate) return [];
  const firstYear = new Date(sourceDate).getUTCFullYear();
  return parseClosures(text, { firstYear, country: getCountry(values) });
}

/** Each parser takes the non-blank cell text and the values of the columns listed before it. */
export const COLUMN_PARSERS = {
  id: parseId,
  name: parseName,
  other_names: parseNames,
  address: String,
  city: parseName,
  country: parseCountry,
  region: (text, values) => parseRegion(text, values.country),
  lat: (text) => parseDegrees(text, 90),
  lon: (text) => parseDegrees(text, 180),
  location_precision: (text) => parseChoice(text, LOCATION_PRECISIONS),
  phone: (text, values) => parsePhone(text, getCountry(values)),
  website: parseUrl,
  category: (text) => parseChoice(text, MUSEUM_CATEGORIES),
  description: String,
  programs: parsePrograms,
  unconfirmed_programs: parsePrograms,
  narm_radius_mi: parseRadiusMi,
  roam_radius_mi: parseRadiusMi,
  ahs_radius_mi: parseRadiusMi,
  narm_discretionary: parseBoolean,
  requires_proof_of_residence: parseBoolean,
  permanently_closed: parseBoolean,
  omitted_reason: parseReason,
  updated_at: parseDate,
  hours_updated_at: parseDate,
  hours_source_url: parseUrl,
  hours: parseHours,
  appointment_only: (text) => parseWeekdays(text).map((weekday) => ({ weekday })),
  closures: parseRowClosures,
};

export function appliesToProgram(column, program) {
  return PROGRAMS_BY_COLUMN[column]?.includes(program) ?? false;
}

/** Returns the columns that must not be blank in a row with these parsed `values`. */
export function getRequiredColumns(values, isCatalog) {
  return [
    ...(isCatalog ? ['id'] : []),
    'name',
    'city',
    ...(hasRegionCodes(getCountry(values)) ? ['region'] : []),
    ...(values.permanently_closed || values.omitted_reason ? [] : ['lat', 'lon', 'programs']),
    ...(values.hours || values.appointment_only ? ['hours_source_url', 'hours_updated_at'] : []),
    'updated_at',
  ];
}

function findCoordinateConflicts(values) {
  const country = getCountry(values);
  if (!hasRegionCodes(country) || PACIFIC_TERRITORIES.includes(values.region)) return [];
  return Object.entries(NORTH_AMERICA_BOUNDS)
    .filter(([column, [minimum, maximum]]) => values[column] < minimum || values[column] > maximum)
    .map(([column]) => ({
      column,
      message: `The point is outside ${country}. Check the sign and the order of lat and lon.`,
    }));
}

function findProgramConflicts({ programs, ...values }) {
  if (!programs) return [];
  const requirements = [
    ...Object.entries(PROGRAMS_BY_COLUMN).filter(([column]) => values[column]),
    ...(values.unconfirmed_programs ?? []).map((program) => ['unconfirmed_programs', [program]]),
  ];
  return requirements
    .filter(([, codes]) => !codes.some((code) => programs.includes(code)))
    .map(([column, codes]) => ({
      column,
      message: `Add ${codes.join(' or ')} to programs, or clear this cell.`,
    }));
}

/** Returns `{ column, message }` for each valid cell that contradicts another cell of its row. */
export function findColumnConflicts(values) {
  return [...findCoordinateConflicts(values), ...findProgramConflicts(values)];
}
