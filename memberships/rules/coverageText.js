import { convertKmToUnits, formatDate, formatDistance } from '../../common/rules/format.js';
import { formatList } from '../../common/rules/formatList.js';

const ORIGIN_PHRASES = {
  homeMuseum: { members: 'members of museums', subject: 'Your home museum is' },
  residence: { members: 'members who live', subject: 'You live' },
};
const MISSING_ORIGIN_SENTENCES = {
  homeMuseum: "Your home museum's location isn't known yet.",
  residence: "Your home ZIP code or town isn't known yet.",
};

function describeRestriction(restriction, program, units) {
  const { type, origin, radiusKm, distanceKm, isApproximate } = restriction;
  if (type === 'unconfirmed') {
    return `This museum's place in ${program} is unconfirmed, so ask before you go.`;
  }

  const { members, subject } = ORIGIN_PHRASES[origin];
  const group = `${members} within ${Math.round(convertKmToUnits(radiusKm, units))} ${units}`;
  if (type === 'missingOrigin') {
    return `It may not apply to ${group}. ${MISSING_ORIGIN_SENTENCES[origin]}`;
  }

  const distance = formatDistance(distanceKm, units, { isApproximate });
  const measurement = `${subject} ${distance} away in a straight line`;
  if (type === 'discretionary') {
    return `This museum may turn away ${group}. ${measurement}, so ask before you go.`;
  }
  const rule = `${program} admission here excludes ${group}.`;
  if (type === 'nearRadius') return `${rule} ${measurement}, close to the limit, so ask first.`;
  return `${rule} ${measurement}.`;
}

/** Returns the reason for a result of `getCoverage` as full sentences that name the card. */
export function describeCoverage({ coverage, museum, memberships, units }) {
  const { status, program, membershipId, restrictions } = coverage;
  if (status === 'unknown') return "Add your membership to see whether it's honoured here.";
  if (status === 'notCovered') {
    return `This museum honours ${formatList(museum.programs)} cards, and you haven't added one.`;
  }

  const membership = memberships.find(({ id }) => id === membershipId);
  const card = `Your ${membership.homeMuseumName.replace(/^The /, '')} card`;
  if (status === 'expired') {
    return `${card} expired on ${formatDate(membership.expiry)}, so it doesn't count here.`;
  }
  if (coverage.isHomeMuseum) return `This is your home museum. ${card} works here.`;
  if (status === 'covered') return `${card} is honoured here through ${program}.`;

  const reasons = restrictions.map((restriction) =>
    describeRestriction(restriction, program, units),
  );
  const summary =
    status === 'excluded'
      ? `${card} isn't honoured here.`
      : `${card} may be honoured here through ${program}.`;
  return [summary, ...reasons].join(' ');
}
