import { ROUTE_STROKES } from '../../map/routeStrokes.js';

const SVG_STYLE = { position: 'absolute', pointerEvents: 'none' };

/** pigeon-maps injects `latLngToPixel` into its direct children. */
export function RouteOverlay({ route, latLngToPixel }) {
  const points = route.map(([lon, lat]) => latLngToPixel([lat, lon])).join(' ');
  return (
    <svg width="100%" height="100%" style={SVG_STYLE} data-testid="route-line" aria-hidden>
      {ROUTE_STROKES.map(({ color, width }) => (
        <polyline
          key={color}
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </svg>
  );
}
