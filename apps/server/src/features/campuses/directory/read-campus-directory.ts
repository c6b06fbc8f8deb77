import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Boundary, Stop } from '@campus-ride/domain/campuses/schemas';
import { InputFileError, type FileProblem } from '../../../input-files/input-file.ts';
import { createRoadNameFinder } from '../../routing/create-road-name-finder.ts';
import { createRouter } from '../../routing/create-router.ts';
import { listMapWarnings } from '../../routing/osm/list-map-warnings.ts';
import { readMapFile, type MapFile } from '../../routing/osm/read-map-file.ts';
import type { RoadNetwork } from '../../routing/road-network.ts';
import { extractCampusMap, type MapLayers } from './extract-campus-map.ts';
import { listStopProblems } from './list-stop-problems.ts';
import { readBoundaryFile } from './read-boundary-file.ts';
import { readSettingsFile, type CampusSettings } from './read-settings-file.ts';
import { readStopsFile } from './read-stops-file.ts';

const MAP_FILE_NAMES = ['map.osm', 'map.osm.pbf'];

export interface ImportedStop extends Omit<Stop, 'id' | 'aliases'> {
  nameKey: string;
}

export interface CampusDirectory {
  settings: CampusSettings;
  boundary: Boundary;
  stops: ImportedStop[];
  roadNetwork: RoadNetwork;
  map: MapLayers;
  mapWarnings: string[];
}

async function readCampusMapFile(directory: string): Promise<MapFile> {
  const [filePath, secondFilePath] = MAP_FILE_NAMES.map((name) => path.join(directory, name)).filter(existsSync);
  if (filePath && !secondFilePath) return readMapFile(filePath);

  const message = filePath
    ? 'both map.osm and map.osm.pbf exist; remove one'
    : 'neither map.osm nor map.osm.pbf exists';
  throw new InputFileError([{ filePath: directory, message }]);
}

function describeCoverageProblem(boundary: Boundary, roadNetwork: RoadNetwork): string | null {
  const roadPoints = roadNetwork.edges.flatMap((edge) => edge.points);
  if (roadPoints.some((point) => isOnCampus(boundary, point))) return null;
  return roadPoints.some(({ lat, lng }) => isOnCampus(boundary, { lat: lng, lng: lat }))
    ? 'latitude and longitude are swapped; a GeoJSON position is [longitude, latitude]'
    : 'the map has no road inside this boundary; check that both cover the same area';
}

async function collectProblems<Value>(problems: FileProblem[], pendingRead: Promise<Value>): Promise<Value | null> {
  try {
    return await pendingRead;
  } catch (error) {
    if (!(error instanceof InputFileError)) throw error;
    problems.push(...error.problems);
    return null;
  }
}

/** Throws one `InputFileError` that lists the problems of all the files. */
export async function readCampusDirectory(directory: string): Promise<CampusDirectory> {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new InputFileError([{ filePath: path.resolve(directory), message: 'no directory exists at this path' }]);
  }

  const boundaryPath = path.join(directory, 'boundary.geojson');
  const stopsPath = path.join(directory, 'stops.csv');
  const problems: FileProblem[] = [];
  const settings = await collectProblems(problems, readSettingsFile(path.join(directory, 'campus.json')));
  const boundary = await collectProblems(problems, readBoundaryFile(boundaryPath));
  const mapFile = await collectProblems(problems, readCampusMapFile(directory));
  const stopsTable = (await collectProblems(problems, readStopsFile(stopsPath))) ?? { rows: [], problems: [] };

  const coverageProblem = boundary && mapFile && describeCoverageProblem(boundary, mapFile.roadNetwork);
  if (coverageProblem) {
    throw new InputFileError([
      ...problems,
      { filePath: boundaryPath, message: coverageProblem },
      ...stopsTable.problems,
    ]);
  }

  const router = mapFile && createRouter(mapFile.roadNetwork);
  problems.push(...stopsTable.problems, ...listStopProblems(stopsPath, stopsTable.rows, { boundary, router }));
  if (!settings || !boundary || !mapFile || problems.length > 0) throw new InputFileError(problems);

  const { osmData, roadNetwork } = mapFile;
  const findRoadName = createRoadNameFinder(roadNetwork);
  const stops = stopsTable.rows.map(({ name, nameKey, category, lat, lng }) => ({
    name,
    nameKey,
    category,
    lat,
    lng,
    roadName: findRoadName({ lat, lng }),
  }));
  return {
    settings,
    boundary,
    stops,
    roadNetwork,
    map: extractCampusMap(osmData, boundary),
    mapWarnings: listMapWarnings(osmData),
  };
}
