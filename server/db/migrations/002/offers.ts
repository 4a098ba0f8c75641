import { runStatements, type Migration } from '../migration';

export const offers: Migration = (db) => runStatements(db, '');
