import { useMembershipStore } from '../stores/membershipStore.js';

export function useMemberships() {
  return useMembershipStore((state) => state.memberships);
}
