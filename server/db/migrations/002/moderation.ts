import { runStatements, type Migration } from '../migration';

export const moderation: Migration = (db) => runStatements(db, '');
