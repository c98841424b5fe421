import { cp } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

const SOURCE_DIRECTORY = 'assets/pdf-viewer';
const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
const PDFJS_RESOURCES = ['cmaps', 'iccs', 'standard_fonts', 'wasm', 'LICENSE'];

const BUILD_OPTIONS = {
  minify: true,
  target: ['safari16.4', 'chrome110'],
  logLevel: 'error',
} satisfies BuildOptions;

/** Writes the self-contained PDF page that the WebView loads by file://. */
export async function buildPdfViewer(outputDirectory: string): Promise<void> {
  await build({
    ...BUILD_OPTIONS,
    entryPoints: [path.join(SOURCE_DIRECTORY, 'viewer.ts')],
    outdir: outputDirectory,
    bundle: true,
    // The style sheet's images belong to pdf.js's editor, which the page does not enable.
    loader: { '.svg': 'empty', '.gif': 'empty' },
  });
  // Android derives an asset's MIME type from its extension, and older versions do not know .mjs.
  await build({
    ...BUILD_OPTIONS,
    entryPoints: [path.join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs')],
    outfile: path.join(outputDirectory, 'pdf.worker.js'),
  });
  await cp(path.join(SOURCE_DIRECTORY, 'index.html'), path.join(outputDirectory, 'index.html'));
  for (const name of PDFJS_RESOURCES) {
    await cp(path.join(PDFJS_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
      // QuickJS is the engine for scripts in documents.
      filter: (source) => !/quickjs/i.test(path.basename(source)),
    });
  }
}
