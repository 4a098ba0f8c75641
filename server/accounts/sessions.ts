import { DAY, HOUR, toIso } from '@/domain/koreaTime';

import type { Reader, Database, Tx } from '../db/database';
import { Refusal } from '../refusal';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';
import { digest, newToken } from '../util/ids';

export const SESSION_LIFE = 90 * DAY;
/** How long a token is trusted from memory, and so how exact "last used" is. */
const RECHECK_AFTER = HOUR;
const SAVE_USES_EVERY_MS = 2000;

export interface Session {
  userId: string;
  tokenHash: string;
  checkedAt: number;
}

export const signedOut = (): Refusal =>
  new Refusal(401, { code: 'signed_out', en: 'Sign in to continue.', ko: '로그인이 필요합니다.' });

export async function startSession({ db, now }: Tx, userId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, lastUsedAt: toIso(now) })
    .execute();
  return token;
}

export async function endSession(tx: Tx, { userId, tokenHash }: Session): Promise<void> {
  await tx.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  tx.announce({ kind: 'sessions', userId });
}

export function storedSession(
  { db, now }: Reader,
  tokenHash: string,
): Promise<{ userId: string; lastUsedAt: string } | undefined> {
  return db
    .selectFrom('sessions')
    .select(['userId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', toIso(now - SESSION_LIFE))
    .executeTakeFirst();
}

/** Tokens seen lately, so that most requests need no query. The change log says when to forget one. */
export class SessionCache {
  private readonly byToken = new Map<string, Session>();
  private timesForgotten = 0;
  private readonly unsavedUses = new Set<string>();
  private savedAt = -Infinity;
  private saveTimer: NodeJS.Timeout | undefined;

  constructor(private readonly database: Database) {}

  /** Answers from memory alone. */
  peek(token: string, now: number): Session | undefined {
    const session = this.byToken.get(token);
    return session && now - session.checkedAt < RECHECK_AFTER ? session : undefined;
  }

  async find(token: string): Promise<Session | undefined> {
    const reader = this.database.reader();
    const known = this.peek(token, reader.now);
    if (known) return known;

    const timesForgotten = this.timesForgotten;
    const tokenHash = digest(token);
    const stored = await storedSession(reader, tokenHash);
    if (!stored) return undefined;

    const session = { userId: stored.userId, tokenHash, checkedAt: reader.now };
    // A sign-out that was heard during the query may be this session's.
    if (timesForgotten === this.timesForgotten) this.byToken.set(token, session);
    if (reader.now - Date.parse(stored.lastUsedAt) >= RECHECK_AFTER) this.markUsed(tokenHash, reader.now);
    return session;
  }

  forget(isGone: (session: Session) => boolean): void {
    this.timesForgotten += 1;
    for (const [token, session] of this.byToken) if (isGone(session)) this.byToken.delete(token);
  }

  forgetIdle(now: number): void {
    this.forget((session) => now - session.checkedAt >= RECHECK_AFTER);
  }

  /** Not awaited, so reads go on during an import or on a full disk; the next recheck tries again. */
  saveUses(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const tokenHashes = [...this.unsavedUses];
    if (tokenHashes.length === 0) return;
    this.unsavedUses.clear();
    this.savedAt = this.database.clock();
    this.database
      .write(async ({ db, now }) => {
        for (const batch of chunksOf(tokenHashes, STATEMENT_ROWS))
          await db
            .updateTable('sessions')
            .set({ lastUsedAt: toIso(now) })
            .where('tokenHash', 'in', batch)
            .execute();
      })
      .catch(() => undefined);
  }

  /** Gathered, so that a crowd opening the app does not sync the disk once for each phone. */
  private markUsed(tokenHash: string, now: number): void {
    this.unsavedUses.add(tokenHash);
    if (now - this.savedAt >= SAVE_USES_EVERY_MS) this.saveUses();
    else this.saveTimer ??= setTimeout(() => this.saveUses(), SAVE_USES_EVERY_MS).unref();
  }
}
