import { MATCH_WRITES } from './matchWrites';
import { STAFF_WRITES } from './staffWrites';
import { TEAM_WRITES } from './teamWrites';

/**
 * Every write that a screen can make, by name. Each is a function that sets its scene and gives:
 *
 * - `person` and `path`: who does it, and where;
 * - `fill(page)`: what they type first, with `typed`, a text that must then never be lost;
 * - `tap(page)`: the control, with `asks` if it puts a question first, or `upload` if it picks a file;
 * - `isQueued`: whether it goes through the outbox;
 * - `endsOn`: the address afterwards, if it is not `path`;
 * - `says` and `replayStatus`: its toast, and its status when sent again if that cannot be the first;
 * - `rival()`: what someone else does to the same record meanwhile, which must get the write refused, in the
 *   words of `refusal` if not in the server's;
 * - or `beside()`: what they do to another part of it, giving a check that both survived.
 */
export const WRITES = Object.entries({ ...TEAM_WRITES, ...MATCH_WRITES, ...STAFF_WRITES });
