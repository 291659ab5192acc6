import { MS_PER_MINUTE } from '../../common/rules/calendar.js';
import { formatCount } from '../../common/rules/format.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { decideCheckIn, describeCheckIn } from '../../visits/rules/checkIn.js';
import { RATINGS } from '../../visits/rules/visitLog.js';
import { findLocationRefusal } from './locationReading.js';
import { createMuseumEntity, UNKNOWN_MUSEUM_REPLY } from './museumEntities.js';
import { createMutationFile } from './mutations.js';

const MAX_POSITION_AGE_MS = MS_PER_MINUTE;

function createMutationResponse(reply, mutation) {
  return {
    reply,
    value: createMuseumEntity(mutation.museum, mutation.now),
    mutationFile: createMutationFile(mutation),
  };
}

export function runCheckIn({ id, location }, { museums, now }) {
  const refusal = findLocationRefusal(location, now, MAX_POSITION_AGE_MS);
  if (refusal) return { reply: refusal };

  const decision = decideCheckIn({ museums, position: location.position });
  const reply = describeCheckIn(decision);
  if (decision.status !== 'accepted') return { reply };
  return createMutationResponse(reply, { type: 'recordVisit', id, now, museum: decision.museum });
}

export function runMarkVisited({ id, museumId }, { museums, now }) {
  const museum = findMuseumById(museums, museumId);
  if (!museum) return { reply: UNKNOWN_MUSEUM_REPLY };

  const reply = `Marked ${museum.name} in ${museum.city} as visited today.`;
  return createMutationResponse(reply, { type: 'recordVisit', id, now, museum });
}

export function runRate({ id, museumId, stars }, { museums, now }) {
  if (!RATINGS.includes(stars)) return { reply: 'Choose a rating from 1 to 5 stars.' };
  const museum = findMuseumById(museums, museumId);
  if (!museum) return { reply: UNKNOWN_MUSEUM_REPLY };

  const reply = `Rated ${museum.name} in ${museum.city} ${formatCount(stars, 'star')}.`;
  return createMutationResponse(reply, { type: 'rateMuseum', id, now, museum, rating: stars });
}
