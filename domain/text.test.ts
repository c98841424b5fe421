import { countCodePoints, getFirstName, getInitials } from './text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a🌲')).toBe(2);
});

it('takes the first word of a name as the first name', () => {
  expect(getFirstName(' Jonas  Becker')).toBe('Jonas');
});

it.each([
  ['Jonas Becker', 'JB'],
  ['Anna von der Heide', 'AH'],
  ['łukasz', 'Ł'],
])('abbreviates %s as %s', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});
