import type { Command } from 'commander';
import { createRouter } from '../features/routing/create-router.ts';
import { readMapFile } from '../features/routing/osm/read-map-file.ts';
import { readPairsFile } from '../features/routing/read-pairs-file.ts';

export function addRouteCommands(group: Command): void {
  group
    .command('calculate')
    .description('print the driving distance in metres, or "unroutable", for each pair; needs no database')
    .argument('<map-file>', 'an OpenStreetMap export, .osm or .osm.pbf')
    .argument('<pairs-file>', 'a CSV file with the columns from_lat, from_lng, to_lat and to_lng')
    .action(async (mapFilePath: string, pairsFilePath: string) => {
      const pairs = await readPairsFile(pairsFilePath);
      const { roadNetwork } = await readMapFile(mapFilePath);
      const router = createRouter(roadNetwork);
      for (const { from, to } of pairs) {
        console.log(String(router.route(from, to)?.distanceMeters ?? 'unroutable'));
      }
    });
}
