import { z } from 'zod';
import { createPersistentStore } from '../../common/services/persistence.js';
import { membershipSchema } from '../rules/membershipSchema.js';

export const useMembershipStore = createPersistentStore({
  name: 'memberships',
  version: 1,
  schema: z.object({ memberships: z.array(membershipSchema) }),
  initialState: { memberships: [] },
});
