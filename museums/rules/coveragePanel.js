import { isCoveredStatus } from '../../memberships/rules/coverage.js';

// These programs grant the host's member admission price, which need not be zero.
const MEMBER_PRICE_PROGRAMS = ['NARM', 'ROAM'];

/** Returns what a member with `coverage` should know before reaching the desk, if anything. */
export function getAdmissionNote({ status, program }, museum) {
  if (!isCoveredStatus(status)) return undefined;
  if (MEMBER_PRICE_PROGRAMS.includes(program)) {
    return 'You pay the member price, which may not be free.';
  }
  return program && museum.requiresProofOfResidence ? 'Bring proof of where you live.' : undefined;
}

/** Returns the main `{ label, icon, variant, route: [name, params] }` action, if there is one. */
export function getCoverageAction({ status, membershipId }, museum) {
  const showCardAction = {
    label: 'Show card',
    icon: 'card',
    route: ['Desk', { museumId: museum.id, membershipId }],
  };
  const addAction = { label: 'Add membership', icon: 'add', route: ['MembershipForm'] };
  return {
    covered: { ...showCardAction, variant: 'positive' },
    conditional: { ...showCardAction, variant: 'warning' },
    expired: {
      label: 'Renew',
      icon: 'refresh',
      variant: 'primary',
      route: ['MembershipForm', { membershipId, isRenewal: true }],
    },
    notCovered: { ...addAction, variant: 'secondary' },
    unknown: { ...addAction, variant: 'primary' },
  }[status];
}

/** Returns a `{ label, route }` link to each field whose absence makes `coverage` conditional. */
export function getMissingFieldLinks({ membershipId, restrictions = [] }) {
  const linksByOrigin = {
    residence: { label: 'Add your home ZIP code or town', route: ['Residence'] },
    homeMuseum: {
      label: "Add your home museum's town",
      route: ['MembershipForm', { membershipId }],
    },
  };
  const missingOrigins = restrictions
    .filter(({ type }) => type === 'missingOrigin')
    .map(({ origin }) => origin);
  return [...new Set(missingOrigins)].map((origin) => linksByOrigin[origin]);
}
