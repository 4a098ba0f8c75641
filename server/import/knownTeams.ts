import type { Division } from '@/domain/division';
import { nameKey } from '@/domain/text';

import { divisionOfLabel } from './divisionLabels';
import { Fault, quote } from './faults';
import type { SheetName } from './sheetNames';
import type { Db, Schema, TeamRow } from '../db/schema';

export type ImportedName = Schema['importedNames'];
export type KnownTeam = Pick<TeamRow, 'id' | 'name' | 'districtCode' | 'division'>;

/** The teams that sheets can name, and the names that are not free for a new one. */
export class KnownTeams {
  private readonly teams = new Map<string, KnownTeam>();
  private readonly names = new Map<string, ImportedName>();
  /** By the key of a name without its label. */
  private readonly namesakes = new Map<string, Set<string>>();
  /** The team that has each name now, or has played under it. */
  private readonly holders = new Map<string, string>();

  static async load(db: Db): Promise<KnownTeams> {
    const known = new KnownTeams();
    const teams = db.selectFrom('teams').select(['id', 'name', 'nameKey', 'districtCode', 'division']);
    for (const team of await teams.execute()) {
      known.setTeam(team);
      if (team.nameKey !== null) known.holders.set(team.nameKey, team.id);
    }
    for (const { nameKey: key, teamId } of await db.selectFrom('reservedNames').selectAll().execute())
      known.holders.set(key, teamId);
    for (const name of await db.selectFrom('importedNames').selectAll().execute()) known.setName(name);
    return known;
  }

  setTeam(team: KnownTeam): void {
    this.teams.set(team.id, team);
  }

  setName(name: ImportedName): void {
    this.names.set(name.nameKey, name);
    for (const key of [name.nameKey, name.baseKey ?? name.nameKey])
      this.namesakes.set(key, (this.namesakes.get(key) ?? new Set<string>()).add(name.nameKey));
  }

  team(id: string): KnownTeam {
    return this.teams.get(id) as KnownTeam;
  }

  /** Every imported name that is this one, with a label or without. */
  sharing({ key, fullKey }: SheetName): ImportedName[] {
    const keys = new Set([...(this.namesakes.get(key) ?? []), fullKey]);
    return [...keys].flatMap((each) => this.names.get(each) ?? []);
  }

  /** The division that a sheet gave a team, and the one that it has now. Managers may have changed it. */
  divisionsOf({ label, teamId }: ImportedName): Division[] {
    return [divisionOfLabel(label), this.team(teamId).division].filter((division) => division !== null);
  }

  /** Those of some imported names that a sheet's name and label can mean, one for each team. */
  meantBy(written: SheetName, names: readonly ImportedName[]): ImportedName[] {
    const { division, label, fullKey } = written;
    const isOneTeam = new Set(names.map((name) => name.teamId)).size === 1;
    const tests: ((name: ImportedName) => boolean)[] = [
      () => label === '',
      (name) => name.nameKey === fullKey,
      (name) => nameKey(name.label) === nameKey(label),
      (name) => division !== null && this.divisionsOf(name).includes(division),
      (name) => isOneTeam && (division === null || this.divisionsOf(name).length === 0),
    ];
    const meant = tests.map((test) => names.filter(test)).find((found) => found.length > 0) ?? [];
    return meant.filter((name, index) => meant.findIndex((other) => other.teamId === name.teamId) === index);
  }

  /** Why a name that no sheet has used cannot be given to a new team, if it cannot. */
  clashOf(name: string): Fault | null {
    const teamId = this.holders.get(nameKey(name));
    if (teamId === undefined) return null;
    const link = linkCommand(name, teamId);
    return new Fault({
      en: `${quote(name)} is a name that the team ${quote(this.team(teamId).name)} has or had in the app. If it is that team, run ${link}. If not, give this club another name.`,
      ko: `${quote(name)}: 앱에서 ${quote(this.team(teamId).name)} 팀이 쓰고 있거나 썼던 이름입니다. 같은 팀이면 ${link} 명령을 실행하고, 다른 팀이면 이름을 바꾸세요.`,
    });
  }

  /** For a name that several teams share, in a row that does not tell them apart. */
  askWhich({ name }: SheetName, names: readonly ImportedName[]): Fault {
    const labels = [...new Set(names.map(({ label, teamId }) => quote(label || this.team(teamId).name)))];
    return new Fault({
      en: `Several teams are named ${quote(name)}. Say which in a division column: ${labels.join(' or ')}.`,
      ko: `이름이 ${quote(name)}인 팀이 여럿입니다. 부문 열에 ${labels.join(', ')} 중 어느 팀인지 적으세요.`,
    });
  }
}

/** People paste this into a shell, so a name that a shell would act on is left for them to fill in. */
export function linkCommand(name: string, teamId: string): string {
  const isPlain = /^[\p{L}\d][\p{L}\d ._-]*$/u.test(name);
  return `\`volleyrank link ${isPlain ? `"${name}"` : 'NAME'} ${teamId}\``;
}
