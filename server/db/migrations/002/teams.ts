import { runStatements, type Migration } from '../migration';

export const teams: Migration = (db) => runStatements(db, 'alter table teams add column division text');
