import { addDays } from 'date-fns/addDays';
import { getDeviceDate } from '../common/rules/calendar.js';
import { createSampleVisitState } from './samples/sampleVisits.js';

function createSampleMemberships(now) {
  const sharedFields = {
    nameOnCard: 'Alex Rivera',
    homeLocationPrecision: 'building',
    createdAt: addDays(now, -100).toISOString(),
  };
  return [
    {
      ...sharedFields,
      id: 'sample-art-membership',
      programs: ['NARM', 'ROAM'],
      homeMuseumId: 'milwaukee-art-museum-wi',
      homeMuseumName: 'Milwaukee Art Museum',
      homeLat: 43.04,
      homeLon: -87.8971,
      memberNumber: '2048 7731',
      expiry: getDeviceDate(addDays(now, 265)),
    },
    {
      ...sharedFields,
      id: 'sample-science-membership',
      programs: ['ASTC'],
      homeMuseumId: 'discovery-world-wi',
      homeMuseumName: 'Discovery World',
      homeLat: 43.0368,
      homeLon: -87.8963,
      memberNumber: 'DW-55120',
      expiry: getDeviceDate(addDays(now, 143)),
    },
  ];
}

/** Returns the state of each store, by store name, for a fictional member from Milwaukee. */
export function createSampleStates(now) {
  return {
    settings: {
      units: 'mi',
      hasCompletedFirstRun: true,
      residence: { label: 'Milwaukee, WI', lat: 43.0389, lon: -87.9065 },
    },
    memberships: { memberships: createSampleMemberships(now) },
    visits: createSampleVisitState(now),
  };
}
