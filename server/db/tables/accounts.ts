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

export interface CodeRequestRow {
  id: string;
  /** Empty once the account is deleted: the row still counts towards the daily caps. */
  contact: string;
  kind: 'email' | 'phone';
  /** A hash of the network address that asked. */
  networkHash: string;
  /** Null once the code can no longer be used. */
  codeHash: string | null;
  requestedAt: Time;
}

export interface AccountTables {
  users: UserRow;
  codeRequests: CodeRequestRow;
  /** `resetsAt` is when the count goes back to nothing: an hour on, or at the end of the lock. */
  wrongTries: { contact: string; tries: number; resetsAt: Time };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Time };
}
