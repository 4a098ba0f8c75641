import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { openLeague, report, timed } from './support/product';
import { bearer, FILE_END, FILE_START, MULTIPART, openRequest } from '../resilience/support/rawHttp';

const MB = 1024 * 1024;
const HEAP_CAP_MB = 128;
const RESIDENT_CAP_MB = 512;
const MEGABYTE = Buffer.alloc(MB, ' ');

const times = (count, work) => Promise.all(Array.from({ length: count }, work));
const peakMegabytes = (pid) =>
  Math.round(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024);

/** Streams 100 MB between two texts with no stated length, until the server answers or hangs up. */
async function pour(server, line, headers, [start, end] = ['', '']) {
  const { socket, status } = await openRequest(server.url, line, {
    ...headers,
    'transfer-encoding': 'chunked',
  });
  const size = (start.length + 100 * MB + end.length).toString(16);
  Readable.from([`${size}\r\n${start}`, ...Array(100).fill(MEGABYTE), `${end}\r\n0\r\n\r\n`]).pipe(socket, {
    end: false,
  });
  return status.finally(() => socket.destroy());
}

const blankPng = (side, options?) =>
  sharp({ create: { width: side, height: side, channels: 4, background: 'red' }, limitInputPixels: false })
    .png(options)
    .toBuffer();

async function upload(server, { id, manager }, image) {
  const form = new FormData();
  form.set('logo', new Blob([image]), 'logo.png');
  return (await server.as(manager).call('POST', `/teams/${id}/logo`, form)).status;
}

/** Each prepares a flood, which gives the outcome of every request or socket in it. */
const FLOODS = [
  {
    name: '50 JSON bodies of 100 MB',
    outcomes: [413, null],
    prepare: (server) => () =>
      times(50, () => pour(server, 'POST /api/auth/code', { 'content-type': 'application/json' })),
  },
  {
    name: '200 JSON bodies that are costly to check',
    outcomes: [400],
    prepare(server, { manager }) {
      const bodies = [
        { divisions: Array(80_000).fill('') },
        { name: `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}` },
      ];
      return () =>
        times(
          200,
          async (_, index) =>
            (await server.as(manager).call('POST', '/tournaments', bodies[index % 2])).status,
        );
    },
  },
  {
    name: '50 logos of 100 MB',
    outcomes: [413, 429],
    prepare:
      (server, { id, manager }) =>
      () =>
        times(50, () =>
          pour(server, `POST /api/teams/${id}/logo`, { ...bearer(manager), ...MULTIPART }, [
            FILE_START,
            FILE_END,
          ]),
        ),
  },
  {
    name: '4 small files of 256 megapixels',
    outcomes: [400],
    async prepare(server, team) {
      const image = await blankPng(16_000);
      return () => times(4, () => upload(server, team, image));
    },
  },
  {
    name: '4 interlaced logos just under the pixel limit',
    outcomes: [200],
    async prepare(server, team) {
      const image = await blankPng(5470, { progressive: true });
      return () => times(4, () => upload(server, team, image));
    },
  },
  {
    name: '200 sockets of one account, each sending 1 MB',
    outcomes: [1006, 1009, 4429],
    prepare:
      (server, { manager }) =>
      () =>
        times(200, async () => {
          const { ws, closed } = await server.as(manager).socket();
          ws.on('error', () => undefined).send(MEGABYTE, () => undefined);
          return closed;
        }),
  },
  {
    name: '20 sockets, each sending 2,000 messages',
    outcomes: [1006],
    prepare:
      (server, { manager }) =>
      () =>
        times(20, async () => {
          const { ws, closed } = await server.as(manager).socket();
          for (let count = 0; count < 2000; count += 1) ws.send('ping');
          return closed;
        }),
  },
];

it.each(FLOODS)('stays under the memory cap through $name', async ({ prepare, outcomes }) => {
  const league = await openLeague('SQLite');
  const server = await league.serve([`--max-old-space-size=${HEAP_CAP_MB}`]).ready;
  const flood = await prepare(server, league.teams[0]);
  const atRest = peakMegabytes(server.pid);

  const { result, ms } = await timed(flood);

  expect(outcomes).toEqual(expect.arrayContaining([...new Set(result)]));
  expect(await server.as().get('/health')).toEqual({ status: 'ok' });
  expect(server.output).not.toMatch(/Error/);
  const peak = peakMegabytes(server.pid);
  report(`all answered in ${ms} ms, peak ${peak} MB resident from ${atRest} MB`);
  expect(peak).toBeLessThan(RESIDENT_CAP_MB);
});
