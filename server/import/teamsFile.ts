import { provinceOf } from '@/domain/regions';
import { TEAM_NAME } from '@/domain/team';
import { checkText, nameKey } from '@/domain/text';
import type { NewTeam } from '@/types/teams';

import { Fault, Faults, quote } from './faults';
import { readDistrict } from './regionNames';
import { readSheet, type Layout } from './sheet';
import type { TextFile } from './textFile';

export const TEAMS_LAYOUT: Layout<'name' | 'province' | 'district'> = {
  columns: {
    name: {
      titles: [
        'name',
        '팀명',
        ...['team name', 'club name', 'team', 'club'],
        ...['팀 이름', '클럽명', '동호회명', '구단명', '팀', '클럽', '동호회', '구단', '이름', '명칭'],
      ],
    },
    province: { titles: ['province', '시도', '시도명', '광역시도', 'province/city', '도', '광역', '지역'] },
    district: { titles: ['district', '시군구', '시군구명', 'district/county', '구군', '시군', '구'] },
  },
  maxRows: 200_000,
};

export interface ListedTeam {
  line: number;
  name: string;
  /** Null where the row is at fault. Its name still counts as listed, so its matches add no more faults. */
  team: NewTeam | null;
}

export interface TeamsFile {
  /** By `nameKey`. */
  teams: Map<string, ListedTeam>;
  faults: Faults;
}

/** A team listed twice in one district is one team. */
export function readTeamsFile(file: TextFile | undefined): TeamsFile {
  const teams = new Map<string, ListedTeam>();
  const faults = new Faults(file?.name ?? '');
  if (!file) return { teams, faults };

  readSheet(file, TEAMS_LAYOUT, faults, (row, line) => {
    const name = row.name.replace(/\s+/g, ' ');
    const problem = checkText(name, TEAM_NAME);
    const districtCode = readDistrict(row.province, row.district);
    faults.add(line, problem && new Fault(`${quote(name)}: ${problem.en}`), districtCode);
    const team =
      problem || districtCode instanceof Fault
        ? null
        : { name, provinceCode: provinceOf(districtCode), districtCode };

    const earlier = teams.get(nameKey(name));
    if (!earlier) teams.set(nameKey(name), { line, name, team });
    else if (team && earlier.team && team.districtCode !== earlier.team.districtCode) {
      const cause = `${quote(name)} is on line ${earlier.line} too, in another district. Two teams cannot share a name, whatever its case and spaces.`;
      faults.add(line, new Fault(cause));
    }
  });
  return { teams, faults };
}
