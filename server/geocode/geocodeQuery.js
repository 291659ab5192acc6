import { getSearchKey } from './searchKey.js';

const MAX_RESULT_COUNT = 8;

export function geocodeQuery(gazetteer, query) {
  const prefix = query.match(/\d{5}/)?.[0] ?? getSearchKey(query);
  return gazetteer
    .filter(({ key }) => prefix && key.startsWith(prefix))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ label, lat, lon, kind }) => ({ label, lat, lon, kind }));
}
