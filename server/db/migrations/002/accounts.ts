import { runStatements, type Migration } from '../migration';

export const accounts: Migration = (db) => runStatements(db, '');
