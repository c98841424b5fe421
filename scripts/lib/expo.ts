import { getNodeTool } from './paths';
import { type Command, type Environment, getCommandOutput } from './processes';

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
  await getCommandOutput({
    executable: getNodeTool('tsx'),
    args: ['scripts/bundled-files/build.ts', 'dev/public/bundled'],
  });
}
