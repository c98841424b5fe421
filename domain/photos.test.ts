import { getCompressedSize } from './photos';

test('a portrait photo is limited to a height of 1,600 px', () => {
  expect(getCompressedSize({ width: 3000, height: 4000 })).toEqual({ width: 1200, height: 1600 });
});

test('a landscape photo is limited to a width of 1,600 px', () => {
  expect(getCompressedSize({ width: 1800, height: 1200 })).toEqual({ width: 1600, height: 1067 });
});

test('a small photo is not enlarged', () => {
  expect(getCompressedSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
});
