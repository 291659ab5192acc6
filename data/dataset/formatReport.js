import { PROGRAM_CODES } from '../../common/rules/programs.js';

const COMPLETENESS_PREDICATES = {
  Address: ({ address }) => address !== '',
  Phone: ({ phone }) => phone !== undefined,
  Website: ({ website }) => website !== undefined,
  Hours: ({ hours }) => hours.length > 0,
  'Building precision': ({ locationPrecision }) => locationPrecision === 'building',
};

function formatSection(title, lines) {
  return lines.length > 0 ? ['', `${title}:`, ...lines.map((line) => `  ${line}`)] : [];
}

function formatMuseum({ id, name, city }) {
  return `${name}, ${city} [${id}]`;
}

export function formatReport({
  dataset,
  warnings,
  duplicatePairs,
  omittedRecords,
  unlistedRecords,
  outputPath,
}) {
  const { museums, dataVersion } = dataset;
  const formatCount = (label, predicate) => {
    const count = museums.filter(predicate).length;
    return `${label}: ${count} (${Math.floor((100 * count) / museums.length)}%)`;
  };
  const duplicateLines = duplicatePairs.map((pair) => pair.map(formatMuseum).join(' ~ '));
  const programLines = PROGRAM_CODES.map((code) =>
    formatCount(code, ({ programs }) => programs.includes(code)),
  );
  const completenessLines = Object.entries(COMPLETENESS_PREDICATES).map(([label, predicate]) =>
    formatCount(label, predicate),
  );
  return [
    ...formatSection('Warnings', warnings),
    ...formatSection(
      'Catalog museums absent from a roster of their program (kept unchanged)',
      unlistedRecords.map(formatMuseum),
    ),
    ...formatSection(
      'Probable duplicates (kept apart; other_names in the catalog merges them)',
      duplicateLines,
    ),
    ...formatSection(
      'Omitted catalog museums (clear omitted_reason to list one)',
      omittedRecords.map((record) => `${formatMuseum(record)}: ${record.omittedReason}`),
    ),
    ...formatSection('Programs', programLines),
    ...formatSection('Completeness', completenessLines),
    '',
    `Wrote ${museums.length} museums to ${outputPath}, dataVersion ${dataVersion}.`,
  ].join('\n');
}
