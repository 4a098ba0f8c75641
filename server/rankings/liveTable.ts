import { STARTING_SCORE } from '@/domain/elo';
import { HOUR, koreaDay, toIso, type Day } from '@/domain/koreaTime';
import { League, type TeamChanges } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import { compareMerit, trendDay, type Merit } from '@/domain/standings';
import type { TableStamp } from '@/types/rankings';

import { loadAllEntrants, loadTeamChanges } from './entrants';
import { loggedDay } from './newDay';
import {
  latestChanges,
  LOG_START,
  TABLE_HISTORY,
  TABLE_KINDS,
  type ChangeMark,
  type LoggedChange,
} from '../db/changes';
import type { Reader } from '../db/database';
import type { Db } from '../db/schema';
import { Trail } from '../live/trail';
import { chunksOf, yieldToRequests } from '../util/chunks';

const TEAMS_PER_STEP = 2000;
/** How far back "changes since my version" reaches. A phone that is further behind gets the whole table. */
const MAX_PAST_VERSIONS = 10_000;
const MAX_PAST_TEAM_IDS = 100_000;

const UNPLAYED: Merit = { score: STARTING_SCORE, setDifference: 0, matchesPlayed: 0 };

/** `details` is all but a result or a repair: a name, a logo, a home, a new team or a new day. */
export type TableNews = 'scores' | 'details';

type TableChange = LoggedChange<(typeof TABLE_KINDS)[number]>;
type Version = Pick<TableChange, 'position' | 'teamIds'>;

const isTableChange = (change: LoggedChange): change is TableChange =>
  change.kind === 'teams' || change.kind === 'day';

const stampOf = ({ position, at }: ChangeMark): TableStamp => ({ version: position, updatedAt: at });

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

/** The newest changes to the table, from a point after which none can have been pruned. */
async function unbrokenChanges({ db, now }: Reader, upTo: number): Promise<TableChange[]> {
  const changes: TableChange[] = [];
  for (const kind of TABLE_KINDS)
    changes.push(...(await latestChanges(db, { kind, upTo, limit: MAX_PAST_VERSIONS })));
  const newest = changes.sort((a, b) => a.seq - b.seq).slice(-MAX_PAST_VERSIONS);
  const keptSince = toIso(now - TABLE_HISTORY + HOUR);
  return newest.slice(Math.min(newest.length - 1, newest.findLastIndex(({ at }) => at < keptSince) + 1));
}

/**
 * The standings that this process answers from. Their version is the position of the last logged change to
 * them, so every process gives the same table the same version.
 */
export class LiveTable {
  private constructor(
    public league: League,
    public today: Day,
    public stamp: TableStamp,
    private readonly past: Trail<Version>,
  ) {}

  /** As of change number `seq`. A write that lands during the load is followed afterwards. */
  static async load(reader: Reader, seq: number): Promise<LiveTable> {
    const changes = await unbrokenChanges(reader, seq);
    const past = new Trail<Version>((changes[0] ?? LOG_START).position, MAX_PAST_TEAM_IDS, ({ teamIds }) =>
      Math.max(teamIds.length, MAX_PAST_TEAM_IDS / MAX_PAST_VERSIONS),
    );
    for (const { position, teamIds } of changes.slice(1)) past.add({ position, teamIds });

    const today = (await loggedDay(reader.db, seq)) ?? koreaDay(reader.now);
    const league = new League(await loadAllEntrants(reader.db, trendDay(today)));
    league.standings(NATIONWIDE);
    return new LiveTable(league, today, stampOf(changes.at(-1) ?? LOG_START), past);
  }

  /** Reloads the teams that these changes name, and says what is new in the table, if anything. */
  async advance(db: Db, logged: readonly LoggedChange[]): Promise<TableNews | undefined> {
    const changes = logged.filter(isTableChange);
    const last = changes.at(-1);
    if (!last) return undefined;

    const today = changes.findLast((change) => change.kind === 'day')?.day ?? this.today;
    const teamIds = new Set(changes.flatMap((change) => change.teamIds));
    const teamChanges = await loadTeamChanges(db, trendDay(today), [...teamIds]);

    const hasScores = teamChanges.changed.some(
      (team) => compareMerit(team, this.league.team(team.id) ?? UNPLAYED) !== 0,
    );
    if (teamChanges.changed.length > TEAMS_PER_STEP)
      this.league = await changedInSteps(this.league, teamChanges);
    else this.league.apply(teamChanges);
    this.today = today;
    this.stamp = stampOf(last);
    for (const change of changes) this.past.add({ position: change.position, teamIds: change.teamIds });
    return hasScores ? 'scores' : 'details';
  }

  /** Undefined if the version is too old or was never this database's, or if over `maxTeams` have changed. */
  changesSince(version: number, maxTeams = Infinity): TeamChanges | undefined {
    const later = this.past.after(version);
    if (!later) return undefined;
    const teamIds = new Set<string>();
    for (const change of later)
      for (const id of change.teamIds) if (teamIds.add(id).size > maxTeams) return undefined;
    return {
      changed: [...teamIds].flatMap((id) => this.league.team(id) ?? []),
      removedIds: [...teamIds].filter((id) => !this.league.team(id)),
    };
  }
}
