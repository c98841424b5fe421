/** Returns the fields of `values` that differ from `base`. Both hold JSON values. */
export function getChangedFields<Values extends object>(
  base: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
