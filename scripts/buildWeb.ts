import { hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { expoExport } from './expoExport';
import { buildWebFonts } from './webFonts';

const FOLDER = 'dist/web';
const WORKER = '/service-worker.js';
const PAGE = '/index.html';

const read = (url: string): Buffer => readFileSync(join(FOLDER, url));
const write = (url: string, content: string | Buffer): void => writeFileSync(join(FOLDER, url), content);

async function build(): Promise<void> {
  expoExport('web', FOLDER);
  const fonts = await buildWebFonts(FOLDER);
  write(PAGE, read(PAGE).toString().replace('</style>', `${fonts.css}</style>`));

  const texts = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(FOLDER, file)).isFile())
    .map((file) => `/${file.replaceAll(sep, '/')}`)
    .filter((url) => url !== WORKER && /\.(html|js|css|ico)$/.test(url))
    .sort();
  // The page names every font by its hash.
  const id = hash('sha256', Buffer.concat(texts.map(read))).slice(0, 16);
  const release = { id, files: [...texts, ...fonts.core], syllables: fonts.syllables, extras: fonts.extras };
  write(WORKER, `const RELEASE = ${JSON.stringify(release)};\n${read(WORKER).toString()}`);

  for (const url of texts) {
    write(`${url}.gz`, gzipSync(read(url), { level: 9 }));
    write(`${url}.br`, brotliCompressSync(read(url)));
  }
}

void build();
