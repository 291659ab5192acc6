import { formatDate } from '../../common/rules/format.js';
import { formatList } from '../../common/rules/formatList.js';
import { hasCityPrecision, METERS_PER_KM } from '../../common/rules/geometry.js';
import { findNearestMuseums } from '../../museums/rules/lookup.js';
import { CHECK_IN_RADIUS_M } from '../../visits/rules/checkIn.js';
import { getCoverage, isCoveredStatus, isMembershipExpired } from './coverage.js';
import { describeCoverage } from './coverageText.js';
import { selectMembership } from './expiry.js';
import { isResidenceProgram } from './residencePrograms.js';

const MAX_DESK_MUSEUM_COUNT = 10;

/** Returns the museums that a member at `position`, within its accuracy, may be in; nearest first. */
export function findDeskMuseums(museums, position) {
  if (!position) return [];
  const radiusKm = (CHECK_IN_RADIUS_M + (position.accuracyM ?? 0)) / METERS_PER_KM;
  return findNearestMuseums(museums, position, {
    limit: MAX_DESK_MUSEUM_COUNT,
    predicate: (museum) => !hasCityPrecision(museum),
  })
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .map(({ museum }) => museum);
}

/** Returns the membership that best covers `museum`; `preferredId` wins a tie or if none covers it. */
export function selectDeskMembership({ museum, memberships, preferredId, residence, now }) {
  const preferredMembership = selectMembership(memberships, preferredId, now);
  if (!museum || !preferredMembership) return preferredMembership;

  // `getCoverage` keeps the first of equal results.
  const candidates = [preferredMembership, ...memberships];
  const { status, membershipId } = getCoverage({ museum, memberships: candidates, residence, now });
  if (preferredId && !isCoveredStatus(status)) return preferredMembership;
  return selectMembership(memberships, membershipId, now);
}

function createReciprocalStatement(museum, coverage, introduction, reason) {
  const { status, program, restrictions } = coverage;
  const isCertain = status === 'covered';
  return {
    status,
    program,
    restrictions,
    staffSentence: isCertain
      ? `${introduction}, visiting through the ${program} reciprocal program.`
      : `${introduction}. Is my card honoured here through ${program}?`,
    reason: isCertain ? undefined : reason,
    benefitText: museum.benefits.find((benefit) => benefit.program === program)?.text,
    needsProofOfResidence: Boolean(museum.requiresProofOfResidence) && isResidenceProgram(program),
  };
}

/**
 * Returns what the desk shows for `membership` at the optional `museum`: `{ status?, program?,
 * restrictions?, staffSentence?, reason?, benefitText?, needsProofOfResidence? }`. A card that is
 * expired, excluded or not covered has a `reason` and no `staffSentence`.
 */
export function createDeskStatement({ museum, membership, residence, now, units }) {
  if (isMembershipExpired(membership, now)) {
    return { status: 'expired', reason: `This card expired on ${formatDate(membership.expiry)}.` };
  }
  const introduction = `I'm a member of ${membership.homeMuseumName}`;
  const programList = formatList(membership.programs, 'or');
  if (!museum) return { staffSentence: `${introduction}. Do you honour ${programList} cards?` };

  const memberships = [membership];
  const coverage = getCoverage({ museum, memberships, residence, now });
  const { status } = coverage;
  if (coverage.isHomeMuseum) return { status, staffSentence: `${introduction}.` };
  if (status === 'notCovered') {
    return { status, reason: `This museum isn't listed in ${programList}.` };
  }

  const reason = describeCoverage({ coverage, museum, memberships, units });
  if (status === 'excluded') return { status, reason };
  return createReciprocalStatement(museum, coverage, introduction, reason);
}
