import { divisionName } from '@/domain/division';
import { placeName, provinceOf } from '@/domain/regions';
import { nameKey } from '@/domain/text';

import { Fault, quote, type Wording } from './faults';
import { linkCommand, type ImportedName, type KnownTeams } from './knownTeams';
import { checkTeamName, type ListedTeam, type TeamsFile } from './teamsFile';
import { OPERATOR } from '../audit';
import type { Tx } from '../db/database';
import { insertTeams, updateTeam } from '../teams/teams';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

const ALREADY_IMPORTED: Wording = { en: 'Skipped: already imported.', ko: '건너뜀: 이미 가져온 팀입니다.' };

export interface ListedTeams {
  added: number;
  alreadyThere: number;
  /** The teams that the file lists under each name's key. Null stands for a row that is at fault. */
  idsByKey: Map<string, (string | null)[]>;
}

interface NewListing {
  listed: ListedTeam;
  name: string;
  districtCode: string;
}

function groupByName(teams: readonly ListedTeam[]): ListedTeam[][] {
  const groups = new Map<string, ListedTeam[]>();
  for (const team of teams) groups.set(team.key, [...(groups.get(team.key) ?? []), team]);
  return [...groups.values()];
}

/** The home that the first sheet gave still counts, since the team's managers may have moved it. */
function checkDistrict(listed: ListedTeam, name: ImportedName, known: KnownTeams): Fault | null {
  const team = known.team(name.teamId);
  if (
    name.districtCode === null ||
    [name.districtCode, team.districtCode].includes(listed.districtCode ?? '')
  )
    return null;
  const link = linkCommand(listed.fullName, team.id);
  return new Fault({
    en: `${quote(listed.name)} belongs to a club in another district: ${placeName(team.districtCode, 'en')}. Give this club another name in both files or, if it is the same club, run ${link}.`,
    ko: `${quote(listed.name)}: 다른 지역(${placeName(team.districtCode, 'ko')})의 팀이 쓰는 이름입니다. 두 파일에서 이름을 바꾸거나, 같은 팀이면 ${link} 명령을 실행하세요.`,
  });
}

const needsLabel = ({ name }: ListedTeam): Fault =>
  new Fault({
    en: `${quote(name)} is listed under a division too. Give this row its own.`,
    ko: `${quote(name)}: 같은 이름이 다른 행에 부문과 함께 적혀 있습니다. 이 행에도 부문을 적으세요.`,
  });

function needsLink({ name, fullName }: ListedTeam, { teamId }: ImportedName): Fault {
  const link = linkCommand(fullName, teamId);
  return new Fault({
    en: `${quote(name)} was imported as one team with no division. If it is this one, run ${link}.`,
    ko: `${quote(name)}: 부문 없이 한 팀으로 가져온 이름입니다. 그 팀이 이 부문의 팀이면 ${link} 명령을 실행하세요.`,
  });
}

/** What each row of one name is: a team imported before, a new team's name, or at fault. */
function identify(group: ListedTeam[], known: KnownTeams): Map<ListedTeam, ImportedName | string | Fault> {
  const found = new Map<ListedTeam, ImportedName | string | Fault>();
  const isShared = group.length > 1;
  // Rows that repeat a label exactly choose first, so that `남자 2부` does not take the team of `남자 3부`.
  const takenIds = new Set<string>();
  for (const listed of group) {
    const exact = known
      .sharing(listed)
      .find((name) => name.nameKey === listed.fullKey || nameKey(name.label) === nameKey(listed.label));
    if (!exact || listed.label === '') continue;
    found.set(listed, exact);
    takenIds.add(exact.teamId);
  }

  for (const listed of group.filter((each) => !found.has(each))) {
    const namesakes = known.sharing(listed);
    const free = namesakes.filter((name) => !takenIds.has(name.teamId));
    const rivals = group.filter((other) => !found.has(other) && other.division === listed.division);
    const fits = (name: ImportedName): boolean =>
      listed.division !== null && rivals.length === 1 && known.divisionsOf(name).includes(listed.division);
    const [meant, another] = known.meantBy(listed, isShared ? free.filter(fits) : free);
    const unlabelled = free.find((name) => name.label === '' && known.divisionsOf(name).length === 0);

    if (isShared && listed.label === '') found.set(listed, needsLabel(listed));
    else if (another) found.set(listed, known.askWhich(listed, namesakes));
    else if (meant) found.set(listed, meant);
    else if (unlabelled) found.set(listed, needsLink(listed, unlabelled));
    else found.set(listed, isShared || namesakes.length > 0 ? listed.fullName : listed.name);
    if (meant) takenIds.add(meant.teamId);
  }
  return found;
}

/** Fills in what no sheet had said of a team so far. All else stays: its managers may have changed it. */
async function complete(tx: Tx, listed: ListedTeam, name: ImportedName, known: KnownTeams): Promise<Wording> {
  const completed: ImportedName = {
    ...name,
    baseKey: name.baseKey ?? (name.nameKey === listed.key ? null : listed.key),
    label: name.label || listed.label,
    districtCode: name.districtCode ?? listed.districtCode,
  };
  if (completed.baseKey !== name.baseKey || completed.label !== name.label || !name.districtCode) {
    await tx.db.updateTable('importedNames').set(completed).where('nameKey', '=', name.nameKey).execute();
    known.setName(completed);
  }

  const { division } = listed;
  const team = known.team(name.teamId);
  if (division === null || team.division !== null || name.label !== '') return ALREADY_IMPORTED;
  await updateTeam(tx, team.id, { division });
  known.setTeam({ ...team, division });
  return {
    en: `${quote(team.name)} had no division, and is given one: ${divisionName(division, 'en')}.`,
    ko: `${quote(team.name)}: 부문이 없던 팀이라 ${divisionName(division, 'ko')}로 지정합니다.`,
  };
}

async function addTeams(tx: Tx, listings: NewListing[], known: KnownTeams): Promise<string[]> {
  const teams = listings.map(({ listed, name, districtCode }) => ({
    name,
    provinceCode: provinceOf(districtCode),
    districtCode,
    division: listed.division,
  }));
  const ids = await insertTeams(tx, teams, OPERATOR);
  const names = listings.map(({ listed, name, districtCode }, index): ImportedName => {
    const teamId = ids[index] as string;
    known.setTeam({ id: teamId, name, districtCode, division: listed.division });
    const baseKey = name === listed.name ? null : listed.key;
    return { nameKey: nameKey(name), teamId, baseKey, label: listed.label, districtCode };
  });
  for (const name of names) known.setName(name);
  for (const batch of chunksOf(names, STATEMENT_ROWS))
    await tx.db.insertInto('importedNames').values(batch).execute();
  return ids;
}

/** Adds the file's new teams, and notes every row that is at fault or was imported before. */
export async function importTeams(
  tx: Tx,
  { teams, log }: TeamsFile,
  known: KnownTeams,
): Promise<ListedTeams> {
  const idsByKey: ListedTeams['idsByKey'] = new Map();
  const note = ({ key }: ListedTeam, id: string | null): void =>
    void idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  const fresh: NewListing[] = [];
  let alreadyThere = 0;

  for (const [listed, found] of groupByName(teams).flatMap((group) => [...identify(group, known)])) {
    const { line, districtCode } = listed;
    if (districtCode === null) {
      note(listed, null);
      continue;
    }
    const fault =
      found instanceof Fault
        ? found
        : typeof found === 'string'
          ? (checkTeamName(found) ?? known.clashOf(found))
          : checkDistrict(listed, found, known);
    if (fault || found instanceof Fault) {
      log.faults.add(line, fault);
      note(listed, null);
    } else if (typeof found === 'string') {
      fresh.push({ listed, name: found, districtCode });
    } else {
      alreadyThere += 1;
      log.remarks.add(line, await complete(tx, listed, found, known));
      note(listed, found.teamId);
    }
  }

  const ids = await addTeams(tx, fresh, known);
  for (const [index, { listed, name }] of fresh.entries()) {
    note(listed, ids[index] as string);
    if (name === listed.name) continue;
    log.remarks.add(listed.line, {
      en: `Several teams share this name, so this one is ${quote(name)}.`,
      ko: `같은 이름의 팀이 여럿이어서 부문을 붙입니다: ${quote(name)}.`,
    });
  }
  return { added: fresh.length, alreadyThere, idsByKey };
}
