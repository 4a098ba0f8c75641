export const REVIEW_KINDS = ['dispute', 'report', 'narrow', 'differs'] as const;

/** What a curator can reset about a team. */
export const TEAM_PARTS = ['name', 'logo', 'intro'] as const;
export type TeamPart = (typeof TEAM_PARTS)[number];
