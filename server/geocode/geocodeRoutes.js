import { z } from 'zod';

import { countCharacters } from '../../common/rules/text.js';
import { MAX_PLACE_QUERY_LENGTH } from '../../map/rules/placeSchema.js';
import { parseInput } from '../parseInput.js';
import { loadGazetteer } from './gazetteer.js';
import { geocodeQuery } from './geocodeQuery.js';

const querySchema = z.object({
  q: z
    .string()
    .trim()
    .min(1, 'Must not be empty.')
    .refine(
      (text) => countCharacters(text) <= MAX_PLACE_QUERY_LENGTH,
      `Must be at most ${MAX_PLACE_QUERY_LENGTH} characters.`,
    ),
});

export async function registerGeocodeRoutes(app) {
  const gazetteer = loadGazetteer();
  app.get('/geocode', (request) =>
    geocodeQuery(gazetteer, parseInput(querySchema, request.query).q),
  );
}
