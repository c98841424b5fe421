// Runs every static check, or only those named as arguments, and reports all that fail.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getNodeTool, getPythonTool, rootDirectory, serverDirectory } from './lib/paths';
import { requireServerPackages } from './lib/prerequisites';
import { getCommandOutput, runCommand } from './lib/processes';
import { runScript } from './lib/runScript';
import { createServerCommand, migrateDatabase } from './lib/server';
import { createTemporaryInstallation, removeInstallation } from './lib/temporaryInstallation';

const RUFF_ARGS = ['--config', 'pyproject.toml', '.', '../dev'];

function runNodeTool(name: string, ...args: string[]): Promise<string> {
  return getCommandOutput({ executable: getNodeTool(name), args });
}

function runPythonTool(name: string, ...args: string[]): Promise<string> {
  return getCommandOutput({ executable: getPythonTool(name), args, directory: serverDirectory });
}

async function requireCurrentFile(relativePath: string, expectedContent: string): Promise<void> {
  if ((await readFile(path.join(rootDirectory, relativePath), 'utf8')) !== expectedContent) {
    throw new Error(`${relativePath} is out of date: run \`npm run generate:api\`.`);
  }
}

async function checkOpenApiFile(): Promise<void> {
  await requireCurrentFile(
    'server/openapi.json',
    await runPythonTool('python', '-m', 'waldtakt.openapi'),
  );
}

async function checkApiTypes(): Promise<void> {
  const types = await runNodeTool(
    'openapi-typescript',
    'server/openapi.json',
    '--default-non-nullable=false',
  );
  await requireCurrentFile('types/api.d.ts', types);
}

async function checkUnusedPythonCode(): Promise<void> {
  const command = { executable: getPythonTool('vulture'), args: [], directory: serverDirectory };
  const { stdout, stderr } = await runCommand(command);
  // Pydantic and SQLAlchemy read fields by reflection, and Ruff finds unused local variables.
  const findings = (stdout + stderr)
    .split('\n')
    .filter((line) => line && !/unused (variable|attribute)/.test(line));
  if (findings.length > 0) throw new Error(findings.join('\n'));
}

async function checkMigrations(): Promise<void> {
  const installation = await createTemporaryInstallation();
  try {
    await migrateDatabase(installation);
    const configPath = path.join(serverDirectory, 'alembic.ini');
    await getCommandOutput(
      createServerCommand(installation, 'alembic', ['--config', configPath, 'check']),
    );
  } finally {
    await removeInstallation(installation);
  }
}

const checks: Record<string, () => Promise<unknown>> = {
  prettier: () => runNodeTool('prettier', '--check', '.'),
  eslint: () => runNodeTool('eslint', '--max-warnings', '0', '.'),
  tsc: () => runNodeTool('tsc', '--noEmit'),
  knip: () => runNodeTool('knip'),
  'ruff-format': () => runPythonTool('ruff', 'format', '--check', ...RUFF_ARGS),
  ruff: () => runPythonTool('ruff', 'check', ...RUFF_ARGS),
  mypy: () => runPythonTool('mypy'),
  vulture: checkUnusedPythonCode,
  deptry: () => runPythonTool('deptry', '--no-ansi', 'src'),
  migrations: checkMigrations,
  openapi: checkOpenApiFile,
  'api-types': checkApiTypes,
};

runScript(async () => {
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find((name) => !(name in checks));
  if (unknownName) {
    throw new Error(
      `Unknown check "${unknownName}"; choose from ${Object.keys(checks).join(', ')}.`,
    );
  }
  requireServerPackages();

  const failedNames: string[] = [];
  for (const [name, runCheck] of Object.entries(checks)) {
    if (requestedNames.length > 0 && !requestedNames.includes(name)) continue;
    try {
      await runCheck();
      console.log(`passed  ${name}`);
    } catch (error) {
      console.log(`FAILED  ${name}\n${(error as Error).message}`);
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) throw new Error(`Failed checks: ${failedNames.join(', ')}.`);
});
