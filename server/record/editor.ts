import { toIso } from '@/domain/koreaTime';
import { importedMatchId, teamIdsOfMatch, type RepairKind } from '@/domain/record';

import type { Edit } from './ripple';
import type { Tx } from '../db/database';
import type { MatchRow } from '../db/schema';
import { STATEMENT_ROWS } from '../util/chunks';

/** With more edits than this, replaying the ledger is quicker than following each one, so they are not kept. */
const MAX_KEPT_EDITS = 5000;

export type NewMatch = Omit<MatchRow, 'number' | 'id'>;

export interface Repair {
  kind: RepairKind;
  reason: string;
  sameMatchId?: string;
}

/** Writes to the record, and remembers what the ledger and the teams must then catch up with. */
export class RecordEditor {
  /** By match number. Null once there are too many. */
  edits: Map<number, Edit> | null = new Map();
  /** The earliest time of confirmation that was touched. */
  earliest: string | null = null;
  /** The teams of added matches, each with its latest time of play among them. */
  readonly playedAt = new Map<string, string>();
  /** Every team that a changed match has, or had. */
  readonly repairedTeamIds = new Set<string>();
  private readonly unwritten: MatchRow[] = [];
  private lastNumber: number | undefined;

  constructor(readonly tx: Tx) {}

  /** Matches are written in batches: call `flush` before reading the record. */
  async add(match: NewMatch): Promise<MatchRow> {
    const number = (this.lastNumber ?? (await this.loadLastNumber())) + 1;
    this.lastNumber = number;
    const row = { number, id: match.offerId ?? importedMatchId(number), ...match };
    this.note(null, row);
    if (!row.isVoid) {
      for (const teamId of teamIdsOfMatch(row))
        if (row.playedAt > (this.playedAt.get(teamId) ?? '')) this.playedAt.set(teamId, row.playedAt);
    }
    if (this.unwritten.push(row) === STATEMENT_ROWS) await this.flush();
    return row;
  }

  async flush(): Promise<void> {
    if (this.unwritten.length > 0)
      await this.tx.db.insertInto('matches').values(this.unwritten.splice(0)).execute();
  }

  /** A `repair` keeps the match's earlier figures, for its page and so that an old sheet is still recognised. */
  async update(before: MatchRow, after: MatchRow, repair?: Repair): Promise<void> {
    const { number, id: _id, ...columns } = after;
    await this.tx.db.updateTable('matches').set(columns).where('number', '=', number).execute();
    if (repair) await this.saveRepair(before, repair);
    this.note(before, after);
    this.tx.announce({
      kind: 'stale',
      topics: [...new Set([after.id, after.offerId ?? after.id])].map((id) => `match:${id}` as const),
    });
    for (const teamId of [before, after].flatMap(teamIdsOfMatch)) this.repairedTeamIds.add(teamId);
  }

  async saveRepair(before: MatchRow, { kind, reason, sameMatchId }: Repair): Promise<void> {
    const { id: matchId, hostTeamId, guestTeamId, sets, playedAt, playedOn, isVoid } = before;
    const { db, now } = this.tx;
    const last = await db
      .selectFrom('repairs')
      .select((eb) => eb.fn.max<number | null>('revision').as('revision'))
      .where('matchId', '=', matchId)
      .executeTakeFirst();
    const figures = { hostTeamId, guestTeamId, sets, playedAt, playedOn, isVoid };
    const revision = (last?.revision ?? 0) + 1;
    await db
      .insertInto('repairs')
      .values({ matchId, revision, kind, reason, sameMatchId, repairedAt: toIso(now), ...figures })
      .execute();
  }

  private note(before: MatchRow | null, after: MatchRow): void {
    for (const { confirmedAt } of [before ?? after, after])
      if (this.earliest === null || confirmedAt < this.earliest) this.earliest = confirmedAt;
    if (!this.edits) return;
    const earlier = this.edits.get(after.number);
    this.edits.set(after.number, { before: earlier ? earlier.before : before, after });
    if (this.edits.size > MAX_KEPT_EDITS) this.edits = null;
  }

  private async loadLastNumber(): Promise<number> {
    const last = await this.tx.db
      .selectFrom('matches')
      .select((eb) => eb.fn.max<number | null>('number').as('number'))
      .executeTakeFirst();
    return last?.number ?? 0;
  }
}
