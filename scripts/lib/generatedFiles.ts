import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { rootDirectory } from './paths';
import { type Command, getCommandOutput } from './processes';

async function listFiles(sourcePath: string): Promise<string[]> {
  if ((await stat(sourcePath)).isFile()) return [sourcePath];
  const entries = await readdir(sourcePath, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => path.join(sourcePath, name));
}

/** Each of `sourcePaths` is a file or a flat directory, relative to the project's root. */
async function hashSources(sourcePaths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths) {
    for (const filePath of await listFiles(path.join(rootDirectory, sourcePath))) {
      hash.update(await readFile(filePath));
    }
  }
  return hash.digest('hex');
}

/** Runs `command` to refill `outputDirectory`, unless its sources are unchanged since the last run. */
export async function generateIfChanged(
  outputDirectory: string,
  sourcePaths: string[],
  command: Command,
): Promise<void> {
  const hashPath = path.join(outputDirectory, `.source-${await hashSources(sourcePaths)}`);
  if (existsSync(hashPath)) return;
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await getCommandOutput(command);
  await writeFile(hashPath, '');
}
