export const MARKER_Z_INDEXES = { stopLabel: 1, pulse: 2, user: 3, waypoint: 4, car: 5, callout: 6 } as const;
