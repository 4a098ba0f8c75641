import type { Division } from '@/domain/division';
import type { Day } from '@/domain/koreaTime';

import { Fault, quote, Skip } from './faults';
import { linkCommand, type KnownTeams } from './knownTeams';
import type { ListedTeams } from './listedTeams';
import type { MatchesFile } from './matchesFile';
import { byDay, type MatchesByDay } from './sheetMatches';
import type { SheetName } from './sheetNames';

const EMPTY = {
  host: new Fault({ en: 'The host is empty.', ko: '홈팀이 비어 있습니다.' }),
  guest: new Fault({ en: 'The guest is empty.', ko: '원정팀이 비어 있습니다.' }),
};
const ONE_TEAM = new Skip({
  en: 'Skipped: both names now mean one team.',
  ko: '건너뜀: 두 이름이 지금은 같은 팀을 가리킵니다.',
});

/** Finds the team behind each name of one results file. */
class TeamFinder {
  /** The division under which the file has named each team that has none. */
  private readonly divisionsSeen = new Map<string, Division>();

  constructor(
    private readonly known: KnownTeams,
    private readonly listed: ListedTeams,
  ) {}

  /** Null for a team whose row in the teams file is at fault, which is reported there. */
  find(written: SheetName): string | Fault | null {
    const { known } = this;
    const listedIds = this.listed.idsByKey.get(written.key);
    if (listedIds?.includes(null)) return null;
    const namesakes = known.sharing(written);
    if (namesakes.length === 0) return known.clashOf(written.name) ?? unknownTeam(written);

    // With no label to go by, the teams file that came with the results says which team is meant.
    const isListed = (teamId: string): boolean =>
      written.label !== '' || (listedIds?.includes(teamId) ?? true);
    const [meant, another] = known.meantBy(
      written,
      namesakes.filter(({ teamId }) => isListed(teamId)),
    );
    if (another || (!meant && written.division === null)) return known.askWhich(written, namesakes);
    if (!meant) return otherDivision(written, namesakes[0]?.teamId ?? '');
    if (written.division === null || meant.nameKey === written.fullKey || known.divisionsOf(meant).length > 0)
      return meant.teamId;

    const seen = this.divisionsSeen.get(meant.teamId) ?? written.division;
    this.divisionsSeen.set(meant.teamId, seen);
    return seen === written.division ? meant.teamId : twoDivisions(written);
  }
}

const unknownTeam = ({ name }: SheetName): Fault =>
  new Fault({
    en: `Unknown team ${quote(name)}. List it in the teams file, or say which team it means with \`volleyrank link\`.`,
    ko: `알 수 없는 팀입니다: ${quote(name)}. 팀 파일에 넣거나 \`volleyrank link\` 명령으로 어느 팀인지 알려 주세요.`,
  });

const otherDivision = ({ name, label, fullName }: SheetName, teamId: string): Fault =>
  new Fault({
    en: `${quote(name)} is a team of another division. List its ${quote(label)} side in the teams file or, if it is the same team, run ${linkCommand(fullName, teamId)}.`,
    ko: `${quote(name)}: 다른 부문의 팀입니다. ${quote(label)} 팀을 팀 파일에 넣거나, 같은 팀이면 ${linkCommand(fullName, teamId)} 명령을 실행하세요.`,
  });

const twoDivisions = ({ name }: SheetName): Fault =>
  new Fault({
    en: `${quote(name)} plays in two divisions in this file. List it once for each in the teams file, with a division column.`,
    ko: `${quote(name)}: 이 파일에서 두 부문에 나옵니다. 팀 파일에 부문 열을 두고 부문마다 한 행씩 적으세요.`,
  });

/** Gives each name its team. Returns the rows that are neither at fault nor skipped. */
export function soundRowsByDay(
  { rows, log }: MatchesFile,
  known: KnownTeams,
  listed: ListedTeams,
): MatchesByDay {
  const finder = new TeamFinder(known, listed);
  const found = new Map<SheetName, string | Fault | null>();
  function teamOf(written: SheetName, side: keyof typeof EMPTY): string | Fault | null {
    if (written.key === '') return EMPTY[side];
    let team = found.get(written);
    if (team === undefined) found.set(written, (team = finder.find(written)));
    if (typeof team === 'string') written.teamId = team;
    return team;
  }

  const days = new Map<Day, number[]>();
  for (const row of rows) {
    const { line, moment } = row;
    const host = teamOf(row.host, 'host');
    if (row.host.key === row.guest.key && row.host.key !== '') {
      const name = quote(row.host.name);
      log.faults.add(
        line,
        new Fault({ en: `${name} cannot play itself.`, ko: `${name}: 홈팀과 원정팀이 같습니다.` }),
      );
      continue;
    }
    const guest = teamOf(row.guest, 'guest');
    log.faults.add(line, host, guest);
    if (typeof host !== 'string' || typeof guest !== 'string' || !moment.day || !row.score) continue;
    if (host === guest) log.skip(line, ONE_TEAM);
    else if (!days.get(moment.day)?.push(row.index)) days.set(moment.day, [row.index]);
  }
  return byDay(rows, days);
}
