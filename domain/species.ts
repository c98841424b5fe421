import type { Order } from '@/types/models';

/** A mixed stand lists several species. Text that ends in a separator yields an empty last name. */
function splitSpecies(text: string): string[] {
  return text.split(/[,;/]/).map((name) => name.trim());
}

/** The distinct species of `orders`, most frequent first. */
export function getFrequentSpecies(orders: readonly Pick<Order, 'species'>[]): string[] {
  const counts = new Map<string, number>();
  for (const name of orders.flatMap((order) => splitSpecies(order.species ?? ''))) {
    if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].sort((first, second) => second[1] - first[1]).map(([name]) => name);
}

/**
 * Returns the known species that complete the last name in `input`, or that can follow it once it
 * is complete. `text` is the field's content after the suggestion is selected.
 */
export function suggestSpecies(
  knownSpecies: readonly string[],
  input: string,
): { name: string; text: string }[] {
  const names = splitSpecies(input);
  const lastName = names.at(-1) ?? '';
  const isComplete = knownSpecies.includes(lastName);
  const keptNames = (isComplete ? names : names.slice(0, -1)).filter(Boolean);
  const searchText = isComplete ? '' : lastName.toLowerCase();
  return knownSpecies
    .filter((name) => !keptNames.includes(name) && name.toLowerCase().includes(searchText))
    .map((name) => ({ name, text: [...keptNames, name].join(', ') }));
}
