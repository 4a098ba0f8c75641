import { daysBetween, koreaDay, type Day } from '@/domain/koreaTime';
import { League, type TeamChanges } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import { trendDay } from '@/domain/standings';
import type { TableStamp } from '@/types/rankings';

import { loadAllEntrants, loadTeamChanges, teamsConfirmedBetween } from './entrants';
import { lastChange, type ChangeMark } from '../db/changes';
import type { Reader } from '../db/database';
import { chunksOf, yieldToRequests } from '../util/chunks';

/** Each day's versions lie above the day before's. The log's numbers stay below this. */
const VERSIONS_PER_DAY = 10 ** 10;
const TEAMS_PER_STEP = 2000;

/** For midnight or a big import: requests are served meanwhile from the old league, which stays whole. */
async function changedInSteps(league: League, { changed, removedIds }: TeamChanges): Promise<League> {
  const next = league.copy();
  next.apply({ changed: [], removedIds });
  for (const step of chunksOf(changed, TEAMS_PER_STEP)) {
    await yieldToRequests();
    next.apply({ changed: step, removedIds: [] });
  }
  return next;
}

/**
 * The standings that this process answers from. Their version follows from the day and the last
 * logged change to a team, so every process gives the same table the same version.
 */
export class LiveTable {
  stamp: TableStamp;

  private constructor(
    public league: League,
    private today: Day,
    private mark: ChangeMark,
  ) {
    this.stamp = this.currentStamp();
  }

  static async load({ db, now }: Reader): Promise<LiveTable> {
    const today = koreaDay(now);
    const mark = await lastChange(db, 'teams');
    const league = new League(await loadAllEntrants(db, trendDay(today)));
    league.standings(NATIONWIDE);
    return new LiveTable(league, today, mark);
  }

  /** Reloads the named teams, and after midnight those whose trend moved on. Null if nothing is due. */
  async advance(
    { db, now }: Reader,
    changes: readonly (ChangeMark & { teamIds: string[] })[],
  ): Promise<TeamChanges | null> {
    const today = koreaDay(now);
    if (changes.length === 0 && today === this.today) return null;

    const rolledOver =
      today === this.today ? [] : await teamsConfirmedBetween(db, trendDay(this.today), trendDay(today));
    const teamIds = new Set(changes.flatMap((change) => change.teamIds).concat(rolledOver));
    const teamChanges = await loadTeamChanges(db, trendDay(today), [...teamIds]);

    if (teamChanges.changed.length > TEAMS_PER_STEP)
      this.league = await changedInSteps(this.league, teamChanges);
    else this.league.apply(teamChanges);
    this.today = today;
    this.mark = changes.at(-1) ?? this.mark;
    this.stamp = this.currentStamp();
    return teamChanges;
  }

  private currentStamp(): TableStamp {
    return {
      version: daysBetween('1970-01-01', this.today) * VERSIONS_PER_DAY + this.mark.seq,
      updatedAt: this.mark.at,
    };
  }
}
