export const LINK_PREFIX = 'rotunda://';
export const NEARBY_LINK = `${LINK_PREFIX}nearby`;

export function createMuseumLink(museumId) {
  return `${LINK_PREFIX}museum/${encodeURIComponent(museumId)}`;
}
