import type { Position } from '@/domain/profile';

import type { Flag, Time } from './columns';

export interface UserRow {
  id: string;
  authId: string;
  contact: string | null;
  nickname: string | null;
  position: Position;
  yearsPlayed: number;
  provinceCode: string | null;
  districtCode: string | null;
  vbti: string | null;
  role: 'user' | 'curator';
  createdAt: Time;
  deleted: Flag;
}

export interface SignInCodeRow {
  contact: string;
  codeHash: string | null;
  expiresAt: Time;
  wrongTries: number;
  lockedUntil: Time | null;
}

export interface AccountTables {
  users: UserRow;
  signInCodes: SignInCodeRow;
  codeRequests: { id: string; contact: string; requestedAt: Time };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Time };
}
