import { hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { expoExport } from './expoExport';

const FOLDER = 'dist/web';
const WORKER = 'service-worker.js';

expoExport('web', FOLDER);

const read = (file: string): Buffer => readFileSync(join(FOLDER, file));
const files = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((file) => statSync(join(FOLDER, file)).isFile())
  .sort();

const kept = files.filter((file) => file !== WORKER && /\.(html|js|css|woff2|ttf|ico)$/.test(file));
const release = {
  id: hash('sha256', Buffer.concat(kept.map(read))).slice(0, 16),
  files: kept.map((file) => `/${file.replaceAll(sep, '/')}`),
};
writeFileSync(
  join(FOLDER, WORKER),
  `const RELEASE = ${JSON.stringify(release)};\n${read(WORKER).toString()}`,
);

for (const file of kept.filter((name) => /\.(js|css|ttf)$/.test(name))) {
  writeFileSync(join(FOLDER, `${file}.gz`), gzipSync(read(file), { level: 9 }));
  writeFileSync(
    join(FOLDER, `${file}.br`),
    brotliCompressSync(read(file), { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
