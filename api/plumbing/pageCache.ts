import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { tableTag } from '@/domain/tableFormat';
import type { Core } from '@/server/core';
import type { TableStamp } from '@/types/rankings';

import { takesGzip } from './compression';

const MAX_BYTES = 32 * 1024 * 1024;
/** Counted against the budget for each page, so that tiny pages cannot pile up without end. */
const PAGE_OVERHEAD = 1024;

/** Building a page counts as a request for each so many rows, which bounds the work and memory one account can take. */
export const ROWS_PER_REQUEST = 1000;

const compress = promisify(gzip);

interface Page {
  tag: string;
  headers: string[];
  body: Buffer;
}

interface Slot {
  building: Promise<Page>;
  page?: Page;
}

async function buildPage(stamp: TableStamp, json: Promise<Buffer>, isZipped: boolean): Promise<Page> {
  const body = isZipped ? await compress(await json) : await json;
  const tag = tableTag(stamp);
  const headers = [
    ...['content-type', 'application/json; charset=utf-8', 'content-length', String(body.length)],
    ...['etag', tag, 'cache-control', 'private, no-cache'],
    ...(isZipped ? ['content-encoding', 'gzip', 'vary', 'accept-encoding'] : []),
  ];
  return { tag, headers, body };
}

export function sendPage(
  request: IncomingMessage,
  response: ServerResponse,
  { tag, headers, body }: Page,
): void {
  if (request.headers['if-none-match']?.includes(tag)) response.writeHead(304, ['etag', tag]).end();
  else response.writeHead(200, headers).end(body);
}

/** The finished bytes and headers of each ranking URL, kept until the table's version moves on. */
export class PageCache {
  private plain = new Map<string, Slot>();
  private zipped = new Map<string, Slot>();
  private bytes = 0;
  private stamp: TableStamp | undefined;

  constructor(private readonly core: Core) {}

  ready(request: IncomingMessage): Page | undefined {
    return this.slotsFor(request).get(request.url ?? '')?.page;
  }

  /** `serialise` must take what it needs from the table before it first yields. Requests that get the same page share a `url`. */
  build(
    request: IncomingMessage,
    serialise: (stamp: TableStamp) => Promise<Buffer>,
    url = request.url ?? '',
  ): Promise<Page> {
    const slots = this.slotsFor(request);
    const known = slots.get(url);
    if (known) return known.building;

    const { stamp } = this.core.table;
    const slot: Slot = {
      building: buildPage(stamp, serialise(stamp), takesGzip(request)).then((page) => {
        this.bytes += page.body.length + url.length + PAGE_OVERHEAD;
        return (slot.page = page);
      }),
    };
    slots.set(url, slot);
    return slot.building;
  }

  private slotsFor(request: IncomingMessage): Map<string, Slot> {
    if (this.stamp !== this.core.table.stamp || this.bytes > MAX_BYTES) {
      this.stamp = this.core.table.stamp;
      this.plain = new Map();
      this.zipped = new Map();
      this.bytes = 0;
    }
    return takesGzip(request) ? this.zipped : this.plain;
  }
}
