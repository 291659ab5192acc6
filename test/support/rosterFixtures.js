import Papa from 'papaparse';

/** Returns a valid roster row, keyed by column name. */
export function createRow(overrides) {
  return {
    name: 'Lakeside Museum',
    city: 'Chicago',
    region: 'IL',
    country: 'US',
    lat: '41.8663',
    lon: '-87.6068',
    location_precision: 'building',
    programs: 'NARM',
    updated_at: '2026-09-23',
    ...overrides,
  };
}

/** Returns CSV text whose header has every column that one of `rows` has. */
export function createCsv(rows, options) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return Papa.unparse(rows, { columns, newline: '\n', ...options });
}
