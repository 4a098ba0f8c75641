import type { Problem } from './problem';
import type { TextRule } from './text';

export const TEAM_NAME: TextRule = {
  field: 'team_name',
  label: { en: 'Team name', ko: '팀 이름' },
  min: 2,
  max: 20,
};

export const TEAM_INTRO: TextRule = {
  field: 'intro',
  label: { en: 'Intro', ko: '팀 소개' },
  min: 0,
  max: 500,
  multiline: true,
};

/** A logo's path on the server. Its id changes with its content, so the path can be cached for good. */
export const logoPath = (teamId: string, logoId: string | null): string | null =>
  logoId === null ? null : `/api/teams/${teamId}/logo/${logoId}`;

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;

export const LOGO_TOO_LARGE: Problem = {
  code: 'logo_too_large',
  en: 'A logo can be at most 5 MB.',
  ko: '로고는 5MB까지 올릴 수 있습니다.',
};
