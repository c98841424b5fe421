import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { buildPreviewFiles, createExpoCommand } from '@/scripts/lib/expo';
import { devDirectory } from '@/scripts/lib/paths';
import { getCommandOutput } from '@/scripts/lib/processes';

/** No server listens here: `servePreview` answers. Browsers treat .localhost as a secure origin. */
export const PREVIEW_ORIGIN = 'http://preview.localhost';

// Metro caches a module with its inlined variables, so every export inlines the same value.
const API_URL_PLACEHOLDER = 'http://api-url.invalid';

/** Exports the browser preview as static files that use the server at `apiUrl`. */
export async function exportPreview(outputDirectory: string, apiUrl: string): Promise<void> {
  await buildPreviewFiles();
  await getCommandOutput(
    createExpoCommand(
      devDirectory,
      ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
      { EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER },
    ),
  );
  await replaceInBundles(outputDirectory, API_URL_PLACEHOLDER, apiUrl);
  // React Native Web reports a constant font scale; see fontScale.ts.
  await replaceInBundles(
    outputDirectory,
    'fontScale: 1,',
    'fontScale: globalThis.emulatedFontScale ?? 1,',
  );
}

async function replaceInBundles(previewDirectory: string, searchText: string, replacement: string) {
  const bundleDirectory = path.join(previewDirectory, '_expo/static/js/web');
  for (const fileName of await readdir(bundleDirectory)) {
    const bundlePath = path.join(bundleDirectory, fileName);
    const bundle = await readFile(bundlePath, 'utf8');
    await writeFile(bundlePath, bundle.replaceAll(searchText, replacement));
  }
}

/** Serves the export without the network, as a phone loads its installed app while offline. */
export async function servePreview(
  context: BrowserContext,
  previewDirectory: string,
): Promise<void> {
  // Chromium asks before a page that did not come from this computer's server calls the API on it.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(
      previewDirectory,
      pathname === '/' ? 'index.html' : decodeURIComponent(pathname),
    );
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
}
