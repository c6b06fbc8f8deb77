import { z } from 'zod';

// Most nodes have no tags, so they share one object.
const NO_TAGS = Object.freeze({});

const tagsSchema = z.record(z.string(), z.string()).default(() => NO_TAGS);
export type OsmTags = z.infer<typeof tagsSchema>;

const osmIdSchema = z.coerce.number().int();

const nodeSchema = z.object({
  type: z.literal('node'),
  id: osmIdSchema,
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  tags: tagsSchema,
});
export type OsmNode = z.infer<typeof nodeSchema>;

const waySchema = z.object({ type: z.literal('way'), id: osmIdSchema, refs: z.array(osmIdSchema), tags: tagsSchema });
export type OsmWay = z.infer<typeof waySchema>;

const relationSchema = z.object({
  type: z.literal('relation'),
  members: z.array(z.object({ type: z.string(), ref: osmIdSchema, role: z.string().default('') })),
  tags: tagsSchema,
});
export type OsmRelation = z.infer<typeof relationSchema>;

const elementSchema = z.discriminatedUnion('type', [nodeSchema, waySchema, relationSchema]);

export interface OsmData {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

export function createOsmData(): OsmData {
  return { nodes: new Map(), ways: new Map(), relations: [] };
}

/** Overpass's `out skel` repeats elements without their tags. Such a copy must not replace the tagged one. */
function storeElement<Element extends OsmNode | OsmWay>(elementById: Map<number, Element>, element: Element): void {
  const isUntaggedCopy = elementById.has(element.id) && Object.keys(element.tags).length === 0;
  if (!isUntaggedCopy) elementById.set(element.id, element);
}

export function addOsmElement(osmData: OsmData, rawElement: unknown): void {
  const { data: element, error } = elementSchema.safeParse(rawElement);
  if (error) {
    const fieldNames = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`invalid ${fieldNames} in element ${JSON.stringify(rawElement)}`);
  }

  if (element.type === 'node') storeElement(osmData.nodes, element);
  else if (element.type === 'way') storeElement(osmData.ways, element);
  else osmData.relations.push(element);
}

/** An export is clipped, so a way can reference nodes that it lacks. Returns the unbroken parts of the way. */
export function listNodeSequences(osmData: OsmData, way: OsmWay): OsmNode[][] {
  let sequence: OsmNode[] = [];
  const sequences = [sequence];
  for (const nodeId of way.refs) {
    const node = osmData.nodes.get(nodeId);
    if (!node) {
      sequence = [];
      sequences.push(sequence);
    } else if (node !== sequence.at(-1)) {
      sequence.push(node);
    }
  }
  return sequences.filter((nodes) => nodes.length >= 2);
}
