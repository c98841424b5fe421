import { createHash } from 'node:crypto';
import path from 'node:path';

import { devDataDirectory, rootDirectory } from '@/scripts/lib/paths';
import type { Installation } from '@/scripts/lib/server';

/** Each key is the environment variable that overrides the port. */
export const DEV_PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
  MAIL_SINK_PORT: Number(process.env.MAIL_SINK_PORT ?? 8025),
};

/** The server settings of `npm run dev`. */
export function createDevInstallation(): Installation {
  // The database refers to files in this checkout, so each checkout has its own.
  const checkoutId = createHash('sha256').update(rootDirectory).digest('hex').slice(0, 8);
  return {
    databaseName: `waldtakt_dev_${checkoutId}`,
    dataDirectory: path.join(devDataDirectory, 'server'),
    apiPort: DEV_PORTS.API_PORT,
    smtpPort: DEV_PORTS.MAIL_SINK_PORT,
    jwtSecret: 'development-only-secret-of-at-least-32-bytes',
    corsOrigins: ['localhost', '127.0.0.1'].map(
      (host) => `http://${host}:${DEV_PORTS.PREVIEW_PORT}`,
    ),
  };
}
