import type { LedgerEntry } from '@/types/history';

import type { Reader } from '../db/database';
import { ledgerEntries } from '../record/history';

export { teamInsights } from '../record/history';

/** @deprecated Call `ledgerEntries`. */
export const teamHistory = (reader: Reader, teamId: string, limit?: number): Promise<LedgerEntry[]> =>
  ledgerEntries(reader, teamId, { limit });
