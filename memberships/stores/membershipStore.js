import { z } from 'zod';
import { createPersistentStore } from '../../common/services/persistence.js';
import { selectGradientIndex } from '../rules/cardAppearance.js';
import { membershipSchema } from '../rules/membershipSchema.js';

export const useMembershipStore = createPersistentStore({
  name: 'memberships',
  version: 1,
  schema: z.object({ memberships: z.array(membershipSchema) }),
  initialState: { memberships: [] },
});

/** Maps `transform` over the memberships. Nothing is written if it returns each one unchanged. */
export function transformMemberships(transform) {
  useMembershipStore.setState((state) => {
    const memberships = state.memberships.map(transform);
    const hasChanges = memberships.some((result, index) => result !== state.memberships[index]);
    return hasChanges ? { memberships } : state;
  });
}

export function updateMembership(membershipId, changes) {
  transformMemberships((membership) =>
    membership.id === membershipId ? { ...membership, ...changes } : membership,
  );
}

/** Updates the membership with `membershipId`, or creates it at the `Date` `now`. */
export function upsertMembership(membershipId, fields, now) {
  const { memberships } = useMembershipStore.getState();
  if (memberships.some(({ id }) => id === membershipId)) {
    updateMembership(membershipId, fields);
    return;
  }
  const membership = {
    ...fields,
    id: membershipId,
    gradientIndex: selectGradientIndex(memberships),
    createdAt: now.toISOString(),
  };
  useMembershipStore.setState({ memberships: [...memberships, membership] });
}

export function removeMembership(membershipId) {
  useMembershipStore.setState(({ memberships }) => ({
    memberships: memberships.filter(({ id }) => id !== membershipId),
  }));
}
