import { DIVISIONS, type Division } from './division';
import { NATIONWIDE, provinceOf } from './regions';
import {
  isListedIn,
  MAX_MOVES,
  narrowTo,
  placeOf,
  rankTeams,
  replaceTeams,
  type Entrant,
  type Standings,
} from './standings';

export interface TeamChanges {
  changed: readonly Entrant[];
  removedIds: readonly string[];
}

export interface Ranks {
  nationalRank: number | null;
  provinceRank: number | null;
  districtRank: number | null;
}

/** Which list: a scope, and a division or, with null, everybody. */
export interface ListChoice {
  scopeCode: string;
  division: Division | null;
}

/**
 * The list that gives a team's place to a reader of `list`: that very list if the team is in it, and
 * otherwise the national one, of the same division if the team plays in it.
 */
export function listShowing(team: Entrant, list: ListChoice): ListChoice {
  if (isListedIn(team, list.scopeCode, list.division)) return list;
  return { scopeCode: NATIONWIDE, division: team.division === list.division ? list.division : null };
}

interface List extends ListChoice {
  standings: Standings;
}

const listKey = (scopeCode: string, division: Division | null): string => scopeCode + (division ?? '');
const WHOLE_LEAGUE = listKey(NATIONWIDE, null);

/**
 * Every team, and the standings of each list that has been asked for. Server and phone each hold one.
 * A change replaces only the lists that it touches, so an unchanged list keeps its identity.
 */
export class League {
  private readonly teams = new Map<string, Entrant>();
  private readonly lists = new Map<string, List>();
  private readonly divisionSizes: Record<Division, number> = { men: 0, women: 0, mixed: 0 };

  constructor(teams: readonly Entrant[]) {
    for (const team of teams) this.add(team);
  }

  /** A league to change while this one is still being read. */
  copy(): League {
    const copy = new League([...this.teams.values()]);
    for (const [key, list] of this.lists) copy.lists.set(key, list);
    return copy;
  }

  team(id: string): Entrant | undefined {
    return this.teams.get(id);
  }

  /** The divisions that have a team. */
  divisions(): Division[] {
    return DIVISIONS.filter((division) => this.divisionSizes[division] > 0);
  }

  standings(scopeCode: string, division: Division | null = null): Standings {
    const key = listKey(scopeCode, division);
    let list = this.lists.get(key);
    if (!list) {
      list = { scopeCode, division, standings: this.workOut(scopeCode, division) };
      this.lists.set(key, list);
    }
    return list.standings;
  }

  /** A team's ranks among everybody, or within a division. All are null where it is unranked or not listed. */
  ranksOf(id: string, division: Division | null = null): Ranks {
    const team = this.team(id);
    if (!team || !isListedIn(team, NATIONWIDE, division))
      return { nationalRank: null, provinceRank: null, districtRank: null };
    const rankIn = (scopeCode: string): number | null =>
      placeOf(this.standings(scopeCode, division), team).rank;
    return {
      nationalRank: rankIn(NATIONWIDE),
      provinceRank: rankIn(provinceOf(team.districtCode)),
      districtRank: rankIn(team.districtCode),
    };
  }

  apply({ changed, removedIds }: TeamChanges): void {
    const leaving = [...changed.map((team) => team.id), ...removedIds].flatMap((id) => this.team(id) ?? []);
    for (const team of leaving) this.remove(team);
    for (const team of changed) this.add(team);

    const isSweeping = leaving.length + changed.length > MAX_MOVES;
    for (const [key, list] of this.lists) {
      const isHere = (team: Entrant): boolean => isListedIn(team, list.scopeCode, list.division);
      if (isSweeping && key !== WHOLE_LEAGUE) {
        this.lists.delete(key);
      } else if (leaving.some(isHere) || changed.some(isHere)) {
        const standings = replaceTeams(list.standings, leaving.filter(isHere), changed.filter(isHere));
        this.lists.set(key, { ...list, standings });
      }
    }
  }

  /** Each list is cut from the next wider one: a division from its scope, a district from its province. */
  private workOut(scopeCode: string, division: Division | null): Standings {
    if (division) return narrowTo(this.standings(scopeCode), scopeCode, division);
    if (scopeCode === NATIONWIDE) return rankTeams([...this.teams.values()]);
    const widerCode = provinceOf(scopeCode) === scopeCode ? NATIONWIDE : provinceOf(scopeCode);
    return narrowTo(this.standings(widerCode), scopeCode, null);
  }

  private add(team: Entrant): void {
    this.teams.set(team.id, team);
    if (team.division) this.divisionSizes[team.division] += 1;
  }

  private remove(team: Entrant): void {
    this.teams.delete(team.id);
    if (team.division) this.divisionSizes[team.division] -= 1;
  }
}
