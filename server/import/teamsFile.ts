import { TEAM_NAME } from '@/domain/team';
import { checkText } from '@/domain/text';

import { divisionOfLabel, findLabelColumns, readLabel, type LabelColumns } from './divisionLabels';
import { Fault, inBoth, quote, Skip, type Wording } from './faults';
import type { Titles } from './header';
import { readAddress, readDistrict } from './regionNames';
import { asFooter, readSheet, SheetLog, type Layout, type SheetRow } from './sheet';
import { sheetName, type SheetName } from './sheetNames';
import type { TextFile } from './textFile';

const NAME = [
  ...['name', '팀명', 'team name', 'club name', 'team', 'club', '팀 이름', '클럽명', '동호회명', '구단명'],
  ...['단체명', '팀', '클럽', '동호회', '구단', '이름', '명칭'],
];
const PROVINCE = ['province', '시도', '시도명', '광역시도', 'province/city', '도', '광역', '지역'];
const DISTRICT = ['district', '시군구', '시군구명', 'district/county', '구군', '시군', '시군명', '구'];
const ADDRESS = [
  ...['address', '주소', '소재지', '소재지 도로명 주소', '소재지 지번 주소', '도로명 주소', '소재지 주소'],
  ...['연고지', '활동 지역', '지역', 'region', 'location', 'home'],
];
const SPORT = ['sport', '종목', '종목명'];
const VOLLEYBALL = /배구|인제|volley/i;

interface TeamColumns {
  name: number;
  province?: number;
  district?: number;
  address?: number;
  sport?: number;
  label: LabelColumns;
}

function findTeamColumns(titles: Titles): TeamColumns {
  const name = titles.required(NAME);
  const [address] = titles.all(ADDRESS);
  const find = (spellings: string[]): number | undefined =>
    address === undefined ? titles.required(spellings) : titles.optional(spellings);
  const [sport] = titles.all(SPORT);
  return {
    name,
    province: find(PROVINCE),
    district: find(DISTRICT),
    address,
    sport,
    label: findLabelColumns(titles),
  };
}

export const TEAMS_LAYOUT: Layout<TeamColumns> = { findColumns: findTeamColumns, maxRows: 200_000 };

const OTHER_SPORT = new Skip({ en: 'Skipped: another sport.', ko: '건너뜀: 다른 종목입니다.' });

const listedAlready = (line: number): Wording => ({
  en: `Skipped: the same team as on line ${line}.`,
  ko: `건너뜀: ${line}행과 같은 팀입니다.`,
});

export interface ListedTeam extends SheetName {
  line: number;
  /** Null where the row is at fault. Its name still counts as listed, so its matches add no more faults. */
  districtCode: string | null;
}

export interface TeamsFile {
  teams: ListedTeam[];
  log: SheetLog;
}

export function checkTeamName(name: string): Fault | null {
  const problem = checkText(name, TEAM_NAME);
  return problem && new Fault(inBoth((language) => `${quote(name)}: ${problem[language]}`));
}

/** The province and district where they settle it, and else the address. */
function readHome({ columns, cell }: SheetRow<TeamColumns>): string | Fault {
  const home = readDistrict(cell(columns.province), cell(columns.district));
  const hasOwnAddress = columns.address !== columns.province || columns.district === undefined;
  const address = hasOwnAddress ? cell(columns.address) : '';
  return home instanceof Fault && address !== '' ? readAddress(address) : home;
}

/** A sports council's list covers every sport. Elsewhere the same title stands over divisions. */
function withoutOtherSports<Row extends { sport: string }>(rows: Row[], onOther: (row: Row) => void): Row[] {
  if (!rows.some(({ sport }) => /배구|volley/i.test(sport))) return rows;
  return rows.filter((row) => {
    const isVolleyball =
      row.sport === '' || VOLLEYBALL.test(row.sport) || divisionOfLabel(row.sport) !== null;
    if (!isVolleyball) onOther(row);
    return isVolleyball;
  });
}

/** A team listed twice in one district, under one label, is one team. */
export function readTeamsFile(file: TextFile | undefined): TeamsFile {
  const log = new SheetLog(file?.name ?? '');
  if (!file) return { teams: [], log };

  const rows: { line: number; written: SheetName; home: string | Fault; sport: string }[] = [];
  readSheet(file, TEAMS_LAYOUT, log, (row) => {
    const { line, columns, cell } = row;
    const home = readHome(row);
    const footer = home instanceof Fault && asFooter(row);
    if (footer) return log.skip(line, footer);
    const written = sheetName(cell(columns.name), readLabel(columns.label, cell));
    rows.push({ line, written, home, sport: cell(columns.sport) });
  });

  const teams = new Map<string, ListedTeam>();
  for (const { line, written, home } of withoutOtherSports(rows, (row) => log.skip(row.line, OTHER_SPORT))) {
    const badName = checkTeamName(written.name);
    log.faults.add(line, badName, home);
    const districtCode = badName || home instanceof Fault ? null : home;

    const earlier = teams.get(written.fullKey);
    if (!earlier) teams.set(written.fullKey, { ...written, line, districtCode });
    else if (districtCode === earlier.districtCode) log.skip(line, new Skip(listedAlready(earlier.line)));
    else if (districtCode && earlier.districtCode) {
      const name = quote(written.fullName);
      log.faults.add(
        line,
        new Fault({
          en: `${name} is on line ${earlier.line} too, in another district. Two teams cannot share a name, whatever its case and spaces.`,
          ko: `${name}: ${earlier.line}행에 같은 이름이 다른 시·군·구로 적혀 있습니다. 대소문자나 띄어쓰기만 다른 이름은 함께 쓸 수 없습니다.`,
        }),
      );
    }
  }
  return { teams: [...teams.values()], log };
}
