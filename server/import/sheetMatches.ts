import type { Day } from '@/domain/koreaTime';
import type { StoredResult } from '@/domain/record';

import type { Moment } from './dates';
import type { Wording } from './faults';
import type { SheetName } from './sheetNames';

export const MAX_MATCH_ROWS = 2_000_000;

/** A row as far as it can be read without the database. */
export interface SheetMatch {
  /** Its place among the file's matches. */
  readonly index: number;
  readonly line: number;
  /** Its day is empty where the date is at fault. */
  readonly moment: Moment;
  readonly host: SheetName;
  readonly guest: SheetName;
  /** As `scoreToText` writes it, or empty where the result is at fault. */
  readonly score: string;
  /** What the report says of it. Null for a match that the record lacks. */
  remark: Wording | null;
}

/** The rows of each day in order of play, the earliest day first. It can be gone through again and again. */
export type MatchesByDay = Iterable<[Day, SheetMatch[]]>;

export const resultOf = ({ host, guest, score }: SheetMatch): StoredResult => ({
  hostTeamId: host.teamId,
  guestTeamId: guest.teamId,
  sets: score,
});

/** Values that many rows share, each under a number. */
class Numbered<Value> {
  private readonly numbers = new Map<Value, number>();
  private readonly values: Value[] = [];

  numberOf(value: Value): number {
    if (!this.numbers.has(value)) this.numbers.set(value, this.values.push(value) - 1);
    return this.numbers.get(value) as number;
  }

  at(number: number): Value {
    return this.values[number] as Value;
  }
}

/** Where each field starts in a row's bytes. Five sets take at most 29 characters. */
const AT = { line: 0, moment: 4, host: 8, guest: 12, remark: 16, score: 20, end: 49 };

/**
 * A file's matches, packed outside the JavaScript heap. As objects, a million take a gigabyte: the collector lets
 * the heap grow to four times what is alive. The bytes take up memory only once they are written.
 */
export class SheetMatches {
  length = 0;
  readonly bytes = Buffer.alloc(MAX_MATCH_ROWS * AT.end);
  readonly moments = new Numbered<Moment>();
  readonly names = new Numbered<SheetName>();
  readonly remarks = new Numbered<Wording | null>();

  add({ line, moment, host, guest, score }: Omit<SheetMatch, 'index' | 'remark'>): void {
    const start = this.length++ * AT.end;
    this.bytes.writeUInt32LE(line, start + AT.line);
    this.bytes.writeUInt32LE(this.moments.numberOf(moment), start + AT.moment);
    this.bytes.writeUInt32LE(this.names.numberOf(host), start + AT.host);
    this.bytes.writeUInt32LE(this.names.numberOf(guest), start + AT.guest);
    this.bytes.writeUInt32LE(this.remarks.numberOf(null), start + AT.remark);
    this.bytes.write(score.padEnd(AT.end - AT.score), start + AT.score, 'latin1');
  }

  at(index: number): SheetMatch {
    return new UnpackedMatch(this, index);
  }

  *[Symbol.iterator](): Generator<SheetMatch> {
    for (let index = 0; index < this.length; index += 1) yield this.at(index);
  }
}

class UnpackedMatch implements SheetMatch {
  readonly line: number;
  readonly moment: Moment;
  readonly host: SheetName;
  readonly guest: SheetName;
  private readonly start: number;

  constructor(
    private readonly all: SheetMatches,
    readonly index: number,
  ) {
    this.start = index * AT.end;
    this.line = this.read(AT.line);
    this.moment = all.moments.at(this.read(AT.moment));
    this.host = all.names.at(this.read(AT.host));
    this.guest = all.names.at(this.read(AT.guest));
  }

  get score(): string {
    return this.all.bytes.toString('latin1', this.start + AT.score, this.start + AT.end).trimEnd();
  }

  get remark(): Wording | null {
    return this.all.remarks.at(this.read(AT.remark));
  }

  set remark(remark: Wording | null) {
    this.all.bytes.writeUInt32LE(this.all.remarks.numberOf(remark), this.start + AT.remark);
  }

  private read(field: number): number {
    return this.all.bytes.readUInt32LE(this.start + field);
  }
}

/** Unpacks one day's rows at a time. */
export function byDay(all: SheetMatches, indexesByDay: ReadonlyMap<Day, number[]>): MatchesByDay {
  const days = [...indexesByDay]
    .map(([day, indexes]) => ({ day, indexes: Uint32Array.from(indexes) }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  return {
    *[Symbol.iterator]() {
      for (const { day, indexes } of days)
        yield [
          day,
          Array.from(indexes, (index) => all.at(index)).sort((a, b) => a.moment.time - b.moment.time),
        ];
    },
  };
}
