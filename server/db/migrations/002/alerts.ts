import { runStatements, type Migration } from '../migration';

export const alerts: Migration = (db) => runStatements(db, 'alter table alerts add column day text');
