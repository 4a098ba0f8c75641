import { runStatements, type Migration } from '../migration';

export const record: Migration = (db) => runStatements(db, '');
