import type { OsmRelation } from './osm-data.ts';
import { CAR_TRANSPORT_MODES, findCarTag } from './road-tags.ts';

export interface TurnRestriction {
  /** `only_*` forbids every other turn; `no_*` forbids this turn. */
  isMandatory: boolean;
  isUTurn: boolean;
  fromWayIds: number[];
  viaNodeId: number;
  toWayIds: number[];
}

function listMemberIds(relation: OsmRelation, type: string, role: string): number[] {
  return relation.members.filter((member) => member.type === type && member.role === role).map(({ ref }) => ref);
}

/** Returns null unless `relation` is a via-node restriction that applies to cars. */
export function parseTurnRestriction(relation: OsmRelation): TurnRestriction | null {
  const { tags } = relation;
  const value = findCarTag(tags, 'restriction:') ?? tags.restriction ?? '';
  const isUnconditional = /^(no|only)_/.test(value) && !value.endsWith('_on_red');
  const areCarsExempt = tags.except?.split(';').some((mode) => CAR_TRANSPORT_MODES.includes(mode.trim()));
  const [viaNodeId] = listMemberIds(relation, 'node', 'via');
  if (!tags.type?.startsWith('restriction') || !isUnconditional || areCarsExempt || viaNodeId === undefined) {
    return null;
  }

  return {
    isMandatory: value.startsWith('only_'),
    isUTurn: value.endsWith('_u_turn'),
    fromWayIds: listMemberIds(relation, 'way', 'from'),
    viaNodeId,
    toWayIds: listMemberIds(relation, 'way', 'to'),
  };
}
