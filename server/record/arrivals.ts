import { koreaDay, toIso } from '@/domain/koreaTime';
import { hasPoints, scoreFromText, scoreOfSets, scoreToText, type MatchScore } from '@/domain/matchScore';
import { isSameResult } from '@/domain/record';
import { DEFAULT_SET_RULE, findSetRule, setsToText, type SetRule } from '@/domain/sets';

import type { Addition, Completion, Confirmation } from './changes';
import type { NewMatch, RecordEditor } from './editor';
import { compareWithRecord, loadMatch } from './matches';
import type { MatchRow } from '../db/schema';
import { putBeforeCurators } from '../moderation/curators';

/** A sheet states no rule, so it is the first that the points fit. A tally alone is given the default. */
export const ruleOfScore = (score: MatchScore): SetRule =>
  (hasPoints(score) && findSetRule(score.sets)) || DEFAULT_SET_RULE;

export const timeOfPlay = (time: number): Pick<MatchRow, 'playedAt' | 'playedOn'> => ({
  playedAt: toIso(time),
  playedOn: koreaDay(time),
});

export async function addMatch(editor: RecordEditor, addition: Addition): Promise<void> {
  const { hostTeamId, guestTeamId, score, playedAt, confirmedAt = playedAt } = addition;
  await editor.add({
    offerId: null,
    source: 'sheet',
    hostTeamId,
    guestTeamId,
    sets: scoreToText(score),
    ...ruleOfScore(score),
    ...timeOfPlay(playedAt),
    confirmedAt: toIso(confirmedAt),
    isVoid: 0,
  });
}

export async function addPoints(editor: RecordEditor, { matchId, sets }: Completion): Promise<void> {
  const match = await loadMatch(editor.tx, matchId);
  const completed = { ...match, sets: setsToText(sets), ...ruleOfScore(scoreOfSets(sets)) };
  if (hasPoints(scoreFromText(match.sets)) || !isSameResult(match, completed))
    throw new Error(`These points do not complete the tally of match ${match.id}`);
  await editor.update(match, completed);
}

/** Two bookings are two matches even with the same points, as two rows of one sheet are. */
export const areSeparateBookings = (a: Pick<MatchRow, 'source'>, b: Pick<MatchRow, 'source'>): boolean =>
  a.source === 'booked' && b.source === 'booked';

/**
 * Counts a result from the app once. If a sheet brought the match first, that match keeps its id and its place and
 * takes the offer. If the record has it in any other way, this report is kept as a void duplicate.
 * One that differs from an imported match of that pair and day counts, and curators are shown both.
 */
export async function confirmMatch(editor: RecordEditor, confirmation: Confirmation): Promise<void> {
  const { offerId, source, hostTeamId, guestTeamId, setPoints, decidingSetPoints } = confirmation;
  const { db, now } = editor.tx;
  const match: NewMatch = {
    offerId,
    source,
    hostTeamId,
    guestTeamId,
    sets: setsToText(confirmation.sets),
    setPoints,
    decidingSetPoints,
    ...timeOfPlay(confirmation.playedAt),
    confirmedAt: toIso(now),
    isVoid: 0,
  };
  const comparison = await compareWithRecord(editor.tx, match);
  const same = comparison.same.filter((other) => !areSeparateBookings(match, other));
  const imported = same.find(
    (other) =>
      !other.offerId && !other.isVoid && other.playedOn === match.playedOn && isSameResult(other, match),
  );
  const repeated = imported ? undefined : same[0];

  if (imported) {
    await editor.update(imported, { ...imported, ...match, confirmedAt: imported.confirmedAt });
  } else if (repeated) {
    const duplicate = await editor.add({ ...match, isVoid: 1 });
    await editor.flush();
    await editor.saveRepair(duplicate, { kind: 'duplicate', reason: '', sameMatchId: repeated.id });
  } else {
    await editor.add(match);
    const rival = comparison.different.find((other) => !other.offerId && !other.isVoid);
    if (rival)
      await putBeforeCurators(editor.tx, [
        { kind: 'differs', teamId: hostTeamId, matchId: offerId, otherMatchId: rival.id },
      ]);
  }
  await db
    .updateTable('results')
    .set({ confirmedAt: match.confirmedAt })
    .where('offerId', '=', offerId)
    .execute();
  await db
    .updateTable('offers')
    .set({ status: repeated ? 'void' : 'confirmed' })
    .where('id', '=', offerId)
    .execute();
}
