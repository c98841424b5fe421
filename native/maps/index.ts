import Constants from 'expo-constants';
import { Platform } from 'react-native';

import SvgMap from '@/app/maps/svg/SvgMap';
import type { MapAdapters } from '@/types/adapters/maps';

import { getOverviewTilesUri } from './bundledFiles';
import { location } from './location';
import NativeMap from './NativeMap';
import PdfWebView from './PdfWebView';
import { sharing } from './sharing';

// Google's map view crashes without a key, even if it shows only our own tiles.
const canMountNativeMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;

export const mapAdapters: MapAdapters = {
  location,
  MapView: canMountNativeMap ? NativeMap : SvgMap,
  overviewTilesUri: getOverviewTilesUri(),
  PdfView: PdfWebView,
  sharing,
};
