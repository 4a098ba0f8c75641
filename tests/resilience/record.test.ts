import { expect, it } from 'vitest';

import { analyse } from '@/domain/insights';
import { DAY, HOUR, koreaDay, startOfDay } from '@/domain/koreaTime';
import { scoreFromText } from '@/domain/matchScore';
import { setsFromText } from '@/domain/sets';
import { OPERATOR } from '@/server/audit';
import { changeRecord } from '@/server/record/changeRecord';
import { mergeTeams } from '@/server/record/merge';
import { verifyLedger } from '@/server/record/verify';

import { seededDice } from './support/dice';
import { pairsOf, plainInsights, PlainRecord } from './support/plainRecord';
import { openWorld } from '../support/openWorld';
import { GANGNAM, MAPO } from '../support/world';

const SEEDS = Array.from({ length: Number(process.env.MODEL_SEEDS ?? 2) }, (_, index) => index + 1);
const STEPS = 100;
const TEAMS = 6;
const BOOKED_RESULTS = ['25-20 25-23', '18-25 25-27', '25-20 20-25 15-10', '25-9 23-25 14-16'];
const SHEET_RESULTS = [
  ...BOOKED_RESULTS,
  '2-0',
  '1-2',
  '3-1',
  '21-19 15-21 21-17',
  '25-20 20-25 25-20 20-25 13-15',
];
const WEIGHTS = {
  confirm: 6,
  lateSheet: 5,
  correct: 4,
  correctRow: 2,
  void: 3,
  merge: 1,
  remove: 1,
  pass: 2,
};
const MOVES = Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move));
const reason = '기록 오류';

/** Moves that are played on the server and on the plain record alike. Each gives true if it found something to do. */
function movesOf(world, curator, record, { pick, oneIn, below }) {
  const other = (team) => pick(record.living.filter((one) => one !== team));
  const anyPair = (host = pick(record.living)) => [host, other(host)];
  const today = () => startOfDay(koreaDay(world.now()));
  const pastTime = () => today() - pick([0, 1, 6, 7, 8, 30, 400]) * DAY - pick([0, 0, 5]) * HOUR;
  const scores = () => new Map([...record.replay()].map(([team, { score }]) => [team, score]));
  const addRows = async (rows) => {
    const additions = rows.map(({ host, guest, text, playedAt }) => ({
      ...{ kind: 'add', hostTeamId: host.id, guestTeamId: guest.id },
      ...{ score: scoreFromText(text), playedAt },
    }));
    await world.write((tx) => changeRecord(tx, additions));
    for (const row of rows) record.add({ ...row, pairs: pairsOf(row.text), confirmedAt: row.playedAt });
  };

  /** The preview must tell what then happens, and each team that it moves must find a line in its history. */
  async function repair(match, text, changes) {
    const query = text ? `?sets=${encodeURIComponent(text)}` : '';
    const preview = await curator.get(`/matches/${match.id}/preview${query}`);
    await curator.post(`/matches/${match.id}/${text ? 'correct' : 'void'}`, {
      reason,
      sets: text && setsFromText(text),
    });
    const before = scores();
    record.change(match, changes);
    const after = scores();

    const moved = record.teams.filter((team) => before.get(team) !== after.get(team));
    expect(preview).toMatchObject({
      teamsMoved: moved.length,
      host: { before: { score: before.get(match.host) }, after: { score: after.get(match.host) } },
      guest: { before: { score: before.get(match.guest) }, after: { score: after.get(match.guest) } },
    });
    for (const team of moved.filter(({ isGone }) => !isGone)) {
      const { adjustments } = await curator.get(`/teams/${team.id}/history?limit=1`);
      expect(adjustments[0]).toMatchObject({
        reason,
        match: { id: match.id },
        change: after.get(team) - before.get(team),
      });
    }
    return true;
  }

  return {
    async confirm() {
      const [host, guest] = anyPair();
      const text = pick(BOOKED_RESULTS);
      const result = await world.entered(host, guest, text);
      const playedAt = world.now();
      // Now and then a sheet gets there first, and may even be repaired before the two teams confirm.
      if (oneIn(3)) {
        await addRows([
          {
            host: guest,
            guest: host,
            text: pick(['23-25 25-9 16-14', '0-2', '1-2', '25-18 27-25']),
            playedAt: today(),
          },
        ]);
        if (oneIn(4)) await repair(record.matches.at(-1), undefined, { isVoid: true });
      }
      await guest.manager.post(`/results/${result.id}/confirm`, {});
      record.confirm({
        id: result.offerId,
        host,
        guest,
        pairs: pairsOf(text),
        playedAt,
        confirmedAt: world.now(),
      });
      return true;
    },
    async lateSheet() {
      const rows = Array.from({ length: 1 + below(5) }, () => {
        const [host, guest] = anyPair();
        return { host, guest, text: pick(SHEET_RESULTS), playedAt: pastTime() };
      });
      await addRows(rows);
      return true;
    },
    correct() {
      const match = pick(record.matches.filter(({ host, guest }) => host !== guest));
      const text = pick(match?.isFromApp ? BOOKED_RESULTS : SHEET_RESULTS);
      if (!match || (!match.isVoid && `${pairsOf(text)}` === `${match.pairs}`)) return false;
      return repair(match, text, { pairs: pairsOf(text), isVoid: false });
    },
    /** What a corrected sheet can change besides the sets: one team, or the date. */
    async correctRow() {
      const match = pick(record.counted);
      if (!match) return false;
      const guest = pick(record.living.filter((team) => team !== match.host && team !== match.guest));
      const playedAt = match.playedAt - (1 + below(7)) * DAY;
      const [change, plainChange] = oneIn(2)
        ? [{ guestTeamId: guest.id }, { guest }]
        : [{ playedAt }, { playedAt, confirmedAt: match.isFromApp ? match.confirmedAt : playedAt }];
      await world.write((tx) =>
        changeRecord(tx, [{ kind: 'correct', matchId: match.id, reason, ...change }]),
      );
      record.change(match, plainChange);
      return true;
    },
    void() {
      const match = pick(record.counted);
      return match && repair(match, undefined, { isVoid: true });
    },
    async merge() {
      const [from, into] = anyPair();
      // One of its matches may also be in the record under its other name.
      const twice = record.counted.find(({ host, guest }) => host === from && guest !== into);
      const text = twice?.pairs.map((set) => set.join('-')).join(' ');
      if (twice) await addRows([{ host: into, guest: twice.guest, text, playedAt: twice.playedAt }]);
      await world.write((tx) => mergeTeams(tx, OPERATOR, from.id, into.id));
      record.merge(from, into);
      return true;
    },
    async remove() {
      const [team, voidMatches] = [pick(record.living), !oneIn(3)];
      await curator.post(`/teams/${team.id}/remove`, { reason, voidMatches });
      team.isGone = true;
      for (const match of voidMatches ? record.counted : [])
        if (match.host === team || match.guest === team) record.change(match, { isVoid: true });
      return true;
    },
    async pass() {
      await world.pass(pick([1, 2, 7]) * DAY);
      return true;
    },
  };
}

async function expectAgreement(world, curator, record, where) {
  for (const [query, teams] of [
    ['', record.living],
    [`?scope=district&code=${MAPO}`, record.living.filter((team) => team.districtCode === MAPO)],
  ])
    expect((await curator.get(`/rankings${query}`)).rows, where).toMatchObject(
      record.list(teams, world.now()),
    );

  const states = record.replay();
  for (const team of record.living) {
    const { history } = states.get(team);
    const [{ items }, insights] = await Promise.all([
      curator.get(`/teams/${team.id}/history`),
      team.manager.get(`/teams/${team.id}/insights?period=all`),
    ]);
    expect(items.reverse(), where).toMatchObject(history);
    expect(insights, where).toMatchObject(plainInsights(history));
    expect(insights.cues, where).toEqual(
      analyse(history.map((line) => ({ ...line, decidingSetPoints: 15 })))?.cues,
    );
  }
  expect((await verifyLedger(world.db())).differences, where).toEqual([]);
}

it.each(SEEDS)(
  'equals a calculation from scratch after every change (seed %i)',
  { timeout: 120_000 },
  async (seed) => {
    const world = await openWorld();
    const curator = await world.curator();
    const dice = seededDice(seed);
    const record = new PlainRecord();
    const moves = movesOf(world, curator, record, dice);
    const played = new Set();
    const pack = [];

    for (let step = 1; step <= STEPS; step += 1) {
      while (record.living.length < TEAMS) {
        const districtCode = dice.pick([GANGNAM, MAPO]);
        record.teams.push({ ...(await world.team(`팀 ${record.teams.length}`, districtCode)), districtCode });
      }
      // Dealt from a pack, so that no seed can go without the rarer moves.
      if (pack.length === 0) pack.push(...MOVES);
      const [move] = pack.splice(dice.below(pack.length), 1);
      if (await moves[move]()) played.add(move);
      await expectAgreement(world, curator, record, `step ${step}, ${move}`);
    }
    // A run in which nothing was repaired would agree too.
    expect([...played].sort()).toEqual(Object.keys(WEIGHTS).sort());
  },
);
