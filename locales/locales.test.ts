import de from './de';
import en from './en';

/** Maps each key path to the sorted names of the variables in its text. */
function collectVariables(resource) {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, collectVariables(value)]),
  );
}

it('uses the same keys and variables in German and English', () => {
  expect(collectVariables(de)).toEqual(collectVariables(en));
});
