import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import '@/locales';

import NativeMap from './NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createView = (testID) =>
    function MockView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return createElement('View', { testID, ...props });
    };
  const names = ['Circle', 'LocalTile', 'Marker', 'Polygon', 'UrlTile'];
  return {
    __esModule: true,
    default: createView('MapView'),
    ...Object.fromEntries(names.map((name) => [name, createView(name)])),
  };
});
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-file-system', () => ({
  Paths: { bundle: 'file:///bundle', document: 'file:///documents' },
  Directory: jest.fn((root, path) => ({ uri: `${root}/${path}/` })),
}));

const CAMERA = { center: { lat: 51, lng: 9 }, zoom: 15 };
const FIX = { lat: 51, lng: 9, accuracyM: 8, timestamp: 0 };
const SIZE = { width: 400, height: 600 };

function createMap(props = {}) {
  return (
    <NativeMap
      camera={CAMERA}
      size={SIZE}
      savedTiles={null}
      onCameraChange={jest.fn()}
      onPress={jest.fn()}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

afterEach(() => {
  jest.restoreAllMocks();
  mockAnimateToRegion.mockClear();
});

test('on iOS the bundled tiles replace the base map', () => {
  render(createMap());

  expect(screen.getByTestId('UrlTile').props).toMatchObject({
    shouldReplaceMapContent: true,
    urlTemplate: 'file:///bundle/bundled/tiles/{z}/{x}/{y}.png',
  });
});

test('on Android the bundled tiles come from the assets, over no base map', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(createMap());

  expect(screen.getByTestId('MapView').props.mapType).toBe('none');
  expect(screen.getByTestId('LocalTile').props).toMatchObject({
    useAssets: true,
    pathTemplate: 'bundled/tiles/{z}/{x}/{y}.png',
  });
});

test('saved tiles are read in offline mode', () => {
  render(createMap({ savedTiles: { directory: 'tiles/1', paths: new Set(), revision: 0 } }));

  expect(screen.getAllByTestId('UrlTile')[1].props).toMatchObject({
    offlineMode: true,
    tileCachePath: 'file:///documents/tiles/1',
  });
});

test('each boundary part is a polygon with its holes', () => {
  const ring = [CAMERA.center];
  const boundaryParts = [
    { outline: ring, holes: [ring] },
    { outline: ring, holes: [] },
  ];

  render(createMap({ boundaryParts }));

  const holes = screen.getAllByTestId('Polygon').map((polygon) => polygon.props.holes);
  expect(holes.slice(0, 2)).toEqual([[[{ latitude: 51, longitude: 9 }]], []]);
});

test('a hole is also drawn as an outline of its own', () => {
  const boundaryParts = [{ outline: [CAMERA.center], holes: [[{ lat: 52, lng: 10 }]] }];

  render(createMap({ boundaryParts }));

  expect(screen.getAllByTestId('Polygon')[1].props).toMatchObject({
    coordinates: [{ latitude: 52, longitude: 10 }],
    fillColor: 'transparent',
  });
});

test('on iOS the bundled tiles lie below the saved tiles', () => {
  render(createMap({ savedTiles: { directory: 'tiles/1', paths: new Set(), revision: 0 } }));

  const [overviewLayer, savedLayer] = screen.getAllByTestId('UrlTile');
  expect(overviewLayer.props.zIndex).toBeLessThan(savedLayer.props.zIndex);
});

test('a first fix remounts the markers instead of inserting its circle before them', () => {
  render(createMap({ meetingPoint: CAMERA.center }));
  const meetingPointMarker = screen.getByTestId('Marker');

  screen.rerender(createMap({ meetingPoint: CAMERA.center, fix: FIX }));

  expect(meetingPointMarker).not.toBeOnTheScreen();
});

test('a moved fix keeps the markers mounted', () => {
  render(createMap({ fix: FIX }));
  const positionMarker = screen.getByTestId('Marker');

  screen.rerender(createMap({ fix: { ...FIX, lat: 52 } }));

  expect(positionMarker).toBeOnTheScreen();
});

test('in the background the map has no children', () => {
  render(createMap({ fix: FIX }));
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppState('background'));

  expect(screen.getByTestId('MapView')).toBeEmptyElement();
});

test('the region that the map reports converts back to the camera', () => {
  const onCameraChange = jest.fn();
  render(createMap({ onCameraChange }));
  const map = screen.getByTestId('MapView');

  fireEvent(map, 'regionChangeComplete', map.props.initialRegion);

  expect(onCameraChange).toHaveBeenCalledWith({
    center: { lat: expect.closeTo(51, 6), lng: expect.closeTo(9, 6) },
    zoom: expect.closeTo(15),
  });
});

test('a new camera moves the map', () => {
  render(createMap());

  screen.rerender(createMap({ camera: { ...CAMERA, center: { lat: 52, lng: 9 } } }));

  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({ latitude: 52, longitude: 9 });
});

test('a camera that the map reported itself does not move it again', () => {
  const onCameraChange = jest.fn();
  render(createMap({ onCameraChange }));
  const map = screen.getByTestId('MapView');
  fireEvent(map, 'regionChangeComplete', { ...map.props.initialRegion, latitude: 52 });

  screen.rerender(createMap({ camera: onCameraChange.mock.calls[0][0] }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
