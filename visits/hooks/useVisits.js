import { useMemo } from 'react';
import { findListEntry, getMuseumVisits, getWantEntries } from '../rules/visitQueries.js';
import { useVisitStore } from '../stores/visitStore.js';

export function useVisits() {
  return useVisitStore((log) => log.visits);
}

/** Returns the visits to one museum, newest first. */
export function useMuseumVisits(museumId) {
  const visits = useVisits();
  return useMemo(() => getMuseumVisits({ visits }, museumId), [visits, museumId]);
}

/** Returns the museum's Want to visit entry, or undefined if it has none. */
export function useWantEntry(museumId) {
  return useVisitStore((log) => findListEntry(log, museumId, 'want'));
}

/** Returns the Want to visit entries, newest first. */
export function useWantEntries() {
  const listEntries = useVisitStore((log) => log.listEntries);
  return useMemo(() => getWantEntries({ listEntries }), [listEntries]);
}
