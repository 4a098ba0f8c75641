import type { Migration } from '../migration';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { ledger } from './ledger';
import { moderation } from './moderation';
import { offers } from './offers';
import { pruning } from './pruning';
import { record } from './record';
import { teams } from './teams';

/** Format 2, a subject at a time. Each may rely on those before it. */
export const secondRelease: Migration = async (db, engine) => {
  for (const step of [accounts, alerts, teams, offers, record, ledger, moderation, pruning])
    await step(db, engine);
};
