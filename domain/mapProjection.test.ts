import {
  fitCamera,
  getMetersPerPixel,
  getViewportBounds,
  listTiles,
  panCamera,
  projectToViewport,
  selectVisibleTiles,
  unprojectFromViewport,
  zoomCamera,
} from './mapProjection';

const SIZE = { width: 400, height: 600 };
const CAMERA = { center: { lat: 52.48, lng: 13.235 }, zoom: 15 };

function createPointBounds({ lat, lng }) {
  return { west: lng, south: lat, east: lng, north: lat };
}

test('a point lies in the XYZ tile that other map software names', () => {
  const brandenburgGate = createPointBounds({ lat: 52.51628, lng: 13.3777 });

  expect(listTiles(brandenburgGate, 17)).toEqual([{ z: 17, x: 70406, y: 42987 }]);
});

test('the whole world at zoom 1 is four tiles', () => {
  expect(listTiles({ west: -180, south: -89, east: 180, north: 89 }, 1)).toHaveLength(4);
});

test('unprojecting a pixel and projecting it again returns the pixel', () => {
  const coordinates = unprojectFromViewport({ x: 30, y: 500 }, CAMERA, SIZE);

  const { x, y } = projectToViewport(coordinates, CAMERA, SIZE);

  expect([x, y]).toEqual([expect.closeTo(30), expect.closeTo(500)]);
});

test('panning moves the content with the finger', () => {
  const camera = panCamera(CAMERA, { x: 50, y: -20 });

  const { x, y } = projectToViewport(CAMERA.center, camera, SIZE);

  expect([x, y]).toEqual([expect.closeTo(250), expect.closeTo(280)]);
});

test('fitting the viewport bounds returns the same zoom', () => {
  expect(fitCamera(getViewportBounds(CAMERA, SIZE), SIZE).zoom).toBeCloseTo(15);
});

test('a single point is fitted at the detail zoom', () => {
  expect(fitCamera(createPointBounds(CAMERA.center), SIZE).zoom).toBe(17);
});

test('zooming stops at the maximum', () => {
  expect(zoomCamera(CAMERA, 10).zoom).toBe(19);
});

test('a pixel at 60 degrees north covers half the ground that it does at the equator', () => {
  expect(getMetersPerPixel({ center: { lat: 60, lng: 0 }, zoom: 0 })).toBeCloseTo(78_271.5, 0);
});

test('a complete zoom level is drawn without lower ones', () => {
  const tiles = selectVisibleTiles(CAMERA, SIZE, () => true);

  expect(tiles).toEqual(listTiles(getViewportBounds(CAMERA, SIZE), 15));
});

test('a missing tile is covered by its parent, drawn below the others', () => {
  const [missing] = listTiles(createPointBounds(CAMERA.center), 15);
  const [parent] = listTiles(createPointBounds(CAMERA.center), 14);

  const tiles = selectVisibleTiles(CAMERA, SIZE, ({ x, y }) => x !== missing.x || y !== missing.y);

  expect(tiles[0]).toEqual(parent);
});

test('a tile more than four zoom levels below is not enlarged', () => {
  expect(selectVisibleTiles(CAMERA, SIZE, ({ z }) => z <= 10)).toEqual([]);
});
