import type { Reach } from '@/domain/boardReach';
import type { Offer } from '@/types/matches';

export interface Listed {
  /** Exactly as it goes out: it is shared between replies and never changed. */
  offer: Offer;
  /** The host has a match within two hours of it, so nobody can book it. */
  isBlocked: boolean;
}

const byStart = ({ offer: a }: Listed, { offer: b }: Listed): number =>
  (a.startAt === b.startAt ? a.id < b.id : a.startAt < b.startAt) ? -1 : 1;

export const scoresAround = (score: number, gap: number): Reach =>
  gap === Infinity ? {} : { minScore: score - gap, maxScore: score + gap };

/** The first `count` that pass a test, looking no further than it must. */
export function take<Item>(items: Iterable<Item>, count: number, isWanted: (item: Item) => boolean): Item[] {
  const taken: Item[] = [];
  if (count <= 0) return taken;
  for (const item of items) if (isWanted(item) && taken.push(item) === count) break;
  return taken;
}

/** The offers that are open to any team, in the two orders that lists need. */
export class OpenOffers {
  private readonly byId = new Map<string, Listed>();
  private readonly idsByHost = new Map<string, Set<string>>();
  /** Each score's offers, soonest first. */
  private readonly byScore = new Map<number, Listed[]>();
  private inOrderOfStart: Listed[] | undefined;

  idsOf(hostTeamId: string): Iterable<string> {
    return this.idsByHost.get(hostTeamId) ?? [];
  }

  add(listed: Listed): void {
    const { id, host } = listed.offer;
    this.byId.set(id, listed);
    this.idsByHost.set(host.id, (this.idsByHost.get(host.id) ?? new Set<string>()).add(id));
    const peers = this.byScore.get(host.score) ?? [];
    peers.splice(peers.findLastIndex((peer) => byStart(peer, listed) < 0) + 1, 0, listed);
    this.byScore.set(host.score, peers);
    this.inOrderOfStart = undefined;
  }

  remove(id: string): void {
    const listed = this.byId.get(id);
    if (!listed) return;
    const { host } = listed.offer;
    const peers = this.byScore.get(host.score) ?? [];
    peers.splice(peers.indexOf(listed), 1);
    if (peers.length === 0) this.byScore.delete(host.score);
    this.idsByHost.get(host.id)?.delete(id);
    this.byId.delete(id);
    this.inOrderOfStart = undefined;
  }

  soonest(): readonly Listed[] {
    return (this.inOrderOfStart ??= [...this.byId.values()].sort(byStart));
  }

  /** Closest score first, then soonest. It walks outwards from `score`, so the first few cost little. */
  *closestTo(score: number, gap: number): Generator<Listed> {
    let scoresLeft = this.byScore.size;
    for (let distance = 0; distance <= gap && scoresLeft > 0; distance += 1) {
      const above = this.byScore.get(score + distance);
      const below = distance > 0 ? this.byScore.get(score - distance) : undefined;
      scoresLeft -= Number(above !== undefined) + Number(below !== undefined);
      yield* above && below ? [...above, ...below].sort(byStart) : (above ?? below ?? []);
    }
  }
}
