import { countCharacters } from '../../common/rules/text.js';
import { membershipCardColors } from '../../common/theme.js';

const { gradients } = membershipCardColors;

// Each size fits `maxLength` digits on one line of a 320 pt screen; the last wraps to two lines.
const MEMBER_NUMBER_SIZES = [
  { maxLength: 12, style: { fontSize: 27, lineHeight: 33, letterSpacing: 2 } },
  { maxLength: 18, style: { fontSize: 20, lineHeight: 26, letterSpacing: 1 } },
  { maxLength: Infinity, style: { fontSize: 16, lineHeight: 21, letterSpacing: 0.5 } },
];

/** A membership without a stored `gradientIndex` uses its index in `memberships`. */
export function getGradientIndex(membership, memberships) {
  return (membership.gradientIndex ?? memberships.indexOf(membership)) % gradients.length;
}

/** Returns the index of the gradient that the fewest of `memberships` use. */
export function selectGradientIndex(memberships) {
  const usageCounts = gradients.map(() => 0);
  for (const membership of memberships) usageCounts[getGradientIndex(membership, memberships)] += 1;
  return usageCounts.indexOf(Math.min(...usageCounts));
}

export function getMemberNumberStyle(memberNumber) {
  const length = countCharacters(memberNumber);
  return MEMBER_NUMBER_SIZES.find(({ maxLength }) => length <= maxLength).style;
}
