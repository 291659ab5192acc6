import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';
import { createPersistentStore } from '../../common/services/persistence.js';

/** `location` is the last device fix, a chosen place (which has a `label`) or null. */
export const useLastLocationStore = createPersistentStore({
  name: 'lastLocation',
  version: 1,
  schema: z.object({ location: pointSchema.extend({ label: z.string().optional() }).nullable() }),
  initialState: { location: null },
});

/** Replaces the location with `transform(location)`. Nothing is written if it is unchanged. */
export function transformLastLocation(transform) {
  useLastLocationStore.setState((state) => {
    const location = transform(state.location);
    return location === state.location ? state : { location };
  });
}
