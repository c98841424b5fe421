import { buildDocument } from '@/dev/testing/factories/maps';

import { getDocumentKind, getExtension, scaleFileSize, toFileName } from './documents';

test.each([
  ['application/pdf', 'pdf'],
  ['image/jpeg', 'image'],
  ['image/tiff', 'other'],
  ['image/svg+xml', 'other'],
  ['text/html', 'other'],
])('%s is of the kind %s', (mimeType, expected) => {
  expect(getDocumentKind(buildDocument({ mimeType }))).toBe(expected);
});

test.each([
  ['Hiebsplan Abt. 12.PDF', 'pdf'],
  ['Hiebsplan Abt. 12', ''],
  ['plan./../x', ''],
])('the extension of "%s" is "%s"', (name, expected) => {
  expect(getExtension(name)).toBe(expected);
});

test('a file name cannot leave its directory', () => {
  expect(toFileName('../Rückegasse 3/4 #2.pdf')).toBe('__Rückegasse 3_4 _2.pdf');
});

test.each([
  [300, 1, 'KB'],
  [1_024_000, 1, 'MB'],
  [1_793_479, 1.7, 'MB'],
])('%d bytes are %d %s', (sizeBytes, value, unit) => {
  expect(scaleFileSize(sizeBytes)).toEqual({ value, unit });
});
