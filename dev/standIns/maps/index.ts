import SvgMap from '@/app/maps/svg/SvgMap';
import type { MapAdapters } from '@/types/adapters/maps';

import { location } from './location';
import PdfFrame from './PdfFrame';

export const mapStandIns: MapAdapters = {
  location,
  MapView: SvgMap,
  overviewTilesUri: '/bundled/tiles',
  PdfView: PdfFrame,
  sharing: {
    async shareFile(uri, { name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  },
};
