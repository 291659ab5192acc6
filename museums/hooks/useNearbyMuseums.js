import { useMemo } from 'react';
import { useClockStore } from '../../common/stores/clockStore.js';
import { useChosenArea, useOrigin } from '../../map/hooks/useLocation.js';
import { useCoverageContext } from '../../memberships/hooks/useCoverage.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import {
  createMuseumMarker,
  createSortedMuseumItems,
  filterMuseumItems,
} from '../rules/museumItems.js';
import {
  filterMuseumsByArea,
  getAreaRegion,
  getNearbyRegion,
  summarizeNearby,
} from '../rules/nearby.js';
import { useMuseums } from './useMuseums.js';

/**
 * Returns the filtered `items` of the chosen area or around the origin, their map `markers` and
 * `region`, and the `summary` of the unfiltered items; or null without an area or an origin. With
 * `membership`, only that card counts and only its museums remain.
 */
export function useNearbyMuseums({ filters, membership }) {
  const museums = useMuseums();
  const origin = useOrigin();
  const area = useChosenArea();
  const coverageContext = useCoverageContext();
  const units = useUnits();
  // Without "Open now" the list does not depend on the time, so a clock tick must not render it.
  const now = useClockStore((clock) => (filters.isOpenNow ? clock.now : undefined));
  const hasMembership = coverageContext.memberships.length > 0;

  const selectedContext = useMemo(
    () => (membership ? { ...coverageContext, memberships: [membership] } : coverageContext),
    [coverageContext, membership],
  );
  const allItems = useMemo(() => {
    if (!area && !origin) return [];
    const areaMuseums = area ? filterMuseumsByArea(museums, area) : museums;
    return createSortedMuseumItems(areaMuseums, origin, selectedContext);
  }, [museums, area, origin, selectedContext]);
  const items = useMemo(() => {
    const isCoveredOnly = filters.isCoveredOnly || membership !== undefined;
    return filterMuseumItems(allItems, { ...filters, isCoveredOnly }, now);
  }, [allItems, filters, membership, now]);

  const markers = useMemo(() => items.map(createMuseumMarker), [items]);
  const summary = useMemo(
    () => summarizeNearby(allItems, { hasMembership, units, isArea: area !== null }),
    [allItems, hasMembership, units, area],
  );

  if (!area && !origin) return null;
  const region = area ? getAreaRegion(items, area) : getNearbyRegion(items, origin);
  return { items, markers, region, summary };
}
