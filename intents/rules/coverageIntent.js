import { getCoverage } from '../../memberships/rules/coverage.js';
import { describeCoverage } from '../../memberships/rules/coverageText.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { UNKNOWN_MUSEUM_REPLY } from './museumEntities.js';

const RESULTS_BY_STATUS = {
  covered: 'Covered',
  conditional: 'Covered',
  excluded: 'Excluded',
  expired: 'NotCovered',
  notCovered: 'NotCovered',
  unknown: 'NotCovered',
};

export function runCheckCoverage({ museumId }, { museums, memberships, residence, units, now }) {
  const museum = findMuseumById(museums, museumId);
  if (!museum) return { reply: UNKNOWN_MUSEUM_REPLY };

  const coverage = getCoverage({ museum, memberships, residence, now });
  const reason = describeCoverage({ coverage, museum, memberships, units });
  return {
    reply: `${museum.name} in ${museum.city}: ${reason}`,
    value: {
      status: RESULTS_BY_STATUS[coverage.status],
      needsConfirmation: coverage.status === 'conditional',
      reason,
    },
  };
}
