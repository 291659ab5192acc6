import { KM_PER_MILE } from '../../common/rules/geometry.js';

const ASTC_RADIUS_MI = 90;
const NARM_DISCRETIONARY_RADIUS_MI = 50;

const BENEFIT_TEXTS = {
  NARM:
    'You pay what this museum’s own members pay to get in, which may not be free, and you get ' +
    'their shop discount. Ask about discounts on events.',
  ROAM:
    'You and at least one other person pay what this museum’s own members pay to get in, which ' +
    'may not be free, and you get their shop discount. Special exhibitions may cost extra.',
  CAMM: 'Free admission when you show a CAMM reciprocal card.',
  AHS:
    'Most gardens give free admission during regular hours. Parking and special events may ' +
    'cost extra.',
  ASTC:
    'Free general admission for one person, two people, or two adults and four children, ' +
    'depending on your membership level. Special exhibits, planetarium and theatre shows, and ' +
    'shop discounts are not included.',
};

const EXCLUSION_RULES = {
  NARM: ({ radiusMi, isDiscretionary }) => [
    { radiusMi, origins: ['homeMuseum'] },
    {
      radiusMi: isDiscretionary ? NARM_DISCRETIONARY_RADIUS_MI : 0,
      origins: ['homeMuseum'],
      isDiscretionary: true,
    },
  ],
  ROAM: ({ radiusMi }) => [{ radiusMi, origins: ['homeMuseum'] }],
  CAMM: () => [],
  AHS: ({ radiusMi }) => [
    { radiusMi, origins: ['residence'] },
    { radiusMi, origins: ['homeMuseum'], isDiscretionary: true },
  ],
  ASTC: () => [{ radiusMi: ASTC_RADIUS_MI, origins: ['homeMuseum', 'residence'] }],
};

export function getBenefit({ program, benefitText, isUnconfirmed }) {
  return {
    program,
    text: benefitText ?? BENEFIT_TEXTS[program],
    ...(isUnconfirmed && { isUnconfirmed }),
  };
}

export function getExclusions(listing) {
  const { program, exclusions = [] } = listing;
  const programExclusions = EXCLUSION_RULES[program](listing)
    .filter(({ radiusMi }) => radiusMi > 0)
    .map(({ radiusMi, ...rule }) => ({
      program,
      radiusKm: Number((radiusMi * KM_PER_MILE).toFixed(3)),
      ...rule,
    }));
  const allExclusions = [...programExclusions, ...exclusions];
  return [...new Map(allExclusions.map((item) => [JSON.stringify(item), item])).values()];
}
