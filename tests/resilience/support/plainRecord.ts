/*
 * The record once more, as plainly as it can be put, with no code or constant from the product. It keeps
 * a list of matches, and works everything else out from nothing each time that it is asked.
 */
import { scoreChange } from './reference';

const DAY = 86_400_000;
const dayOf = (time) => Math.floor((time + 9 * 3_600_000) / DAY);
const iso = (time) => new Date(time).toISOString();
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const pairsOf = (text) => text.split(' ').map((set) => set.split('-').map(Number));
const flipped = (pairs) => pairs.map(([own, other]) => [other, own]);
const isTally = (pairs) => pairs.length === 1;
const tallyOf = (pairs) =>
  isTally(pairs) ? pairs[0] : [sum(pairs, ([a, b]) => Number(a > b)), sum(pairs, ([a, b]) => Number(b > a))];
const seenBy = (team, match) => (match.host === team ? match.pairs : flipped(match.pairs));

function isSame(a, b) {
  if (
    dayOf(a.playedAt) !== dayOf(b.playedAt) ||
    ![a.host, a.guest].every((team) => [b.host, b.guest].includes(team))
  )
    return false;
  const [one, other] = [a.pairs, seenBy(a.host, b)];
  return isTally(one) || isTally(other) ? `${tallyOf(one)}` === `${tallyOf(other)}` : `${one}` === `${other}`;
}

const compare = (a, b) =>
  b.score - a.score || b.setDifference - a.setDifference || a.matchesPlayed - b.matchesPlayed;

export class PlainRecord {
  teams = [];
  /** In order of arrival. Each has the versions that it `was`. */
  matches = [];

  get living() {
    return this.teams.filter((team) => !team.isGone);
  }

  get counted() {
    return this.matches.filter((match) => !match.isVoid).sort((a, b) => a.confirmedAt - b.confirmedAt);
  }

  add(match) {
    this.matches.push({ id: `m${this.matches.length + 1}`, was: [], ...match });
  }

  change(match, changes) {
    match.was.push({ ...match });
    Object.assign(match, changes);
  }

  /** A booked match's result. Another booking is never the same match; one from a sheet may be. */
  confirm(result) {
    const imported = this.matches
      .filter((match) => !match.isFromApp)
      .sort((a, b) => a.confirmedAt - b.confirmedAt);
    const twin = imported.find((match) => !match.isVoid && isSame(match, result));
    if (twin)
      return Object.assign(twin, { ...result, id: twin.id, confirmedAt: twin.confirmedAt, isFromApp: true });
    const isVoid = imported.some((match) => [match, ...match.was].some((version) => isSame(version, result)));
    this.add({ ...result, isFromApp: true, isVoid });
  }

  merge(from, into) {
    const own = this.counted.filter((match) => match.host === into || match.guest === into);
    const inOrder = [...this.matches].sort((a, b) => a.confirmedAt - b.confirmedAt);
    for (const match of inOrder) {
      const isMoved = match.host === from || match.guest === from;
      for (const version of [match, ...match.was])
        for (const side of ['host', 'guest']) if (version[side] === from) version[side] = into;
      if (match.host === match.guest) match.isVoid = true;
      if (!isMoved || match.isVoid) continue;

      const twin = own.find((other) => isSame(match, other) && !(other.isFromApp && match.isFromApp));
      if (!twin) continue;
      own.splice(own.indexOf(twin), 1);
      const detail = ({ isFromApp, pairs }) => (isFromApp ? 2 : Number(!isTally(pairs)));
      const [, second] = inOrder
        .filter((one) => one === twin || one === match)
        .sort((a, b) => detail(b) - detail(a));
      second.isVoid = true;
    }
    from.isGone = true;
  }

  /** Each team's figures and history, oldest match first, from the matches confirmed up to a day. */
  replay(lastDay = Infinity) {
    const states = new Map(
      this.teams.map((team) => [
        team,
        { score: 1000, wins: 0, losses: 0, setDifference: 0, matchesPlayed: 0, history: [] },
      ]),
    );
    for (const match of this.counted.filter(({ confirmedAt }) => dayOf(confirmedAt) <= lastDay)) {
      const lines = [
        [match.host, match.guest],
        [match.guest, match.host],
      ].map(([team, opponent]) => {
        const pairs = seenBy(team, match);
        const [won, lost] = tallyOf(pairs);
        const [own, other] = [states.get(team), states.get(opponent)];
        const change = scoreChange(own, other, won, lost);
        const line = {
          matchId: match.id,
          opponentId: opponent.id,
          playedAt: iso(match.playedAt),
          confirmedAt: iso(match.confirmedAt),
          sets: isTally(pairs) ? [] : pairs.map(([host, guest]) => ({ host, guest })),
          tally: { host: won, guest: lost },
          scoreBefore: own.score,
          opponentScoreBefore: other.score,
          change,
          score: own.score + change,
        };
        return [own, line];
      });
      for (const [state, line] of lines) {
        state.score = line.score;
        state[line.tally.host > line.tally.guest ? 'wins' : 'losses'] += 1;
        state.setDifference += line.tally.host - line.tally.guest;
        state.matchesPlayed += 1;
        state.history.push(line);
      }
    }
    return states;
  }

  /** The rows of a list of these teams, with each one's arrow. */
  list(teams, now) {
    const [present, past] = [this.replay(), this.replay(dayOf(now) - 7)];
    const rankIn = (states, team) =>
      states.get(team).matchesPlayed === 0
        ? null
        : 1 +
          teams.filter(
            (other) =>
              states.get(other).matchesPlayed > 0 && compare(states.get(other), states.get(team)) < 0,
          ).length;
    return teams
      .map((team) => {
        const { history, ...figures } = present.get(team);
        const [rank, earlier] = [rankIn(present, team), rankIn(past, team)];
        const lastDay = Math.max(...history.map((line) => dayOf(Date.parse(line.playedAt))));
        return {
          teamId: team.id,
          name: team.name,
          rank,
          ...figures,
          trend: rank && earlier && earlier - rank,
          dormant: history.length > 0 && dayOf(now) - lastDay >= 365,
        };
      })
      .sort((a, b) => (a.rank ?? 1e9) - (b.rank ?? 1e9) || (a.name < b.name ? -1 : 1));
  }
}

/** The Insight Report's figures over a whole history. */
export function plainInsights(history) {
  if (history.length < 3) return { enough: false, matches: history.length };
  const recordOf = (lines) => {
    const wins = lines.filter(({ tally }) => tally.host > tally.guest).length;
    return { wins, losses: lines.length - wins };
  };
  const against = (isIn) =>
    recordOf(history.filter((line) => isIn(line.opponentScoreBefore - line.scoreBefore)));
  const sets = history.flatMap((line) => line.sets);
  const margin = sum(sets, ({ host, guest }) => host - guest);
  const withPoints = history.filter((line) => line.sets.length > 0).length;
  return {
    enough: true,
    matches: history.length,
    ...recordOf(history),
    winRate: recordOf(history).wins / history.length,
    setsWon: sum(history, ({ tally }) => tally.host),
    setsLost: sum(history, ({ tally }) => tally.guest),
    setDifference: sum(history, ({ tally }) => tally.host - tally.guest),
    pointMarginPerSet: withPoints > 0 ? margin / sets.length : null,
    pointMarginPerMatch: withPoints > 0 ? margin / withPoints : null,
    tiers: {
      stronger: against((lead) => lead > 50),
      similar: against((lead) => Math.abs(lead) <= 50),
      weaker: against((lead) => lead < -50),
    },
    scores: [
      { at: history[0].playedAt, score: 1000 },
      ...history.map((line) => ({ at: line.confirmedAt, score: line.score })),
    ],
  };
}
