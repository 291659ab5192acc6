import { useMemo } from 'react';
import { useClockStore } from '../../common/stores/clockStore.js';
import { useCoverageContext } from '../../memberships/hooks/useCoverage.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import {
  createMuseumMarker,
  createSortedMuseumItems,
  filterMuseumItems,
} from '../rules/museumItems.js';
import { summarizeNearby } from '../rules/nearby.js';
import { useMuseums } from './useMuseums.js';

/**
 * Returns the filtered `items` by distance from `origin`, their map `markers`, and the `summary`
 * of the unfiltered area. With `membership`, only that card counts and only its museums remain.
 */
export function useNearbyMuseums(origin, { filters, membership }) {
  const museums = useMuseums();
  const coverageContext = useCoverageContext();
  const units = useUnits();
  // Without "Open now" the list does not depend on the time, so a clock tick must not render it.
  const now = useClockStore((clock) => (filters.isOpenNow ? clock.now : undefined));
  const hasMembership = coverageContext.memberships.length > 0;

  const selectedContext = useMemo(
    () => (membership ? { ...coverageContext, memberships: [membership] } : coverageContext),
    [coverageContext, membership],
  );
  const allItems = useMemo(
    () => (origin ? createSortedMuseumItems(museums, origin, selectedContext) : []),
    [museums, origin, selectedContext],
  );
  const items = useMemo(() => {
    const isCoveredOnly = filters.isCoveredOnly || membership !== undefined;
    return filterMuseumItems(allItems, { ...filters, isCoveredOnly }, now);
  }, [allItems, filters, membership, now]);

  const markers = useMemo(() => items.map(createMuseumMarker), [items]);
  const summary = useMemo(
    () => summarizeNearby(allItems, { hasMembership, units }),
    [allItems, hasMembership, units],
  );

  return { items, markers, summary };
}
