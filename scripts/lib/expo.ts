import path from 'node:path';

import { generateIfChanged } from './generatedFiles';
import { devDirectory, getNodeTool } from './paths';
import type { Command, Environment } from './processes';

const BUNDLED_FILE_SOURCES = [
  'scripts/bundled-files',
  'assets/overview-map.json',
  'assets/pdf-viewer',
  'constants/maps.ts',
  'domain/mapProjection.ts',
  'package-lock.json',
];

/** An Expo CLI command that needs no internet and leaves the project's files unchanged. */
export function createExpoCommand(
  directory: string,
  args: string[],
  environment: Environment = {},
): Command {
  return {
    executable: getNodeTool('expo'),
    args,
    directory,
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
  };
}

/** Puts the overview tiles and the PDF viewer, which a phone has in its app, into the preview. */
export async function buildPreviewFiles(): Promise<void> {
  const outputDirectory = path.join(devDirectory, 'public/bundled');
  await generateIfChanged(outputDirectory, BUNDLED_FILE_SOURCES, {
    executable: getNodeTool('tsx'),
    args: ['scripts/bundled-files/build.ts', outputDirectory],
  });
}
