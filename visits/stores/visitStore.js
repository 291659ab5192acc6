import { z } from 'zod';
import { createPersistentStore } from '../../common/services/persistence.js';
import { EMPTY_VISIT_LOG, mergeVisitLogs } from '../rules/visitLog.js';
import { visitLogSchema } from '../rules/visitSchema.js';

/** Holds the visit log. Change it by passing a transition of rules/visitLog.js to `setState`. */
export const useVisitStore = createPersistentStore({
  name: 'visits',
  version: 1,
  // Ids of the voice actions last applied, saved in the same write so that none is applied twice.
  schema: visitLogSchema.extend({ appliedMutationIds: z.array(z.string()).optional() }),
  initialState: EMPTY_VISIT_LOG,
  mergeStates: mergeVisitLogs,
});
