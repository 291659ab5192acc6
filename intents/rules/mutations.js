// A mutation is one change to the visit log, written to a file by a voice action for the app.
import { rateMuseum, recordVisit } from '../../visits/rules/visitLog.js';
import { MUTATION_DIRECTORY } from './intentPaths.js';

export const MUTATION_FILE_EXTENSION = '.json';

const TRANSITIONS_BY_TYPE = { recordVisit, rateMuseum };

/** Returns `{ path, content }`. File names sort in the order of the `Date` `now`. */
export function createMutationFile({ type, id, now, museum, rating }) {
  return {
    path: `${MUTATION_DIRECTORY}/${now.getTime()}-${id}${MUTATION_FILE_EXTENSION}`,
    content: JSON.stringify({
      type,
      id,
      performedAt: now.toISOString(),
      // A dataset update can remove the museum before the app applies the mutation.
      museum: { id: museum.id, name: museum.name, timeZone: museum.timeZone },
      rating,
    }),
  };
}

function applyMutation(log, { type, performedAt, ...fields }) {
  return TRANSITIONS_BY_TYPE[type](log, { ...fields, now: new Date(performedAt) });
}

/**
 * Applies `mutations` in order to the visit store's `state`. Their ids are saved with the log, so a
 * file that could not be deleted never overwrites a later edit.
 */
export function applyMutations(state, mutations) {
  const newMutations = mutations.filter(({ id }) => !state.appliedMutationIds?.includes(id));
  if (newMutations.length === 0) return state;
  return {
    ...newMutations.reduce(applyMutation, state),
    appliedMutationIds: mutations.map(({ id }) => id),
  };
}
