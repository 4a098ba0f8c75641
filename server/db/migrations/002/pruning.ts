import { runStatements, type Migration } from '../migration';

export const pruning: Migration = (db) =>
  runStatements(db, `create index changes_short_lived on changes (at) where kind not in ('teams', 'day')`);
