import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset ends each native animation with a timer, after which the tab view sets state at an
// arbitrary point of the test, outside `act`.
NativeModules.NativeAnimatedModule.startAnimatingNode = jest.fn();

// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The backdrop sets state from an animation frame, outside `act`, and holds nothing to query.
jest.mock('@gorhom/bottom-sheet/src/components/bottomSheetBackdrop', () => ({
  BottomSheetBackdrop: () => null,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList's own jestSetup imports a component that the package no longer exports.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});
