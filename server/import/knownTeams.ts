import type { Day } from '@/domain/koreaTime';

import { Fault, quote } from './faults';
import type { Db } from '../db/schema';

export interface ImportedTeam {
  id: string;
  /** The day of its newest result. */
  lastDay: Day | null;
}

export interface KnownTeams {
  /** By the `nameKey` that each was imported under, whatever has become of it since. */
  imported: Map<string, ImportedTeam>;
  /** Every name that a team holds now, with the name that this team was imported under, if it was. */
  held: Map<string, string | null>;
}

export async function loadKnownTeams(db: Db): Promise<KnownTeams> {
  const teams = await db
    .selectFrom('teams')
    .leftJoin('ledger', (join) =>
      join.onRef('ledger.teamId', '=', 'teams.id').onRef('ledger.matchesPlayed', '=', 'teams.matchesPlayed'),
    )
    .select(['id', 'nameKey', 'day'])
    .execute();
  const names = await db.selectFrom('importedNames').selectAll().execute();
  const importedAs = new Map(names.map(({ teamId, nameKey }) => [teamId, nameKey]));

  const known: KnownTeams = { imported: new Map(), held: new Map() };
  for (const { id, nameKey, day } of teams) {
    const importedKey = importedAs.get(id) ?? null;
    if (importedKey !== null) known.imported.set(importedKey, { id, lastDay: day });
    if (nameKey !== null) known.held.set(nameKey, importedKey);
  }
  return known;
}

/** Why a name that was never imported cannot be used: whoever chose it in the app would inherit its results. */
export function clashOf({ held }: KnownTeams, name: string, key: string): Fault | null {
  const importedKey = held.get(key);
  if (importedKey === undefined) return null;
  return new Fault(
    importedKey === null
      ? `${quote(name)} is the name of a team made in the app, which an import cannot use. Give this club another name.`
      : `${quote(name)} is the new name of the team imported as ${quote(importedKey)}. Use that name for it, or another for a different club.`,
  );
}
