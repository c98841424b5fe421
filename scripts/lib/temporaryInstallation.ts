import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase } from './database';
import { findFreePort } from './ports';
import { requireServerPrerequisites } from './prerequisites';
import type { Installation } from './server';

/** Creates an empty database and directory and picks free ports, so that runs can overlap. */
export async function createTemporaryInstallation(
  corsOrigins: string[] = [],
): Promise<Installation> {
  await requireServerPrerequisites();
  const databaseName = `waldtakt_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  return {
    databaseName,
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'waldtakt-')),
    apiPort: await findFreePort(),
    smtpPort: await findFreePort(),
    jwtSecret: randomBytes(32).toString('hex'),
    corsOrigins,
  };
}

export async function removeInstallation(installation: Installation): Promise<void> {
  await dropDatabase(installation.databaseName);
  await rm(installation.dataDirectory, { recursive: true, force: true });
}
