import { getArcIndex, getEdgeIndex, type Turn } from '../road-network.ts';
import type { WayEdge } from './list-way-edges.ts';
import type { OsmData } from './osm-data.ts';
import { isBlockingBarrier } from './road-tags.ts';
import { parseTurnRestriction, type TurnRestriction } from './turn-restrictions.ts';

interface WayArc {
  arcIndex: number;
  wayId: number;
  fromVertex: number;
  toVertex: number;
}

function listWayArcs({ wayId, edge: { startVertex, endVertex, isOneWay } }: WayEdge, edgeIndex: number): WayArc[] {
  const forwardArc = {
    arcIndex: getArcIndex(edgeIndex, 'forward'),
    wayId,
    fromVertex: startVertex,
    toVertex: endVertex,
  };
  const backwardArc = {
    arcIndex: getArcIndex(edgeIndex, 'backward'),
    wayId,
    fromVertex: endVertex,
    toVertex: startVertex,
  };
  return isOneWay ? [forwardArc] : [forwardArc, backwardArc];
}

function isUTurn(entry: WayArc, exit: WayArc): boolean {
  return entry !== exit && getEdgeIndex(entry.arcIndex) === getEdgeIndex(exit.arcIndex);
}

function isRestrictionTarget(restriction: TurnRestriction, entry: WayArc, exit: WayArc): boolean {
  if (!restriction.toWayIds.includes(exit.wayId)) return false;
  // A way that passes through the via node has two exits: straight on and back.
  return entry.wayId !== exit.wayId || restriction.isUTurn === isUTurn(entry, exit);
}

function applyRestrictions(entry: WayArc, exits: WayArc[], restrictions: TurnRestriction[]): WayArc[] {
  // A restriction whose `to` way is clipped from the export, or closed, is incomplete.
  const completeRestrictions = restrictions.filter(
    (restriction) =>
      restriction.fromWayIds.includes(entry.wayId) &&
      exits.some((exit) => isRestrictionTarget(restriction, entry, exit)),
  );
  const hasMandatoryTurn = completeRestrictions.some((restriction) => restriction.isMandatory);

  return exits.filter((exit) => {
    const matches = completeRestrictions.filter((restriction) => isRestrictionTarget(restriction, entry, exit));
    return matches.length === 0 ? !hasMandatoryTurn : matches.every((restriction) => restriction.isMandatory);
  });
}

export function listLegalTurns(osmData: OsmData, wayEdges: WayEdge[]): Turn[] {
  const arcs = wayEdges.flatMap(listWayArcs);
  const exitsByVertex = Map.groupBy(arcs, (arc) => arc.fromVertex);
  const restrictions = osmData.relations.flatMap((relation) => parseTurnRestriction(relation) ?? []);
  const restrictionsByVertex = Map.groupBy(restrictions, (restriction) => restriction.viaNodeId);

  return arcs.flatMap((entry) => {
    const vertex = entry.toVertex;
    const exits = applyRestrictions(entry, exitsByVertex.get(vertex) ?? [], restrictionsByVertex.get(vertex) ?? []);
    const isDeadEnd = exits.every((exit) => isUTurn(entry, exit));
    const mustUTurn = isDeadEnd || isBlockingBarrier(osmData.nodes.get(vertex)?.tags ?? {});
    return exits
      .filter((exit) => isUTurn(entry, exit) === mustUTurn)
      .map((exit): Turn => [entry.arcIndex, exit.arcIndex]);
  });
}
