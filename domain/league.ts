import { isWithin, NATIONWIDE, provinceOf } from './regions';
import {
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

/**
 * Every team, and the standings of each scope that has been asked for. Server and phone each hold one.
 * A change replaces only the lists that it touches, so an unchanged list keeps its identity.
 */
export class League {
  private readonly teams = new Map<string, Entrant>();
  private readonly lists = new Map<string, Standings>();

  constructor(teams: readonly Entrant[]) {
    for (const team of teams) this.teams.set(team.id, team);
  }

  /** A league to change while this one is still being read. */
  copy(): League {
    const copy = new League([...this.teams.values()]);
    for (const [scopeCode, list] of this.lists) copy.lists.set(scopeCode, list);
    return copy;
  }

  team(id: string): Entrant | undefined {
    return this.teams.get(id);
  }

  standings(scopeCode: string): Standings {
    let list = this.lists.get(scopeCode);
    if (!list) {
      const parentCode = provinceOf(scopeCode) === scopeCode ? NATIONWIDE : provinceOf(scopeCode);
      list =
        scopeCode === NATIONWIDE
          ? rankTeams([...this.teams.values()])
          : narrowTo(this.standings(parentCode), scopeCode);
      this.lists.set(scopeCode, list);
    }
    return list;
  }

  ranksOf(id: string): Ranks {
    const team = this.team(id);
    if (!team) return { nationalRank: null, provinceRank: null, districtRank: null };
    const rankIn = (scopeCode: string): number | null => placeOf(this.standings(scopeCode), team).rank;
    return {
      nationalRank: rankIn(NATIONWIDE),
      provinceRank: rankIn(provinceOf(team.districtCode)),
      districtRank: rankIn(team.districtCode),
    };
  }

  apply({ changed, removedIds }: TeamChanges): void {
    const leaving = [...changed.map((team) => team.id), ...removedIds].flatMap((id) => this.team(id) ?? []);
    for (const id of removedIds) this.teams.delete(id);
    for (const team of changed) this.teams.set(team.id, team);

    const isSweeping = leaving.length + changed.length > MAX_MOVES;
    for (const [scopeCode, list] of this.lists) {
      const isHere = (team: Entrant): boolean => isWithin(team.districtCode, scopeCode);
      if (isSweeping && scopeCode !== NATIONWIDE) {
        this.lists.delete(scopeCode);
      } else if (leaving.some(isHere) || changed.some(isHere)) {
        this.lists.set(scopeCode, replaceTeams(list, leaving.filter(isHere), changed.filter(isHere)));
      }
    }
  }
}
