import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// plugins/withBundledFiles.ts puts these into the iOS bundle and into Android's assets.
export const OVERVIEW_TILES_PATH = 'bundled/tiles';
const PDF_VIEWER_PATH = 'bundled/pdf-viewer';

export function getDirectoryUri(root: Directory, path: string): string {
  return new Directory(root, path).uri.replace(/\/$/, '');
}

export function getOverviewTilesUri(): string {
  if (Platform.OS === 'android') return `asset:///${OVERVIEW_TILES_PATH}`;
  return getDirectoryUri(Paths.bundle, OVERVIEW_TILES_PATH);
}

/** Returns the URI of the PDF page, from which the WebView can also read saved documents. */
export async function installPdfViewer(): Promise<string> {
  if (Platform.OS === 'android') return `file:///android_asset/${PDF_VIEWER_PATH}/index.html`;

  // WKWebView reads from one directory tree only, so the page has to be beside the documents.
  const source = new Directory(Paths.bundle, PDF_VIEWER_PATH);
  const destination = new Directory(Paths.document, source.name);
  if (destination.exists) destination.delete();
  await source.copy(Paths.document);
  return new File(destination, 'index.html').uri;
}
