import { findBundleProblems } from './bundleRules';

function createBundle({ sizeBytes = 1, sources = ['/index.ts'] }) {
  return { sizeBytes, sources };
}

test('a bundle of exactly 7 MB passes', () => {
  expect(findBundleProblems(createBundle({ sizeBytes: 7_000_000 }))).toEqual([]);
});

test('a bundle over 7 MB is reported with its size', () => {
  const problems = findBundleProblems(createBundle({ sizeBytes: 7_000_001 }));

  expect(problems).toEqual([expect.stringContaining('7000001 bytes')]);
});

test('a module from dev/ is reported by name', () => {
  const problems = findBundleProblems(createBundle({ sources: ['/index.ts', '/dev/index.tsx'] }));

  expect(problems).toEqual([expect.stringContaining('/dev/index.tsx')]);
});

test("a package's own dev directory passes", () => {
  const sources = ['/index.ts', '/node_modules/library/dev/log.js'];

  expect(findBundleProblems(createBundle({ sources }))).toEqual([]);
});

test('a source map with another path format is reported', () => {
  const problems = findBundleProblems(createBundle({ sources: ['index.ts', 'dev/index.tsx'] }));

  expect(problems).toEqual([expect.stringContaining('lacks /index.ts')]);
});
