import {
  listConfigChanges,
  listFareWarnings,
  type ConfigChange,
} from '@campus-ride/domain/campus-config/config-changes';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { CampusDirectory } from '../campuses/directory/read-campus-directory.ts';
import { listStoredStops } from '../campuses/queries.ts';
import { getCampusConfig } from './get-campus-config.ts';
import { listStopChanges, type StopChange } from './stop-changes.ts';

export interface CampusImportPlan {
  configChanges: ConfigChange[];
  stopChanges: StopChange[];
  /** One line for each change. */
  summary: string[];
  /** The settings and stops whose edit by staff the import would undo. */
  overwrittenEdits: string[];
  /** Each of these needs the operator's confirmation. */
  risks: string[];
}

function listFileRisks({ config, unknownKeys }: CampusDirectory): string[] {
  const keyRisks = unknownKeys.map((key) => `campus.json has the unknown key ${JSON.stringify(key)}, which is ignored`);
  return [...keyRisks, ...listFareWarnings(config)];
}

async function listGeometryChanges(
  database: Database,
  campusId: string,
  { boundary, roadNetwork, map }: CampusDirectory,
): Promise<string[]> {
  const storedMap = sql`jsonb_build_object('roads', roads, 'parks', parks, 'water', water, 'buildings', buildings)`;
  const changes = await database
    .selectFrom('campuses')
    .innerJoin('roadNetworks', 'roadNetworks.campusId', 'id')
    .innerJoin('campusMaps', 'campusMaps.campusId', 'id')
    .select([
      sql<boolean>`boundary::jsonb <> ${JSON.stringify(boundary)}::jsonb`.as('isBoundaryChanged'),
      sql<boolean>`network::jsonb <> ${JSON.stringify(roadNetwork)}::jsonb`.as('areRoadsChanged'),
      sql<boolean>`${storedMap} <> ${JSON.stringify(map)}::jsonb`.as('isDrawingChanged'),
    ])
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow();

  return [
    changes.isBoundaryChanged && 'The boundary changes',
    changes.areRoadsChanged && 'The roads change, which can change routes and fare bands',
    map !== null && changes.isDrawingChanged && 'The drawn map changes',
  ].filter((line) => line !== false);
}

function summarizeStopChanges(stopChanges: StopChange[]): string[] {
  const { add = [], remove = [], move = [], update = [] } = Object.groupBy(stopChanges, ({ action }) => action);
  const formatNames = (verb: string, stops: StopChange[]): string[] =>
    stops.length === 0
      ? []
      : [`${verb} ${formatCount(stops.length, 'stop')}: ${stops.map(({ name }) => name).join(', ')}`];

  return [
    ...formatNames('Add', add),
    ...formatNames('Remove', remove),
    ...[...move, ...update].map(({ name, differences }) => `${name}: ${differences.join(', ')}`),
  ];
}

export function planNewCampus(directory: CampusDirectory): CampusImportPlan {
  const { config, stops } = directory;
  const summary = [`Create the campus ${config.name} (${config.slug}), with ${formatCount(stops.length, 'stop')}`];
  return {
    configChanges: [],
    stopChanges: listStopChanges([], stops),
    summary,
    overwrittenEdits: [],
    risks: listFileRisks(directory),
  };
}

/** Compares `directory` with the stored campus, and stores nothing. */
export async function planCampusUpdate(
  database: Database,
  campusId: string,
  directory: CampusDirectory,
): Promise<CampusImportPlan> {
  const { editedKeys } = await database
    .selectFrom('campuses')
    .select('editedKeys')
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow();
  const configChanges = listConfigChanges(await getCampusConfig(database, campusId), directory.config);
  const stopChanges = listStopChanges(await listStoredStops(database, campusId), directory.stops);
  const { remove, move } = Object.groupBy(stopChanges, ({ action }) => action);

  const summary = [
    ...configChanges.map(({ key, before, after }) => `${key}: ${before} → ${after}`),
    ...summarizeStopChanges(stopChanges),
    ...(await listGeometryChanges(database, campusId, directory)),
  ];
  const overwrittenEdits = [
    ...configChanges.map(({ key }) => key).filter((key) => editedKeys.includes(key)),
    ...stopChanges.filter(({ isEdited }) => isEdited).map(({ name }) => `the stop ${name}`),
  ];
  const changeRisks = [
    remove && `It removes ${formatCount(remove.length, 'stop')}`,
    move && `It moves ${formatCount(move.length, 'stop')}`,
    ...overwrittenEdits.map((subject) => `It overwrites a console edit of ${subject}`),
  ].filter((risk) => risk !== undefined);
  return {
    configChanges,
    stopChanges,
    summary,
    overwrittenEdits,
    risks: [...listFileRisks(directory), ...changeRisks],
  };
}
