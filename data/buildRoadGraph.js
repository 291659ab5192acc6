import { fileURLToPath } from 'node:url';
import { parseNaturalEarthArgument, readNaturalEarthFeatures } from './naturalEarth.js';
import { createBarrierPredicate } from './roads/barriers.js';
import { connectComponents, removeSmallComponents } from './roads/components.js';
import { addFerries, readFerryLines } from './roads/ferries.js';
import { closeGaps } from './roads/gaps.js';
import { createGraphColumns } from './roads/graphColumns.js';
import { ROAD_GRAPH_URL, writeGraphFile } from './roads/graphFile.js';
import { splitAtCrossings, splitAtSharedVertices } from './roads/junctions.js';
import { createRoadLines, MISSING_ROAD_LINES, simplifyLines } from './roads/roadLines.js';
import { addTravelTime, createUrbanPredicate } from './roads/travelTimes.js';

const BARRIER_LAYER_PATHS = [
  'physical/ne_10m_coastline',
  'physical/ne_10m_lakes',
  'physical/ne_10m_rivers_lake_centerlines',
  'cultural/ne_10m_admin_0_boundary_lines_land',
];

const naturalEarthDirectory = parseNaturalEarthArgument('data:roads');

const readLayer = (layerPath) => readNaturalEarthFeatures(naturalEarthDirectory, layerPath);
const ferryLines = await readFerryLines();
const barrierLayers = await Promise.all(BARRIER_LAYER_PATHS.map(readLayer));
const crossesBarrier = createBarrierPredicate(barrierLayers.flat());
const isUrban = createUrbanPredicate(await readLayer('cultural/ne_10m_urban_areas'));

let lines = createRoadLines(await readLayer('cultural/ne_10m_roads_north_america'));
lines = [...lines, ...MISSING_ROAD_LINES];
// Simplification keeps only endpoints for certain, so junctions become endpoints first.
lines = splitAtSharedVertices(lines);
lines = simplifyLines(lines);
lines = splitAtCrossings(lines);
// Ferries precede the repairs, which would otherwise treat their crossings as gaps.
lines = addFerries(lines, ferryLines);
lines = closeGaps(lines, crossesBarrier);
lines = connectComponents(lines);
lines = removeSmallComponents(lines);
lines = lines.map((line) => addTravelTime(line, isUrban));

const columns = createGraphColumns(lines);
await writeGraphFile(ROAD_GRAPH_URL, columns);
console.log(
  `Wrote ${columns.componentIds.length} nodes and ${lines.length} edges to ${fileURLToPath(ROAD_GRAPH_URL)}`,
);
