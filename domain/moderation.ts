import type { TextRule } from './text';

export const REVIEW_KINDS = ['dispute', 'report', 'narrow', 'differs'] as const;

/** What a curator can reset about a team. */
export const TEAM_PARTS = ['name', 'logo', 'intro'] as const;
export type TeamPart = (typeof TEAM_PARTS)[number];

/** Of a report, or of a curator's action. */
export const REASON: TextRule = {
  field: 'reason',
  label: { en: 'Reason', ko: '사유' },
  min: 1,
  max: 500,
  multiline: true,
};
