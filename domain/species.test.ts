import { getFrequentSpecies, suggestSpecies } from './species';

test('species are listed once, most frequent first', () => {
  const orders = ['Buche, Fichte', null, 'Fichte'].map((species) => ({ species }));

  expect(getFrequentSpecies(orders)).toEqual(['Fichte', 'Buche']);
});

test.each([
  ['', ['Fichte', 'Buche']],
  ['bu', ['Buche']],
  ['Fichte', ['Fichte, Buche']],
  ['Ulme, fi', ['Ulme, Fichte']],
  ['Buche/', ['Buche, Fichte']],
  ['Ulme', []],
])('the suggestions for %p lead to %j', (input, expected) => {
  const texts = suggestSpecies(['Fichte', 'Buche'], input).map(({ text }) => text);

  expect(texts).toEqual(expected);
});
