import { runStatements, type Migration } from '../migration';

export const teams: Migration = (db) => runStatements(db, '');
