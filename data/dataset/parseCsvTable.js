import Papa from 'papaparse';

import { normalizeText } from '../../common/rules/text.js';
import { InputError } from './errors.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_COUNT = 20;
const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['lng', 'lon'],
  ['state', 'region'],
  ['province', 'region'],
  ['program', 'programs'],
]);

function getColumnNames(headerCells) {
  const names = headerCells.map((cell) => normalizeText(cell).replaceAll(' ', '_'));
  return names.map((name) => {
    const canonicalName = COLUMN_ALIASES.get(name);
    return canonicalName && !names.includes(canonicalName) ? canonicalName : name;
  });
}

function isHeaderRow(cells) {
  const columns = getColumnNames(cells);
  return columns.includes('name') && columns.includes('city');
}

// Papa Parse guesses the delimiter from field counts, which a title row and decimal commas skew.
function findDelimiter(text) {
  return DELIMITERS.find((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_COUNT }).data.some(isHeaderRow),
  );
}

function addLineNumbers(cellRows) {
  let nextLineNumber = 1;
  return cellRows.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells };
  });
}

/** Returns the column names and the non-blank rows below the header, with their line numbers. */
export function parseCsvTable(fileText, filePath) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  if (!delimiter) {
    throw new InputError([
      `${filePath}: the first ${MAX_HEADER_ROW_COUNT} rows have no header with the columns ` +
        'name and city. Add one, separated by commas, semicolons or tabs.',
    ]);
  }
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const rows = addLineNumbers(data);
  if (errors.length > 0) {
    const [{ row, message }] = errors;
    throw new InputError([
      `${filePath}, line ${rows[row].lineNumber}: ${message}. Close or double the quotation mark.`,
    ]);
  }
  const headerIndex = data.findIndex(isHeaderRow);
  const headerText = data[headerIndex].join('');
  const isDataRow = ({ cells }) => cells.join('').trim() !== '' && cells.join('') !== headerText;
  return {
    columns: getColumnNames(data[headerIndex]),
    headerLineNumber: rows[headerIndex].lineNumber,
    rows: rows.slice(headerIndex + 1).filter(isDataRow),
  };
}
