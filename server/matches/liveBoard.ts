import { serial } from '@/domain/serial';
import { Offer } from '@/types/matches';

import { loadClashes } from './clashes';
import { completeOffers } from './offerRecords';
import { OpenOffers, type Listed } from './openOffers';
import { changesAfter, lastChange, type LoggedChange } from '../db/changes';
import type { Reader } from '../db/database';
import { chunksOf, yieldToRequests } from '../util/chunks';

const OFFERS_PER_STEP = 250;
/** After more changes than this, loading the board afresh is the quicker way. */
const MAX_CHANGES_BEHIND = 2000;

/** Those of these offers that are open to any team. */
async function loadListed(reader: Reader, ids: string[]): Promise<Listed[]> {
  const stored = await reader.db.selectFrom('offers').selectAll().where('id', 'in', ids).execute();
  const rows = stored.filter((row) => row.status === 'open' && row.invitedTeamId === null);
  if (rows.length === 0) return [];
  const isBusy = await loadClashes(
    reader,
    rows.map((row) => row.hostTeamId),
    rows.map((row) => row.startAt),
  );
  return (await completeOffers(reader, rows)).map((offer) => ({
    offer: Offer.parse(offer),
    isBlocked: isBusy(offer.hostTeamId, offer.startAt),
  }));
}

async function allOpenIds({ db }: Reader): Promise<string[]> {
  const rows = await db
    .selectFrom('offers')
    .select('id')
    .where('status', '=', 'open')
    .orderBy('startAt')
    .execute();
  return rows.map(({ id }) => id);
}

/** The offers that came, went or were blocked, and those whose host changed. */
function touchedIds(changes: readonly LoggedChange[], offers: OpenOffers): string[] {
  const ids = changes.flatMap((change) => {
    if (change.kind === 'board') return [change.offer.id];
    return change.kind === 'teams' ? change.teamIds.flatMap((teamId) => [...offers.idsOf(teamId)]) : [];
  });
  return [...new Set(ids)];
}

/**
 * The open offers in one process's memory, since every phone on Home or the Board asks for them.
 * A read first takes in what the change log has gained since the last one, from any process.
 */
export class LiveBoard {
  private offers = new OpenOffers();
  /** The last change that `offers` reflects. */
  private seq = -Infinity;
  private readonly inTurn = serial();

  async current(reader: Reader): Promise<OpenOffers> {
    const { seq } = await lastChange(reader.db);
    if (seq > this.seq) await this.inTurn(() => this.catchUp(reader, seq));
    return this.offers;
  }

  private async catchUp(reader: Reader, seq: number): Promise<void> {
    const behind = seq - this.seq;
    if (behind <= 0) return;
    const changes = behind <= MAX_CHANGES_BEHIND ? await changesAfter(reader.db, this.seq, behind) : [];
    // Pruning leaves gaps among old changes.
    const hasAll = changes.length === behind && changes.at(-1)?.seq === seq;
    const ids = hasAll ? touchedIds(changes, this.offers) : await allOpenIds(reader);

    const loaded: Listed[] = [];
    for (const step of chunksOf(ids, OFFERS_PER_STEP)) {
      if (loaded.length > 0) await yieldToRequests();
      loaded.push(...(await loadListed(reader, step)));
    }
    if (!hasAll) this.offers = new OpenOffers();
    for (const id of ids) this.offers.remove(id);
    for (const listed of loaded) this.offers.add(listed);
    this.seq = seq;
  }
}
