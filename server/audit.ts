import { toIso } from '@/domain/koreaTime';

import type { Tx } from './db/database';
import { newId } from './util/ids';

export const OPERATOR = null;

/** Records a curator's or the operator's action. Name people by id, never by contact. */
export async function audit(
  tx: Tx,
  actorId: string | typeof OPERATOR,
  action: string,
  subjectId: string,
  detail: object = {},
): Promise<void> {
  await tx.db
    .insertInto('auditLog')
    .values({ id: newId(), actorId, action, subjectId, detail: JSON.stringify(detail), at: toIso(tx.now) })
    .execute();
}
