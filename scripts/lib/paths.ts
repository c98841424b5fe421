import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(rootDirectory, 'server');
export const devDirectory = path.join(rootDirectory, 'dev');
/** Ignored by git: the development server's files and the generated demo files. */
export const devDataDirectory = path.join(devDirectory, '.data');

export function getPythonTool(name: string): string {
  return path.join(serverDirectory, '.venv/bin', name);
}

export function getNodeTool(name: string): string {
  return path.join(rootDirectory, 'node_modules/.bin', name);
}
