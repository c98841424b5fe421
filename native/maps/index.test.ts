jest.mock('./NativeMap', () => 'NativeMap');
jest.mock('./PdfWebView', () => 'PdfWebView');
jest.mock('./bundledFiles', () => ({ getOverviewTilesUri: jest.fn() }));
jest.mock('@/app/maps/svg/SvgMap', () => 'SvgMap');

test.each([
  ['android', false, 'SvgMap'],
  ['android', true, 'NativeMap'],
  ['ios', false, 'NativeMap'],
])('on %s with hasGoogleMapsKey %s the map is %s', (platform, hasGoogleMapsKey, expected) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey } } }));
  jest.requireActual('react-native').Platform.OS = platform;

  expect(jest.requireActual('./index').mapAdapters.MapView).toBe(expected);
});
