// Exports the iOS and Android release bundles, and checks their size and their sources.
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleProblems } from './lib/bundleRules';
import { createExpoCommand } from './lib/expo';
import { rootDirectory } from './lib/paths';
import { getCommandOutput } from './lib/processes';
import { runScript } from './lib/runScript';

const PLATFORMS = ['ios', 'android'];

// React Native's Hermes compiler has no Linux binary for Arm; there the JavaScript is measured.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

async function readJson(filePath: string) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function exportBundles(outputDirectory: string): Promise<void> {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  await getCommandOutput(
    createExpoCommand(rootDirectory, args, {
      APP_VARIANT: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
    }),
  );
}

async function checkBundle(outputDirectory: string, platform: string): Promise<string[]> {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { size } = await stat(bundlePath);
  const { sources } = await readJson(`${bundlePath}.map`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB (${path.extname(bundlePath)}), ${sources.length} modules`,
  );
  return findBundleProblems({ sizeBytes: size, sources }).map(
    (problem) => `${platform}: ${problem}`,
  );
}

runScript(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'waldtakt-bundles-'));
  try {
    await exportBundles(outputDirectory);
    const problems = await Promise.all(
      PLATFORMS.map((platform) => checkBundle(outputDirectory, platform)),
    );
    if (problems.flat().length > 0) throw new Error(problems.flat().join('\n'));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
});
