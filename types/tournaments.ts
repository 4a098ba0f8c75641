import { z } from 'zod';

import { VENUE } from '@/domain/offer';
import { checkProvince } from '@/domain/regions';
import {
  checkDivisionCount,
  checkFee,
  DIVISION,
  ENTRY_STATUSES,
  ORGANISER,
  RULES_TEXT,
  TOURNAMENT_NAME,
} from '@/domain/tournament';

import { Day, Id, ListLimit, obeys, RegionCode, ruledText, withExpected } from './common';

export const TournamentBrief = z.object({
  id: Id,
  name: z.string(),
  organiser: z.string(),
  venue: z.string(),
  provinceCode: z.string(),
  eventStart: Day,
  eventEnd: Day,
  entryStart: Day,
  entryEnd: Day,
  published: z.boolean(),
  status: z.enum(ENTRY_STATUSES).describe('Of entry, today in Korea'),
  following: z.boolean(),
});
export type TournamentBrief = z.infer<typeof TournamentBrief>;

export const Tournament = TournamentBrief.extend({
  divisions: z.array(z.string()),
  fee: z.number().nullable().describe('In won'),
  rulesText: z.string().describe('Markdown: headings, bold, lists, and http or https links'),
  updatedBy: Id,
});
export type Tournament = z.infer<typeof Tournament>;

export const NewTournament = z.object({
  name: ruledText(TOURNAMENT_NAME),
  organiser: ruledText(ORGANISER),
  venue: ruledText(VENUE),
  provinceCode: z.string().superRefine(obeys(checkProvince)),
  eventStart: Day,
  eventEnd: Day,
  entryStart: Day,
  entryEnd: Day,
  divisions: z.array(ruledText(DIVISION)).superRefine(obeys(checkDivisionCount)).optional(),
  fee: z.number().nullable().superRefine(obeys(checkFee)).optional(),
  rulesText: ruledText(RULES_TEXT).optional(),
  published: z.boolean().optional(),
});
export type NewTournament = z.infer<typeof NewTournament>;

export const TournamentEdit = withExpected(NewTournament.partial());
export type TournamentEdit = z.infer<typeof TournamentEdit>;

export const TournamentQuery = z.object({
  from: Day.optional().describe('Events that end on or after this day'),
  to: Day.optional().describe('Events that start on or before this day'),
  provinceCode: RegionCode.optional(),
  status: z.enum(ENTRY_STATUSES).optional(),
  limit: ListLimit,
});
export type TournamentQuery = z.infer<typeof TournamentQuery>;

export const MonthQuery = TournamentQuery.pick({ provinceCode: true, status: true }).extend({
  month: Day.describe('Any day of the month'),
});
export type MonthQuery = z.infer<typeof MonthQuery>;
