import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

// One unit is about 1.1 m. Ghana is so near the equator that longitude needs no correction.
const UNITS_PER_DEGREE = 100_000;

export interface Point {
  x: number;
  y: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return { x: Math.round(lng * UNITS_PER_DEGREE), y: Math.round(-lat * UNITS_PER_DEGREE) };
}

/** SVG path data. Relative integer offsets keep it small. */
export function formatPathData(path: readonly Coordinates[]): string {
  const points = path.map(projectCoordinates);
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    return previous ? `l${x - previous.x} ${y - previous.y}` : `M${x} ${y}`;
  });
  return commands.join('');
}
