import { getCallUrl, getNavigationUrl } from './externalUrls';

test.each([
  ['ios', 'maps://?daddr=50.841020,8.683110'],
  ['android', 'geo:50.841020,8.683110?q=50.841020,8.683110'],
])('on %s the navigation URL is %s', (platform, expected) => {
  expect(getNavigationUrl({ lat: 50.84102, lng: 8.68311 }, platform)).toBe(expected);
});

test.each([
  ['112', 'tel:112'],
  ['(0171) 123-456', 'tel:0171123456'],
  ['+49 (0)171 / 123 456', 'tel:+49171123456'],
])('%s is dialled as %s', (phone, expected) => {
  expect(getCallUrl(phone)).toBe(expected);
});
