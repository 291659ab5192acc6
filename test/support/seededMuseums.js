import { readFileSync } from 'node:fs';
import { createRandom, pickRandomItem } from './random.js';

const MAX_OFFSET_DEGREES = 0.6;

export function readCatalogMuseums() {
  return JSON.parse(readFileSync(new URL('../../data/museums.json', import.meta.url), 'utf8'))
    .museums;
}

/** Returns fictional museums with the catalog's distribution of names, locations and hours. */
function createSeededMuseums(museumCount, seed = 1) {
  const catalogMuseums = readCatalogMuseums();
  const getRandom = createRandom(seed);
  const pickMuseum = () => pickRandomItem(catalogMuseums, getRandom);
  const shiftDegrees = (degrees) =>
    Number((degrees + (getRandom() * 2 - 1) * MAX_OFFSET_DEGREES).toFixed(4));

  const museums = Array.from({ length: museumCount }, (_, index) => {
    const template = pickMuseum();
    return {
      ...template,
      id: `seeded-${index}`,
      name: `${pickMuseum().name.split(' ')[0]} ${template.name}`,
      lat: shiftDegrees(template.lat),
      lon: shiftDegrees(template.lon),
    };
  });
  // The app gets its records from JSON, where no two share an array.
  return JSON.parse(JSON.stringify(museums));
}

/** Returns the `{ label, museums }` datasets that every app benchmark runs on. */
export function createBenchmarkDatasets() {
  return [
    { label: 'catalog', museums: readCatalogMuseums() },
    { label: '2,400', museums: createSeededMuseums(2400) },
    { label: '24,000', museums: createSeededMuseums(24_000) },
  ];
}
