import {
  appliesToProgram,
  COLUMN_PARSERS,
  findColumnConflicts,
  getCountry,
  getRequiredColumns,
  LIST_COLUMNS,
} from './columns.js';
import { CellError, InputError } from './errors.js';
import { formatStreetAddress } from './formatStreetAddress.js';
import { parseCsvTable } from './parseCsvTable.js';

// Omitting one of these cannot produce a wrong coverage result or open status.
const OMISSIBLE_ROSTER_COLUMNS = ['id', 'phone', 'website', 'category'];
const BLANK_MARKER_PATTERN = /^(?:n\/a|[-–—])$/i;

function normalizeCell(cell, column) {
  const text = cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replaceAll('\n', LIST_COLUMNS.includes(column) ? ';' : ' ')
    .replace(/\s+/g, ' ');
  return BLANK_MARKER_PATTERN.test(text) ? '' : text;
}

function parseCells(cellTexts, isCatalog) {
  const values = {};
  const cellErrors = [];
  for (const [column, parseCell] of Object.entries(COLUMN_PARSERS)) {
    try {
      if (cellTexts[column]) values[column] = parseCell(cellTexts[column], values);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      cellErrors.push({ column, message: error.message });
    }
  }
  const blankCellErrors = getRequiredColumns(values, isCatalog)
    .filter((column) => !cellTexts[column])
    .map((column) => ({ column, message: 'The cell is required. Enter a value.' }));
  return {
    values,
    cellErrors: [...cellErrors, ...blankCellErrors, ...findColumnConflicts(values)],
  };
}

function getRadiusColumn(program) {
  return `${program.toLowerCase()}_radius_mi`;
}

// A term is undefined when the file lacks its column, so that merging keeps the known value.
function createListing(program, values, columns) {
  const getTerm = (column, blankValue) =>
    columns.includes(column) && appliesToProgram(column, program)
      ? (values[column] ?? blankValue)
      : undefined;
  return {
    program,
    radiusMi: getTerm(getRadiusColumn(program), 0),
    isDiscretionary: getTerm('narm_discretionary', false),
    requiresProofOfResidence: getTerm('requires_proof_of_residence', false),
    isUnconfirmed: values.unconfirmed_programs?.includes(program) ?? false,
  };
}

function createRecord({ values, columns, location, isCatalog }) {
  return {
    location,
    isPermanentlyClosed: values.permanently_closed ?? false,
    omittedReason: values.omitted_reason,
    listings: (values.programs ?? []).map((program) => createListing(program, values, columns)),
    id: values.id,
    name: values.name,
    otherNames: values.other_names,
    address: isCatalog ? values.address : formatStreetAddress(values.address ?? '', values.city),
    city: values.city,
    region: values.region ?? '',
    country: getCountry(values),
    lat: values.lat,
    lon: values.lon,
    locationPrecision: values.location_precision ?? 'city',
    category: values.category,
    phone: values.phone,
    website: values.website,
    description: values.description,
    hours: values.hours,
    appointmentOnly: values.appointment_only,
    closures: values.closures,
    hoursSourceUrl: values.hours_source_url,
    hoursUpdatedAt: values.hours_updated_at,
    updatedAt: values.updated_at,
  };
}

function parseRow({ lineNumber, cells }, { columns, filePath, headerLocation, isCatalog }) {
  const location = `${filePath}, line ${lineNumber}`;
  if (cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
    const counts = `the row has ${cells.length} cells and the header has ${columns.length}`;
    return { errorMessages: [`${location}: ${counts}. Quote cells that contain the delimiter.`] };
  }
  const filledCells = cells.filter((cell) => cell.trim() !== '');
  if (filledCells.length === 1) {
    return {
      errorMessages: [`${location}: the row has only "${filledCells[0]}". Complete or delete it.`],
    };
  }
  const cellTexts = Object.fromEntries(
    columns.map((column, index) => [column, normalizeCell(cells[index] ?? '', column)]),
  );
  const { values, cellErrors } = parseCells(cellTexts, isCatalog);
  const isOmissible = ({ column }) => !isCatalog && OMISSIBLE_ROSTER_COLUMNS.includes(column);
  const formatCellError = ({ column, message }) =>
    columns.includes(column)
      ? `${location}, column ${column}, value "${cellTexts[column]}": ${message}`
      : `${headerLocation}: the header lacks the column ${column}. Add it.`;
  return {
    record: createRecord({ values, columns, location, isCatalog }),
    errorMessages: cellErrors.filter((cellError) => !isOmissible(cellError)).map(formatCellError),
    warnings: cellErrors
      .filter(isOmissible)
      .map((cellError) => `${formatCellError(cellError)} Value omitted.`),
  };
}

// Unknown columns are ignored, so a misspelled header would otherwise drop exclusions silently.
function findMissingRadiusColumns(records, columns) {
  const programs = new Set(
    records.flatMap(({ listings }) => listings.map(({ program }) => program)),
  );
  return [...programs]
    .filter((program) => appliesToProgram(getRadiusColumn(program), program))
    .map(getRadiusColumn)
    .filter((column) => !columns.includes(column));
}

/**
 * Converts a catalog or roster CSV to `{ records, warnings }`, or throws an InputError that lists
 * every error. A record has a museum's descriptive fields, plus `listings` (one per program),
 * `isPermanentlyClosed`, `omittedReason` and `location` (its file and line).
 */
export function parseCsvRecords(text, { filePath, isCatalog }) {
  const { columns, headerLineNumber, rows } = parseCsvTable(text, filePath);
  const headerLocation = `${filePath}, line ${headerLineNumber}`;
  const repeatedColumn = Object.keys(COLUMN_PARSERS).find(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn) {
    throw new InputError([`${headerLocation}: column ${repeatedColumn} repeats. Remove one.`]);
  }
  const results = rows.map((row) =>
    parseRow(row, { columns, filePath, headerLocation, isCatalog }),
  );
  const errorMessages = new Set(results.flatMap((result) => result.errorMessages));
  if (errorMessages.size > 0) throw new InputError([...errorMessages]);
  const records = results.map(({ record }) => record);
  const headerWarnings = findMissingRadiusColumns(records, columns).map(
    (column) =>
      `${headerLocation}: the header lacks the column ${column}, so a museum that only this ` +
      'file lists has no exclusion radius.',
  );
  return { records, warnings: [...results.flatMap(({ warnings }) => warnings), ...headerWarnings] };
}
