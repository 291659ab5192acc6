import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { addConnections, createRoadFinder } from './connections.js';
import { findNearestCandidate, getEndpoints } from './polyline.js';
import { convertToPoints } from './roadLines.js';

const FERRIES_URL = new URL('./ferries.csv', import.meta.url);
const MAX_TERMINAL_GAP_M = 3000;

/** Reads the vehicle ferries. `path` lists `lon lat` pairs, separated by semicolons. */
export async function readFerryLines() {
  const csvText = await readFile(FERRIES_URL, 'utf8');
  const { data: rows } = Papa.parse(csvText, { header: true, skipEmptyLines: true });
  return rows.map(({ crossingMinutes, waitMinutes, path }) => ({
    points: convertToPoints(path.split(';').map((pair) => pair.trim().split(/\s+/).map(Number))),
    roadClass: 'ferry',
    durationS: (Number(crossingMinutes) + Number(waitMinutes)) * 60,
  }));
}

/** Adds `ferryLines` and connects each terminal to the nearest road, if the source has one. */
export function addFerries(lines, ferryLines) {
  const findNearbyRoads = createRoadFinder(lines);
  const connections = ferryLines
    .flatMap((line) => getEndpoints(line.points))
    .map((origin) => ({
      origin,
      target: findNearestCandidate(findNearbyRoads(origin, MAX_TERMINAL_GAP_M)),
      roadClass: 'local',
    }));
  return addConnections([...lines, ...ferryLines], connections);
}
