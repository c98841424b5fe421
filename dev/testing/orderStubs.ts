import type { Schemas } from '@/types/models';

import type { StubServer } from './adapters/stubServer';
import { buildProgressEntry } from './factories/orders';

/** Accepts every photo and progress entry. */
export function stubProgressWrites(server: StubServer): void {
  server.on('POST /media', ({ body }) => ({ url: `/media/${String(body.get('id'))}` }));
  server.on('POST /progress', ({ body }) =>
    buildProgressEntry(body as Partial<Schemas['ProgressEntry']>),
  );
}
