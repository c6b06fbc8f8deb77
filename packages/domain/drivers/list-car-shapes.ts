const BODY_PATH = 'M0-22c6.5 0 10 2.5 10 9v27c0 5.5-3 7.5-10 7.5s-10-2-10-7.5v-27c0-6.5 3.5-9 10-9z';
const MIRRORS_PATH = 'M9.5-8l3.2 1v1.8l-3.2-.4zM-9.5-8l-3.2 1v1.8l3.2-.4z';
const ROOF_PATH = 'M-6.2-2.5q6.2-2 12.4 0v13q-6.2 1.5-12.4 0z';
const WINDOWS_PATH =
  'M-8-9q8-4.5 16 0l-1.6 6.5q-6.4-2-12.8 0zM-6.4 11q6.4 1.5 12.8 0l1 4.5q-7.4 2.6-14.8 0zM-8.8-5l1.5 4v10l-1.5 3zM8.8-5l-1.5 4v10l1.5 3z';
const HEADLIGHTS_PATH = 'M-8.8-16.5q.6-3.4 4.3-4.3l-.6 2zM8.8-16.5q-.6-3.4-4.3-4.3l.6 2z';
const TAIL_LIGHTS_PATH = 'M-9 17q.8 3 4.5 3.6l-.4-1.7zM9 17q-.8 3-4.5 3.6l.4-1.7z';

/** The attributes of an SVG path. */
export interface CarShape {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** A car from above, heading north and centred in 30 by 50 units. The apps and the tracking page both draw it. */
export function listCarShapes(paintColor: string): CarShape[] {
  // The light and dark outlines keep a car of any colour visible on the map in both colour schemes.
  return [
    { d: BODY_PATH + MIRRORS_PATH, fill: paintColor, stroke: '#FFFFFFD9', strokeWidth: 3 },
    { d: BODY_PATH + MIRRORS_PATH, fill: paintColor, stroke: '#111814D9', strokeWidth: 1.2 },
    { d: ROOF_PATH, fill: '#FFFFFF26', stroke: 'none', strokeWidth: 0 },
    { d: WINDOWS_PATH, fill: '#1F2A25', stroke: '#FFFFFF66', strokeWidth: 0.4 },
    { d: HEADLIGHTS_PATH, fill: '#FFF8E6', stroke: '#1118144D', strokeWidth: 0.3 },
    { d: TAIL_LIGHTS_PATH, fill: '#C3261C', stroke: 'none', strokeWidth: 0 },
  ];
}
