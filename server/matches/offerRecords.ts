import type { AlertKind } from '@/domain/alerts';
import type { BoardOffer } from '@/domain/boardReach';
import { koreaDay } from '@/domain/koreaTime';
import { sidesOf } from '@/domain/offer';
import { OFFER_PROBLEMS } from '@/domain/offerProblems';
import type { Problem } from '@/domain/problem';
import { setsFromText } from '@/domain/sets';
import { logoPath } from '@/domain/team';
import type { MatchResult, Offer } from '@/types/matches';

import { inboxOf } from '../alerts/inbox';
import type { Reader, Tx } from '../db/database';
import type { OfferRow, ResultRow } from '../db/schema';
import { MATCH } from '../record/matches';
import { found, refuseIf } from '../refusal';
import { activeMembers } from '../teams/roster';

const NOT_YOURS: readonly Problem[] = [
  OFFER_PROBLEMS.ownOffer,
  OFFER_PROBLEMS.notInvited,
  OFFER_PROBLEMS.otherDivision,
  OFFER_PROBLEMS.notPlaying,
  OFFER_PROBLEMS.ownResult,
];

/** A step is forbidden when it is not this person's to take, and a conflict when it is not the time for it. */
export const refuseStep = (problem: Problem | null): void =>
  refuseIf(problem && NOT_YOURS.includes(problem) ? 403 : 409, problem);

export const toResult = (row: ResultRow): MatchResult => ({ ...row, sets: setsFromText(row.sets) });

/** Adds the teams and the result to each stored offer. A dispute's reason is included: `viewOffer` says who may see it. */
export async function completeOffers<Row extends OfferRow>(
  { db }: Reader,
  rows: readonly Row[],
): Promise<(Omit<Row, 'lateCancel' | 'arrangedElsewhere'> & Offer)[]> {
  if (rows.length === 0) return [];
  const playedIds = rows.filter((row) => row.guestTeamId !== null).map((row) => row.id);
  const [teams, results] = await Promise.all([
    db
      .selectFrom('teams')
      .select(['id', 'name', 'logoId', 'score', 'division'])
      .where('id', 'in', [...new Set(rows.flatMap(sidesOf))])
      .execute(),
    playedIds.length > 0
      ? db.selectFrom('results').selectAll().where('offerId', 'in', playedIds).execute()
      : [],
  ]);
  const teamsById = new Map(
    teams.map((team) => [team.id, { ...team, logoUrl: logoPath(team.id, team.logoId) }]),
  );
  const resultsByOffer = new Map(results.map((result) => [result.offerId, toResult(result)]));

  return rows.map((row) => {
    const [host, opponent = null] = sidesOf(row).map((id) => teamsById.get(id));
    return {
      ...row,
      host: found(host, MATCH),
      opponent,
      lateCancel: row.lateCancel === 1,
      arrangedElsewhere: row.arrangedElsewhere === 1,
      result: resultsByOffer.get(row.id) ?? null,
    };
  });
}

export async function loadOffer(reader: Reader, id: string): Promise<Offer> {
  const rows = await reader.db.selectFrom('offers').selectAll().where('id', '=', id).execute();
  return found((await completeOffers(reader, rows))[0], MATCH);
}

export const toBoardOffer = ({ id, host, districtCode, startAt }: Omit<Offer, 'result'>): BoardOffer => ({
  id,
  hostScore: host.score,
  division: host.division,
  districtCode,
  startAt,
});

/** Refreshes the offer's page wherever it is open, and the board if the offer is on it or `hasLeft` it. */
export function announceToReaders(tx: Tx, offer: Omit<Offer, 'result'>, hasLeft = false): void {
  tx.announce({ kind: 'stale', topics: [`match:${offer.id}`] });
  if (offer.status === 'open' && offer.invitedTeamId === null)
    tx.announce({ kind: 'board', offer: toBoardOffer(offer), hasLeft });
}

/** The same, and the lists of both teams' members. */
export async function announceOffer(tx: Tx, offer: Omit<Offer, 'result'>, hasLeft = false): Promise<void> {
  const members = await activeMembers(tx, sidesOf(offer));
  tx.announce({ kind: 'stale', topics: ['offers'], userIds: members.map(({ userId }) => userId) });
  announceToReaders(tx, offer, hasLeft);
}

export async function moveOffer(
  tx: Tx,
  offer: Offer,
  columns: Pick<OfferRow, 'status'> & Partial<OfferRow>,
): Promise<void> {
  await tx.db.updateTable('offers').set(columns).where('id', '=', offer.id).execute();
  await announceOffer(
    tx,
    { ...offer, guestTeamId: columns.guestTeamId ?? offer.guestTeamId },
    columns.status !== 'open',
  );
}

interface Audience {
  /** These sides' managers; when left out, the members of both sides. */
  managersOf?: readonly (string | undefined)[];
  /** Whoever acted, who needs no telling. */
  except?: string;
}

/** Alerts people of a match, each once, with its day and the name of their opponent. */
export async function alertSides(
  tx: Tx,
  { id, host, opponent, startAt }: Offer,
  kind: AlertKind,
  { managersOf, except }: Audience = {},
): Promise<void> {
  if (!opponent) return;
  const day = koreaDay(Date.parse(startAt));
  const told = new Set([except]);
  const members = await activeMembers(tx, [host.id, opponent.id]);
  for (const [side, other] of [
    [host, opponent],
    [opponent, host],
  ] as const) {
    if (managersOf && !managersOf.includes(side.id)) continue;
    const userIds = members
      .filter(({ teamId, role }) => teamId === side.id && (!managersOf || role === 'manager'))
      .map(({ userId }) => userId)
      .filter((userId) => !told.has(userId));
    await inboxOf(tx, userIds).notify({ kind, subject: other.name, targetId: id, day });
    for (const userId of userIds) told.add(userId);
  }
}

/** For a host whose division has changed: its offers leave some teams' boards and come onto others'. */
export async function announceOpenOffers(tx: Tx, teamId: string): Promise<void> {
  const rows = await tx.db
    .selectFrom('offers')
    .selectAll()
    .where('hostTeamId', '=', teamId)
    .where('status', '=', 'open')
    .execute();
  for (const offer of await completeOffers(tx, rows)) announceToReaders(tx, offer);
}
