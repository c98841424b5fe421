export const TILE_SIZE = 256;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
/** Zoom level for a single point, and the upper limit when a small boundary is fitted. */
export const DETAIL_ZOOM = 17;

/** Raster tiles are light in both themes, so whatever is drawn on them does not follow the theme. */
export const MAP_COLORS = {
  land: '#e6eddb',
  water: '#b5d3ea',
  countryBorder: '#8c8496',
  boundaryStroke: '#1b5280',
  boundaryFill: 'rgba(46, 120, 183, 0.2)',
  position: '#2e78b7',
  accuracyFill: 'rgba(46, 120, 183, 0.25)',
  meetingPoint: '#b45309',
  rescuePoint: '#047857',
  onMarker: '#ffffff',
} as const;

export const BOUNDARY_STROKE_WIDTH = 3;

export const MAX_FIX_AGE_MS = 120_000;
/** A less accurate fix, such as the first one from a cell tower, is no use as a meeting point. */
export const MAX_MEETING_POINT_ACCURACY_M = 50;
export const EMERGENCY_NUMBER = '112';
