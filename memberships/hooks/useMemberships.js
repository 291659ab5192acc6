import { useMembershipStore } from '../stores/membershipStore.js';

export function useMemberships() {
  return useMembershipStore((state) => state.memberships);
}

/** Returns undefined if no membership has `membershipId`. */
export function useMembership(membershipId) {
  return useMembershipStore((state) => state.memberships.find(({ id }) => id === membershipId));
}
