import type { OsmData, OsmNode, OsmWay } from './osm-data.ts';
import { CAR_TRANSPORT_MODES, findRoadKind, isBlockingBarrier, isClosedToCars } from './road-tags.ts';

const CONDITIONAL_ACCESS_KEYS = [...CAR_TRANSPORT_MODES, 'access', 'locked'].map((key) => `${key}:conditional`);

function listElementWarnings({ type, id, tags }: OsmNode | OsmWay): string[] {
  return CONDITIONAL_ACCESS_KEYS.filter((key) => key in tags).map((key) => {
    const isClosed = type === 'way' ? isClosedToCars(tags) : isBlockingBarrier(tags);
    const element = tags.name ? `${type} ${id} ${JSON.stringify(tags.name)}` : `${type} ${id}`;
    return `${element} has ${key}=${JSON.stringify(tags[key])}, but is routed as always ${isClosed ? 'closed' : 'open'}`;
  });
}

/** Describes each condition on the access to a road or to one of its nodes, which the router does not evaluate. */
export function listMapWarnings({ ways, nodes }: OsmData): string[] {
  const roads = [...ways.values()].filter((way) => findRoadKind(way.tags));
  const roadNodes = [...new Set(roads.flatMap((road) => road.refs))].flatMap((nodeId) => nodes.get(nodeId) ?? []);
  return [...roads, ...roadNodes].flatMap(listElementWarnings);
}
