import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import { getPythonTool } from '@/scripts/lib/paths';
import type { TileIndex } from '@/types/geometry';

/** Returns a PDF with one A4 page per text. With `linkUrl`, each page is one large link. */
export function createPdf(pageTexts: string[], linkUrl?: string): Buffer {
  const link = `<< /Subtype /Link /Rect [0 0 595 842] /A << /S /URI /URI (${linkUrl}) >> >>`;
  const pageReferences = pageTexts.map((_, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageTexts.length} /Kids [${pageReferences}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageTexts.flatMap((text, index) => {
      const content = `BT /F1 32 Tf 60 760 Td (${text}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${5 + 2 * index} 0 R
          /Resources << /Font << /F1 3 0 R >> >> /Annots [${linkUrl ? link : ''}] >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}

export function createPng(): Promise<Buffer> {
  const create = { width: 256, height: 256, channels: 3, background: 'darkseagreen' } as const;
  return sharp({ create }).png().toBuffer();
}

// Node 20 has no SQLite module. MBTiles counts rows from the south.
const WRITE_MBTILES = `
import json, sqlite3, sys
with sqlite3.connect(sys.argv[1]) as database:
    database.execute("CREATE TABLE metadata (name, value)")
    database.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
    database.execute("INSERT INTO metadata VALUES ('format', 'png'), ('attribution', ?)", [sys.argv[2]])
    image = sys.stdin.buffer.read()
    rows = [(t["z"], t["x"], 2 ** t["z"] - 1 - t["y"], image) for t in json.loads(sys.argv[3])]
    database.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)
`;

export async function writeMbtiles(path: string, attribution: string, tiles: TileIndex[]) {
  const args = ['-c', WRITE_MBTILES, path, attribution, JSON.stringify(tiles)];
  execFileSync(getPythonTool('python'), args, { input: await createPng() });
}
