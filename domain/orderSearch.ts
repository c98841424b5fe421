import Fuse from 'fuse.js';

import type { Order } from '@/types/models';

type SearchableOrder = Pick<Order, 'number' | 'title'>;

/** Indexes `orders` once and returns a search by number or title, best match first. */
export function createOrderSearch<T extends SearchableOrder>(
  orders: readonly T[],
): (query: string) => readonly T[] {
  const index = new Fuse(orders, {
    keys: ['number', 'title'],
    useTokenSearch: true,
    tokenMatch: 'all',
    ignoreDiacritics: true,
    ignoreLocation: true,
    // One typo per five characters, so the parts of a number such as 2027-014 must match exactly.
    threshold: 0.2,
  });
  return (query) => (query.trim() === '' ? orders : index.search(query).map(({ item }) => item));
}
