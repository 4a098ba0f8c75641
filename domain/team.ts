import type { Division } from './division';
import type { Problem } from './problem';
import { cleanText, type TextRule } from './text';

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

export const MAX_MEMBERS = 300;
export const MAX_JOIN_REQUESTS = 100;

/** From then on only a curator changes it, so that no team picks the list that suits its score. */
export const isDivisionFixed = (team: { division: Division | null; matchesPlayed: number }): boolean =>
  team.division !== null && team.matchesPlayed > 0;

export const DIVISION_FIXED: Problem = {
  code: 'division_fixed',
  en: 'Once a team has a confirmed match, only a curator can change its division.',
  ko: '확정된 경기가 있는 팀의 부문은 협회 담당자만 바꿀 수 있습니다.',
};

const MAX_LINK_LENGTH = 200;
/** A host with a dot, and no `user@` before it to disguise it. */
const WEB_LINK =
  /^https?:\/\/[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)*\.\p{L}[\p{L}\p{N}-]+(:\d{1,5})?([/?#][^\s\p{C}]*)?$/u;

/** A contact link as it is stored: null when left out, and with the `https://` that people do not type. */
export function cleanContactUrl(typed: string | null): string | null {
  const link = cleanText((typed ?? '').replace(/\p{Cf}/gu, ''));
  if (link === '') return null;
  const scheme = /^https?:\/\//i.exec(link)?.[0];
  return scheme ? scheme.toLowerCase() + link.slice(scheme.length) : `https://${link}`;
}

export function checkContactUrl(typed: string | null): Problem | null {
  const link = cleanContactUrl(typed);
  if (link === null || (link.length <= MAX_LINK_LENGTH && WEB_LINK.test(link))) return null;
  return {
    code: 'contact_url_invalid',
    en: `Enter one web link of up to ${MAX_LINK_LENGTH} characters, such as open.kakao.com/o/abc123.`,
    ko: `open.kakao.com/o/abc123 같은 웹 링크 하나만 ${MAX_LINK_LENGTH}자 이내로 입력하세요.`,
  };
}

/** A logo's path on the server. Its id changes with its content, so the path can be cached for good. */
export const logoPath = (teamId: string, logoId: string | null): string | null =>
  logoId === null ? null : `/api/teams/${teamId}/logo/${logoId}`;

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;

export const LOGO_TOO_LARGE: Problem = {
  code: 'logo_too_large',
  en: 'A logo can be at most 5 MB.',
  ko: '로고는 5MB까지 올릴 수 있습니다.',
};
