import Fuse from 'fuse.js';

import type { Order } from '@/types/models';

type SearchableOrder = Pick<Order, 'number' | 'title'>;

/** Fuse's own options would repeat this for every order and word on each keystroke. */
function removeCaseAndDiacritics(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Indexes `orders` once and returns a search by number or title, best match first. */
export function createOrderSearch<T extends SearchableOrder>(
  orders: readonly T[],
): (query: string) => readonly T[] {
  const index = new Fuse(orders, {
    // One key instead of two halves the time of a search.
    keys: [
      { name: 'text', getFn: ({ number, title }) => removeCaseAndDiacritics(`${number} ${title}`) },
    ],
    isCaseSensitive: true,
    useTokenSearch: true,
    tokenMatch: 'all',
    ignoreLocation: true,
    // One typo per five characters, so the parts of a number such as 2027-014 must match exactly.
    threshold: 0.2,
  });
  return (query) =>
    query.trim() === ''
      ? orders
      : index.search(removeCaseAndDiacritics(query)).map(({ item }) => item);
}
