import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Boundary, Stop } from '@campus-ride/domain/campuses/schemas';
import { formatFileProblems, InputFileError, type FileProblem } from '../../../input-files/input-file.ts';
import { createRoadNameFinder } from '../../routing/create-road-name-finder.ts';
import { createRouter } from '../../routing/create-router.ts';
import { listMapWarnings } from '../../routing/osm/list-map-warnings.ts';
import type { OsmData } from '../../routing/osm/osm-data.ts';
import { readMapFile } from '../../routing/osm/read-map-file.ts';
import type { RoadNetwork } from '../../routing/road-network.ts';
import { extractCampusMap, type MapLayers } from './extract-campus-map.ts';
import { listStopProblems } from './list-stop-problems.ts';
import { readBoundaryFile } from './read-boundary-file.ts';
import { readSettingsFile, type SettingsFile } from './read-settings-file.ts';
import { readStopsFile } from './read-stops-file.ts';

const MAP_FILE_NAMES = ['map.osm', 'map.osm.pbf'];

/** `category` and `aliases` are undefined if stops.csv lacks their column, which keeps the stored values. */
export interface ImportedStop
  extends Omit<Stop, 'id' | 'category' | 'aliases'>, Partial<Pick<Stop, 'category' | 'aliases'>> {
  nameKey: string;
}

export interface CampusDirectory extends SettingsFile {
  boundary: Boundary;
  stops: ImportedStop[];
  roadNetwork: RoadNetwork;
  /** Null if the directory has no map file. `roadNetwork` is then the stored one. */
  map: MapLayers | null;
  /** Names what the files hold that is ignored. */
  warnings: string[];
}

type RoadNetworkFinder = (slug: string) => Promise<RoadNetwork | undefined>;

async function readCampusMap(
  directory: string,
  slug: string | undefined,
  findStoredNetwork?: RoadNetworkFinder,
): Promise<{ roadNetwork: RoadNetwork; osmData: OsmData | null } | null> {
  const [filePath, secondFilePath] = MAP_FILE_NAMES.map((name) => path.join(directory, name)).filter(existsSync);
  if (secondFilePath) {
    throw new InputFileError([{ filePath: directory, message: 'both map.osm and map.osm.pbf exist; remove one' }]);
  }
  if (filePath) return readMapFile(filePath);

  // An invalid campus.json, which is reported itself, leaves it unknown whether a map is stored.
  if (findStoredNetwork && slug === undefined) return null;
  const roadNetwork = slug && (await findStoredNetwork?.(slug));
  if (roadNetwork) return { roadNetwork, osmData: null };
  throw new InputFileError([{ filePath: directory, message: 'neither map.osm nor map.osm.pbf exists' }]);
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
export async function readCampusDirectory(
  directory: string,
  findStoredNetwork?: RoadNetworkFinder,
): Promise<CampusDirectory> {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new InputFileError([{ filePath: path.resolve(directory), message: 'no directory exists at this path' }]);
  }

  const boundaryPath = path.join(directory, 'boundary.geojson');
  const stopsPath = path.join(directory, 'stops.csv');
  const problems: FileProblem[] = [];
  const settings = await collectProblems(problems, readSettingsFile(path.join(directory, 'campus.json')));
  const boundary = await collectProblems(problems, readBoundaryFile(boundaryPath));
  const mapFile = await collectProblems(problems, readCampusMap(directory, settings?.config.slug, findStoredNetwork));
  const stopsTable = (await collectProblems(problems, readStopsFile(stopsPath))) ?? {
    rows: [],
    problems: [],
    warnings: [],
  };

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
  const stops = stopsTable.rows.map(({ name, nameKey, category, aliases, lat, lng }) => ({
    name,
    nameKey,
    category,
    aliases,
    lat,
    lng,
    roadName: findRoadName({ lat, lng }),
  }));
  const mapWarnings = osmData ? listMapWarnings(osmData) : ['the directory has no map file, so the stored map is kept'];

  return {
    ...settings,
    boundary,
    stops,
    roadNetwork,
    map: osmData && extractCampusMap(osmData, boundary),
    warnings: [...mapWarnings, ...formatFileProblems(stopsTable.warnings)],
  };
}
