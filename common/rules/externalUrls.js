import { hasCityPrecision } from './geometry.js';

// z.url() needs the URL class, which is a slow polyfill on Hermes and absent from JavaScriptCore.
export const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#@\\]+(?:[/?#]\S*)?$/i;
const EXTENSION_PATTERN = /(?:extension|ext\.?|x|#)\s*(\d+)\s*$/i;

/** Unlike `URLSearchParams`, encodes a space as `%20`: mail apps show a `+` literally. */
function formatQuery(parameters) {
  return Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

/** The coordinates of a `city`-precision museum are its town's, so the maps app looks it up. */
function formatMapLocation(point) {
  if (!hasCityPrecision(point)) return `${point.lat},${point.lon}`;
  return [point.name, point.city, point.region].filter(Boolean).join(', ');
}

// In a `geo:` query, parentheses delimit the pin's label.
function createGeoUrl(point) {
  const removeParentheses = (text) => text.replace(/[()]/g, '');
  const location = removeParentheses(formatMapLocation(point));
  const label = !hasCityPrecision(point) && (point.name ?? point.label);
  return `geo:0,0?${formatQuery({ q: label ? `${location}(${removeParentheses(label)})` : location })}`;
}

export function isWebUrl(url) {
  return HTTP_URL_PATTERN.test(url);
}

/** Returns a `tel:` URL. An extension is dialed after a pause. */
export function createPhoneUrl(phone) {
  const [number, extension] = phone.split(EXTENSION_PATTERN);
  const digits = number.replace(/[^\d+]/g, '');
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}

export function createMailUrl({ recipient, subject, body }) {
  // RFC 6068 requires CRLF line breaks in the body.
  return `mailto:${recipient}?${formatQuery({ subject, body: body.replace(/\r?\n/g, '\r\n') })}`;
}

/**
 * Returns the URL that opens the maps app of `platform` (a `Platform.OS` value). `to` and the
 * optional `from` are museums or `{ lat, lon, label? }` points.
 */
export function createDirectionsUrl({ from, to, platform }) {
  const origin = from && formatMapLocation(from);
  const destination = formatMapLocation(to);
  if (platform === 'ios') {
    return `https://maps.apple.com/?${formatQuery({ saddr: origin, daddr: destination })}`;
  }
  // A `geo:` URL opens the user's preferred maps app, but it cannot carry an origin.
  if (platform === 'android' && !from) return createGeoUrl(to);
  return `https://www.google.com/maps/dir/?${formatQuery({ api: 1, origin, destination })}`;
}
