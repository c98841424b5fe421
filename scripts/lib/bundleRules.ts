const MAX_BUNDLE_BYTES = 7_000_000;

type Bundle = {
  sizeBytes: number;
  /** The source map's paths, which start at the project's root: `/app/App.tsx`. */
  sources: string[];
};

export function findBundleProblems({ sizeBytes, sources }: Bundle): string[] {
  const problems = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.includes('/index.ts')) {
    problems.push('the source map lacks /index.ts, so its paths cannot be checked for /dev/');
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`the bundle has ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}
