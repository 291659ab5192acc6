import { mapColors } from '../common/theme.js';

/** The strokes of a route line in drawing order, with widths in points. */
export const ROUTE_STROKES = [
  { color: mapColors.routeOutline, width: 8 },
  { color: mapColors.route, width: 4.5 },
];
