import type { Division } from '@/domain/division';
import { nameKey } from '@/domain/text';

import { divisionOfLabel } from './divisionLabels';

/** A team as a sheet names it: by its name, and perhaps a label such as `여자부` in another column. */
export interface SheetName {
  name: string;
  label: string;
  division: Division | null;
  /** The name with its label after it. */
  fullName: string;
  key: string;
  fullKey: string;
  /** Empty until the database has been asked. */
  teamId: string;
}

export function sheetName(written: string, label: string): SheetName {
  const name = written.replace(/\s+/g, ' ');
  const fullName = `${name} ${label}`.trim();
  return {
    name,
    label,
    division: divisionOfLabel(label),
    fullName,
    key: nameKey(name),
    fullKey: nameKey(fullName),
    teamId: '',
  };
}
