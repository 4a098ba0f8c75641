import { z } from 'zod';

import { checkVbti, checkYearsPlayed, cleanVbti, NICKNAME, POSITIONS } from '@/domain/profile';

import { Id, obeys, ruledText, Time, withExpected } from './common';
import { Membership } from './teams';

const Contact = z.string().max(254).describe('An e-mail address or a Korean mobile number');

export const CodeRequest = z.object({ contact: Contact });
export type CodeRequest = z.infer<typeof CodeRequest>;

export const CodeSent = z.object({ expiresAt: Time });
export type CodeSent = z.infer<typeof CodeSent>;

export const CodeAnswer = z.object({ contact: Contact, code: z.string().max(32) });
export type CodeAnswer = z.infer<typeof CodeAnswer>;

export const Me = z.object({
  id: Id,
  authId: z.string(),
  contact: z.string().nullable(),
  nickname: z.string().nullable().describe('Null until Profile Setup is saved'),
  position: z.enum(POSITIONS),
  yearsPlayed: z.number(),
  provinceCode: z.string().nullable(),
  districtCode: z.string().nullable(),
  vbti: z.string().nullable(),
  role: z.enum(['user', 'curator']),
  createdAt: Time,
  memberships: z
    .array(Membership.extend({ teamName: z.string(), teamGone: z.boolean() }))
    .describe('Those that are current, and the latest that have ended'),
});
export type Me = z.infer<typeof Me>;

export const SignedIn = z.object({ token: z.string(), user: Me });
export type SignedIn = z.infer<typeof SignedIn>;

export const ProfileEdit = withExpected(
  z
    .object({
      nickname: ruledText(NICKNAME),
      position: z.enum(POSITIONS),
      yearsPlayed: z.number().superRefine(obeys(checkYearsPlayed)),
      provinceCode: z.string(),
      districtCode: z.string(),
      vbti: z.string().nullable().superRefine(obeys(checkVbti)).overwrite(cleanVbti),
    })
    .partial(),
);
export type ProfileEdit = z.infer<typeof ProfileEdit>;
