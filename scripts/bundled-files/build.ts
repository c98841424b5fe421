/** Builds the files that ship inside the app: tsx scripts/bundled-files/build.ts OUTPUT_DIRECTORY */
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildOverviewTiles } from './overviewTiles';
import { buildPdfViewer } from './pdfViewer';

const BUILDERS = { tiles: buildOverviewTiles, 'pdf-viewer': buildPdfViewer };

async function buildBundledFiles(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory) throw new Error('The argument OUTPUT_DIRECTORY is required.');
  for (const [name, build] of Object.entries(BUILDERS)) {
    const directory = path.join(outputDirectory, name);
    await rm(directory, { recursive: true, force: true });
    await build(directory);
  }
}

void buildBundledFiles(process.argv[2]);
