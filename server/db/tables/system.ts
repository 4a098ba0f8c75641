import type { Time } from './columns';

export interface SystemTables {
  schemaVersion: { version: number };
  idempotencyKeys: { userId: string; key: string; requestHash: string; result: string; createdAt: Time };
  changes: { seq: number; kind: string; body: string; at: Time };
  /** A null `actorId` is the operator. */
  auditLog: {
    id: string;
    actorId: string | null;
    action: string;
    subjectId: string;
    detail: string;
    at: Time;
  };
}
