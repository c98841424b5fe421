import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
