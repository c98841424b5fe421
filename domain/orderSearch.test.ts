import { createOrderSearch } from './orderSearch';

const orders = [
  { number: '2027-011', title: 'Eichenpflanzung' },
  { number: '2027-014', title: 'Fichte Durchforstung' },
  { number: '2026-218', title: 'Rückegassen markieren' },
  { number: '', title: 'Buche Durchforstung' },
];

function searchTitles(query) {
  return createOrderSearch(orders)(query).map((order) => order.title);
}

test('a blank query returns every order', () => {
  expect(searchTitles('  ')).toHaveLength(4);
});

test('a full number does not match a number that differs by one digit', () => {
  expect(searchTitles('2027-014')).toEqual(['Fichte Durchforstung']);
});

test('a part of a number matches', () => {
  expect(searchTitles('218')).toEqual(['Rückegassen markieren']);
});

test('a part of a compound word matches', () => {
  expect(searchTitles('pflanz')).toEqual(['Eichenpflanzung']);
});

test('a title matches despite a typo and a missing umlaut', () => {
  expect(searchTitles('ruckegasen')).toEqual(['Rückegassen markieren']);
});

test('every word of the query must match, in any order', () => {
  expect(searchTitles('durchforstung buche')).toEqual(['Buche Durchforstung']);
});

test('an unrelated query matches nothing', () => {
  expect(searchTitles('Windwurf')).toEqual([]);
});

test('"ss" matches "ß" in any case', () => {
  const order = { number: '1', title: 'Fuß des Hangs' };

  expect(createOrderSearch([order])('FUSS')).toEqual([order]);
});
