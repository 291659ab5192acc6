import {
  CHICAGO,
  createHours,
  createMembership,
  createMuseum,
  DENVER,
  moveNorth,
} from './fixtures.js';
import { renderApp } from './renderApp.js';

export const MUSEUMS = [
  createMuseum({
    id: 'peak',
    name: 'Peak Hall',
    category: 'other',
    programs: ['ASTC'],
    region: 'CO',
    ...DENVER,
  }),
  createMuseum({
    id: 'rose',
    name: 'Rose Garden',
    category: 'garden',
    programs: ['AHS'],
    hours: createHours(),
    ...moveNorth(CHICAGO, 12),
  }),
  createMuseum({
    programs: ['NARM', 'ROAM'],
    hours: createHours({ close: '12:02' }),
    ...moveNorth(CHICAGO, 1),
  }),
];
export const MEMBERSHIPS = [
  createMembership(),
  createMembership({ id: 'science-card', programs: ['ASTC'], homeMuseumName: 'Orbit Center' }),
];
export const NAMES_FROM_CHICAGO = ['Lakeside Gallery', 'Rose Garden', 'Peak Hall'];

export function renderNearby({ memberships = MEMBERSHIPS, ...options } = {}) {
  return renderApp({ museums: MUSEUMS, states: { memberships: { memberships } }, ...options });
}
