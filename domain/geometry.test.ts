import {
  formatCoordinates,
  formatHemispheres,
  getBoundaryParts,
  getDirection,
  getDistanceM,
  getSiteBounds,
  roundDistance,
  sortByDistance,
} from './geometry';

const ORIGIN = { lat: 51, lng: 9 };

function createSquare(west, south, size) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

test('a hundredth of a degree of latitude is 1,112 m', () => {
  expect(getDistanceM(ORIGIN, { lat: 51.01, lng: 9 })).toBeCloseTo(1112, 0);
});

test.each([
  ['n', 51.01, 9],
  ['n', 51.01, 8.999],
  ['ne', 51.01, 9.016],
  ['e', 51, 9.01],
  ['s', 50.99, 9],
  ['s', 50.99, 8.999],
  ['sw', 50.99, 8.984],
  ['w', 51, 8.99],
  ['nw', 51.01, 8.984],
])('the direction is %s towards %d, %d', (expected, lat, lng) => {
  expect(getDirection(ORIGIN, { lat, lng })).toBe(expected);
});

test.each([
  [343, 340, 'm'],
  [996, 1, 'km'],
  [1249, 1.2, 'km'],
  [23_600, 24, 'km'],
])('%d m rounds to %d %s', (distanceM, value, unit) => {
  expect(roundDistance(distanceM)).toEqual({ value, unit });
});

test('points sort nearest first', () => {
  const far = { lat: 51.02, lng: 9 };
  const near = { lat: 51, lng: 9.02 };

  expect(sortByDistance([far, near], ORIGIN)).toEqual([near, far]);
});

test('coordinates have five decimals', () => {
  expect(formatCoordinates({ lat: 50.841024, lng: 8.7 })).toBe('50.84102, 8.70000');
});

test('a negative longitude is read out as west', () => {
  expect(formatHemispheres({ lat: 48.1, lng: -1.5 })).toEqual(['48.10000° N', '1.50000° W']);
});

test('a MultiPolygon keeps each part with its holes', () => {
  const coordinates = [
    [createSquare(9, 51, 1), createSquare(9.25, 51.25, 0.5)],
    [createSquare(11, 51, 1)],
  ];

  const parts = getBoundaryParts({ type: 'MultiPolygon', coordinates });

  expect(parts.map((part) => part.holes.length)).toEqual([1, 0]);
  expect(parts[0].holes[0][0]).toEqual({ lat: 51.25, lng: 9.25 });
});

test('the site bounds include a meeting point outside the boundary', () => {
  const boundary = { type: 'Polygon', coordinates: [createSquare(9, 51, 1)] };

  const bounds = getSiteBounds({ boundary, meetingPoint: { lat: 50, lng: 9.5 } });

  expect(bounds).toEqual({ west: 9, south: 50, east: 10, north: 52 });
});

test('an order without boundary and meeting point has no bounds', () => {
  expect(getSiteBounds({ boundary: null, meetingPoint: null })).toBeNull();
});
