import { PROGRAM_CODES } from '../../common/rules/programs.js';
import { compareText } from '../../common/rules/sorting.js';
import { groupRecords } from '../collections.js';

const RESTRICTION_TERMS = ['radiusMi', 'isDiscretionary', 'requiresProofOfResidence'];

export const getScopeKey = (program, area) => `${program}|${area}`;

/** Returns the program and area pairs for which `records` has at least one listing. */
export function getScope(records, getArea) {
  return new Set(
    records.flatMap((record) =>
      record.listings.map(({ program }) => getScopeKey(program, getArea(record))),
    ),
  );
}

// A statement is what one file says about one museum and program: its listings, or none.
function createStatement(records, program, isCatalog) {
  const getListings = (record) => record.listings.filter((listing) => listing.program === program);
  const newestRecord = records.find((record) => getListings(record).length > 0) ?? records[0];
  return { isCatalog, date: newestRecord.updatedAt, listings: records.flatMap(getListings) };
}

function listStatements({ catalogRecord, rosterRecords }, program, rosterScopes) {
  const recordsInScope = rosterRecords.filter(({ rosterIndex, country }) =>
    rosterScopes[rosterIndex].has(getScopeKey(program, country)),
  );
  const recordsByRoster = groupRecords(recordsInScope, ({ rosterIndex }) => rosterIndex);
  // The sort is stable, so the catalog comes first among statements of one date.
  return [
    ...(catalogRecord ? [createStatement([catalogRecord], program, true)] : []),
    ...[...recordsByRoster.values()].map((records) => createStatement(records, program, false)),
  ].sort((first, second) => compareText(second.date, first.date));
}

// The catalog wins a tie; rosters of one date are combined.
function getDecidingListings(statements) {
  const [newestStatement] = statements;
  if (newestStatement?.isCatalog) return newestStatement.listings;
  return statements
    .filter(({ date }) => date === newestStatement.date)
    .flatMap(({ listings }) => listings);
}

// Only files that have the term's column decide it.
function getTermValues(statements, term) {
  const definingStatements = statements.filter(({ listings }) =>
    listings.some((listing) => listing[term] !== undefined),
  );
  return getDecidingListings(definingStatements).flatMap((listing) => listing[term] ?? []);
}

function getStrictestValue(statements, term) {
  return getTermValues(statements, term).sort((first, second) => Number(second) - Number(first))[0];
}

/** Returns the current listing of each program in which the group's museum participates. */
export function mergeListings(group, rosterScopes) {
  return PROGRAM_CODES.flatMap((program) => {
    const statements = listStatements(group, program, rosterScopes);
    const listings = getDecidingListings(statements);
    if (listings.length === 0) return [];
    const restrictions = RESTRICTION_TERMS.map((term) => [
      term,
      getStrictestValue(statements, term),
    ]);
    return {
      program,
      benefitText: listings.find(({ benefitText }) => benefitText)?.benefitText,
      isUnconfirmed: listings.every(({ isUnconfirmed }) => isUnconfirmed),
      exclusions: getTermValues(statements, 'exclusions'),
      ...Object.fromEntries(restrictions),
    };
  });
}
