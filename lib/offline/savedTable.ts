import { serial } from '@/domain/serial';
import type { Entrant } from '@/domain/standings';
import { decodeTeams, encodeTeams, TABLE_FORMAT, tableTag } from '@/domain/tableFormat';
import type { TableStamp } from '@/types/rankings';

import { decodeFormat1Teams } from './format1Table';
import { READ_KEYS, TABLE_KEYS, type DeviceStorage } from './storage';

/** About 250 KB, and under 600 KB with the longest names: well within Android's 2 MB an entry. */
const TEAMS_PER_CHUNK = 5000;
const HEAD_KEY = `${TABLE_KEYS}head`;
const CHUNK_KEYS = `${TABLE_KEYS}chunk:`;

export interface TableCopy {
  stamp: TableStamp;
  /** When the server last said that it was up to date. */
  checkedAt: number;
  teams: readonly Entrant[];
}

interface Head extends Omit<TableCopy, 'teams'> {
  /** Format 1 did not name itself. */
  format?: number;
  chunkKeys: string[];
}

/**
 * The national table on the device. A new copy is written beside the old, and one small write of the
 * head switches to it, so a crash or a full store part of the way leaves the old copy whole.
 */
export class SavedTable {
  private readonly inTurn = serial();

  constructor(private readonly storage: DeviceStorage) {}

  async load(): Promise<TableCopy | undefined> {
    const head = await this.storage.read<Head>(HEAD_KEY);
    if (!head) return undefined;
    const chunks = await Promise.all(head.chunkKeys.map((key) => this.storage.readText(key)));
    if (chunks.every((chunk) => chunk !== undefined)) {
      const { format = 1, stamp, checkedAt } = head;
      if (format === TABLE_FORMAT) return { stamp, checkedAt, teams: chunks.flatMap(decodeTeams) };
      // It lacks divisions, so it passes for older than any version and is shown only until it is replaced.
      if (format === 1)
        return { stamp: { ...stamp, version: 0 }, checkedAt, teams: chunks.flatMap(decodeFormat1Teams) };
    }
    await this.storage.remove([HEAD_KEY]);
    return undefined;
  }

  save({ stamp, checkedAt, teams }: TableCopy): Promise<void> {
    return this.inTurn(async () => {
      const old = await this.storage.read<Head>(HEAD_KEY);
      if (old?.format === TABLE_FORMAT && tableTag(old.stamp) === tableTag(stamp)) {
        await this.storage.write(HEAD_KEY, { ...old, checkedAt });
        return;
      }
      // First the remains of any earlier attempt, which take the room that this one needs.
      await this.keepOnly(old);
      const chunkKeys = await this.writeChunks(teams);
      const head = chunkKeys && { format: TABLE_FORMAT, stamp, checkedAt, chunkKeys };
      const isSwitched = head && (await this.storage.write(HEAD_KEY, head, [READ_KEYS]));
      await this.keepOnly(isSwitched ? head : old);
    });
  }

  private async writeChunks(teams: readonly Entrant[]): Promise<string[] | undefined> {
    const copyId = Math.random().toString(36).slice(2, 8);
    const keys: string[] = [];
    for (let start = 0; start < teams.length; start += TEAMS_PER_CHUNK) {
      const key = `${CHUNK_KEYS}${copyId}:${keys.length}`;
      const chunk = encodeTeams(teams.slice(start, start + TEAMS_PER_CHUNK));
      if (!(await this.storage.writeText(key, chunk, [READ_KEYS]))) return undefined;
      keys.push(key);
    }
    return keys;
  }

  private async keepOnly(head: Head | undefined): Promise<void> {
    await this.storage.remove(
      (await this.storage.keys(CHUNK_KEYS)).filter((key) => !head?.chunkKeys.includes(key)),
    );
  }
}
