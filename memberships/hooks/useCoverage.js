import { useMemo } from 'react';
import { useToday } from '../../common/hooks/useClock.js';
import { useResidence } from '../../settings/hooks/useSettings.js';
import { getCoverage } from '../rules/coverage.js';
import { useMemberships } from './useMemberships.js';

/** Returns `{ memberships, residence, now }` for `getCoverage`; it is stable across clock ticks. */
export function useCoverageContext() {
  const memberships = useMemberships();
  const residence = useResidence();
  const now = useToday();
  return useMemo(() => ({ memberships, residence, now }), [memberships, residence, now]);
}

export function useCoverage(museum) {
  const coverageContext = useCoverageContext();
  return useMemo(() => getCoverage({ museum, ...coverageContext }), [museum, coverageContext]);
}
