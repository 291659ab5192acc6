import { getCoverage } from '../../memberships/rules/coverage.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';
import { getOpenStatus } from '../../museums/rules/hours.js';
import { describeOpenStatus } from '../../museums/rules/hoursText.js';
import { findNearestMuseums } from '../../museums/rules/lookup.js';
import { formatLocality, formatMuseumDistance } from '../../museums/rules/museumText.js';
import { createMuseumLink, NEARBY_LINK } from './links.js';

const ROW_COUNT = 3;
const DEFAULT_TITLE = 'Nearby museums';

export const NO_LOCATION_MODEL = {
  url: NEARBY_LINK,
  title: DEFAULT_TITLE,
  message: 'Open the app to set location',
  rows: [],
};

/**
 * Returns the part of the widget's content that does not depend on the time, or null if there is
 * no `location`.
 */
export function createWidgetContext({ museums, location, memberships, residence, units }) {
  if (!location) return null;
  const items = findNearestMuseums(museums, location, { limit: ROW_COUNT }).map(
    ({ museum, distanceKm }) => ({
      museum,
      distance: formatMuseumDistance(museum, distanceKm, units),
    }),
  );
  const title = location.label ? `Near ${location.label}` : DEFAULT_TITLE;
  return { title, items, memberships, residence };
}

function createRow({ museum, distance }, details) {
  const phrases = [museum.name, distance, details.subtitle.text, details.coverage?.label];
  return {
    url: createMuseumLink(museum.id),
    name: museum.name,
    category: museum.category,
    distance,
    accessibilityLabel: phrases.filter(Boolean).join(', '),
    ...details,
  };
}

/**
 * Returns `{ url, title, message?, rows }`, which both platforms render, at the `Date` `now`.
 * `context` is a result of `createWidgetContext`.
 */
export function createWidgetModel(context, now) {
  if (!context) return NO_LOCATION_MODEL;
  const { title, items, memberships, residence } = context;
  const rows = items.map((item) => {
    const { museum } = item;
    const { label, detail, tone } = describeOpenStatus(getOpenStatus(museum, now));
    const { status } = getCoverage({ museum, memberships, residence, now });
    return createRow(item, {
      subtitle: { text: label + detail, tone },
      coverage: COVERAGE_BADGES[status],
    });
  });
  return { url: NEARBY_LINK, title, rows };
}

/** Returns a model that is valid at any time, since it has no open status and no coverage. */
export function createStaleWidgetModel({ title, items }) {
  const rows = items.map((item) =>
    createRow(item, { subtitle: { text: formatLocality(item.museum), tone: 'neutral' } }),
  );
  return { url: NEARBY_LINK, title, message: 'Tap to refresh', rows };
}
