import { serial } from '@/domain/serial';
import { Offer } from '@/types/matches';

import type { Core } from '../core';
import type { Reader } from '../db/database';
import type { News } from '../live/news';
import { chunksOf, yieldToRequests } from '../util/chunks';
import { loadClashes } from './clashes';
import { completeOffers } from './offerRecords';
import { OpenOffers, type Listed } from './openOffers';

const OFFERS_PER_STEP = 250;
const TEAM_TOPIC = 'team:';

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
function touchedIds(news: readonly News[], offers: OpenOffers): string[] {
  const ids = news.flatMap(({ offer, topics }) =>
    offer
      ? [offer.id]
      : [...topics].flatMap((topic) =>
          topic.startsWith(TEAM_TOPIC) ? [...offers.idsOf(topic.slice(TEAM_TOPIC.length))] : [],
        ),
  );
  return [...new Set(ids)];
}

/**
 * The open offers in one process's memory, since every phone on Home or the Board asks for them.
 * A read first takes in whatever the process has heard from the change log since the last one.
 */
export class LiveBoard {
  private offers = new OpenOffers();
  private position: number | undefined;
  private readonly inTurn = serial();

  constructor(private readonly core: Core) {}

  async current(): Promise<OpenOffers> {
    if (this.position !== this.core.recent.end) await this.inTurn(() => this.catchUp());
    return this.offers;
  }

  private async catchUp(): Promise<void> {
    const { recent, database } = this.core;
    const { end } = recent;
    const news = this.position === undefined ? undefined : recent.after(this.position);
    const reader = database.reader();
    const ids = news ? touchedIds(news, this.offers) : await allOpenIds(reader);

    const loaded: Listed[] = [];
    for (const step of chunksOf(ids, OFFERS_PER_STEP)) {
      if (loaded.length > 0) await yieldToRequests();
      loaded.push(...(await loadListed(reader, step)));
    }
    if (!news) this.offers = new OpenOffers();
    for (const id of ids) this.offers.remove(id);
    for (const listed of loaded) this.offers.add(listed);
    this.position = end;
  }
}
