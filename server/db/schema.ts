import type { Kysely } from 'kysely';

import type { AccountTables } from './tables/accounts';
import type { AlertTables } from './tables/alerts';
import type { ModerationTables } from './tables/moderation';
import type { OfferTables } from './tables/offers';
import type { RecordTables } from './tables/record';
import type { SystemTables } from './tables/system';
import type { TeamTables } from './tables/teams';
import type { TournamentTables } from './tables/tournaments';

export * from './tables/columns';
export type * from './tables/accounts';
export type * from './tables/alerts';
export type * from './tables/moderation';
export type * from './tables/offers';
export type * from './tables/record';
export type * from './tables/system';
export type * from './tables/teams';
export type * from './tables/tournaments';

export type Schema = AccountTables &
  AlertTables &
  ModerationTables &
  OfferTables &
  RecordTables &
  SystemTables &
  TeamTables &
  TournamentTables;

export type Db = Kysely<Schema>;
