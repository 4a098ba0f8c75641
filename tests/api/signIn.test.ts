import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE, toIso } from '@/domain/koreaTime';
import { CLOSE } from '@/domain/liveProtocol';

import { apiClient } from '../support/client';
import { openWorld, refused } from '../support/openWorld';
import { tally } from '../support/scenes';
import { answerCode, askForCode, signIn } from '../support/signIn';

const CONTACT = 'captain@example.com';

async function codeSent() {
  const world = await openWorld();
  const reply = await askForCode(world, CONTACT);
  const answer = (code) => answerCode(world, CONTACT, code);
  async function guessWrong(times) {
    const replies = [];
    for (let count = 0; count < times; count += 1) replies.push(await answer('wrong'));
    return replies;
  }
  return { world, reply, code: world.lastCode(), answer, guessWrong };
}

describe('a code', () => {
  it('has six digits, is never in a reply, and makes an account that has no profile yet', async () => {
    const { world, reply, code, answer } = await codeSent();
    expect(code).toMatch(/^\d{6}$/);
    expect(reply.body).toEqual({ expiresAt: toIso(world.now() + 10 * MINUTE) });

    const { token, user } = (await answer(code)).body;
    expect(user).toMatchObject({ contact: CONTACT, nickname: null, role: 'user', memberships: [] });
    expect(await apiClient(world.url, token).get('/me')).toEqual(user);
  });

  it('works once, however many times it is sent at the same moment', async () => {
    const { code, answer } = await codeSent();
    expect(tally(await Promise.all([code, code, code].map(answer)))).toEqual({ 200: 1, code_incorrect: 2 });
  });

  it('may be pasted with spaces and direction marks', async () => {
    const { code, answer } = await codeSent();
    expect((await answer(` \u200e${code.slice(0, 3)} ${code.slice(3)}\u202c\n`)).status).toBe(200);
  });

  it('still works after another is asked for, and using either ends both', async () => {
    const { world, code, answer } = await codeSent();
    await askForCode(world, CONTACT);
    expect((await answer(code)).status).toBe(200);
    expect(await answer(world.lastCode())).toMatchObject(refused(400, 'code_incorrect'));
  });

  it('works again after a lost reply, under the same idempotency key alone', async () => {
    const { world, code, answer } = await codeSent();
    const answerWith = (key, typed = code) =>
      world.anonymous.call(
        'POST',
        '/auth/verify',
        { contact: CONTACT, code: typed },
        { 'idempotency-key': key },
      );
    const { user } = (await answerWith('first')).body;

    expect((await answerWith('first')).body.user).toEqual(user);
    const others = [await answerWith('second'), await answer(code), await answer(`${code} first`)];
    expect(tally(others)).toEqual({ code_incorrect: 3 });
    world.skip(10 * MINUTE);
    expect(await answerWith('first')).toMatchObject(refused(400, 'code_expired'));
  });

  it('works only for its own contact', async () => {
    const { world, code } = await codeSent();
    expect(await answerCode(world, 'other@example.com', code)).toMatchObject(refused(400, 'code_incorrect'));
  });

  it('lives 10 minutes', async () => {
    const { world, code, answer } = await codeSent();
    world.skip(10 * MINUTE);
    expect(await answer(code)).toMatchObject(refused(400, 'code_expired'));

    await askForCode(world, CONTACT);
    world.skip(10 * MINUTE - 1);
    expect((await answer(world.lastCode())).status).toBe(200);
  });
});

describe('contacts', () => {
  it.each([
    [
      '+821012345678',
      [
        '010-1234-5678',
        '01012345678',
        '+82 10 1234 5678',
        '+82 010.1234.5678',
        '０１０１２３４５６７８',
        '\u202d010\u20111234\u20115678\u202c',
        '\u2066+82\u00a010-1234-5678\u2069\u200f',
      ],
    ],
    [CONTACT, [CONTACT, ' Captain@EXAMPLE.com ', `\ufeff\u200e${CONTACT}\u200b`]],
  ])('gives every spelling of %s one account', async (contact, spellings) => {
    const world = await openWorld();
    const { user } = await signIn(world, spellings[0]);
    expect(user.contact).toBe(contact);
    for (const spelling of spellings.slice(1)) {
      world.skip(10 * MINUTE);
      expect((await signIn(world, spelling)).user).toEqual(user);
    }
  });

  it('refuses landlines, foreign numbers and whatever is no contact', async () => {
    const world = await openWorld();
    const typed = ['02-312-3456', '+44 7400 123456', '010-1234', 'captain', `${CONTACT}, b@example.com`, ''];
    const replies = await Promise.all(typed.map((contact) => askForCode(world, contact)));
    expect(tally(replies)).toEqual({ contact_invalid: typed.length });
  });
});

describe('the five-try lock', () => {
  it('starts at the fifth wrong code, holds across a restart, and ends after 10 minutes', async () => {
    const { world, code, answer, guessWrong } = await codeSent();
    const replies = await guessWrong(5);
    expect(replies.map((reply) => reply.status)).toEqual([400, 400, 400, 400, 429]);
    expect(replies[0].body.message).toBe('Code incorrect');
    expect(replies[4].body.lockedUntil).toBe(toIso(world.now() + 10 * MINUTE));

    await world.stop();
    world.skip(10 * MINUTE - 1);
    await world.start();
    expect(await answer(code)).toMatchObject(refused(429, 'locked'));
    expect(await askForCode(world, CONTACT)).toMatchObject(refused(429, 'locked'));

    world.skip(1);
    expect(tally(await guessWrong(4))).toEqual({ code_incorrect: 4 });
    expect(await signIn(world, CONTACT)).toHaveProperty('token');
  });

  it('lets only five of many parallel guesses be tried', async () => {
    const { answer } = await codeSent();
    const replies = await Promise.all(Array.from({ length: 30 }, () => answer('wrong')));
    expect(tally(replies)).toEqual({ code_incorrect: 4, locked: 26 });
  });

  it('keeps its count through a new code and another spelling', async () => {
    const { world, guessWrong } = await codeSent();
    await guessWrong(4);
    await askForCode(world, CONTACT);
    expect(await answerCode(world, CONTACT.toUpperCase(), 'wrong')).toMatchObject(refused(429, 'locked'));
  });

  it('starts its count afresh after a success', async () => {
    const { code, answer, guessWrong } = await codeSent();
    await guessWrong(4);
    await answer(code);
    expect(tally(await guessWrong(4))).toEqual({ code_incorrect: 4 });
  });

  it.each([
    [HOUR - 1, 'locked'],
    [HOUR, 'code_incorrect'],
  ])('%i ms after the last wrong try, a fifth is %s', async (quiet, outcome) => {
    const { world, guessWrong } = await codeSent();
    await guessWrong(3);
    world.skip(30 * MINUTE);
    await guessWrong(1);
    world.skip(quiet);
    expect(tally(await guessWrong(1))).toEqual({ [outcome]: 1 });
  });
});

describe('a session', () => {
  it('is stored hashed', async () => {
    const world = await openWorld();
    const { token } = await signIn(world, CONTACT);
    const sessions = await world.db().selectFrom('sessions').selectAll().execute();
    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  it('lasts 90 days from its last use', async () => {
    const world = await openWorld();
    const person = await world.person();
    async function statusAfter(idle) {
      // A use is noted in a write that nobody waits for; this one queues behind it.
      await world.write(async () => undefined);
      world.skip(idle);
      return (await person.call('GET', '/me')).status;
    }
    expect(await statusAfter(90 * DAY - 1)).toBe(200);
    expect(await statusAfter(90 * DAY - 1)).toBe(200);
    expect(await statusAfter(90 * DAY)).toBe(401);
  });

  it("ends at sign-out, which closes its socket and spares the person's other phone", async () => {
    const world = await openWorld();
    const phone = await world.person();
    const tablet = apiClient(world.url, (await signIn(world, phone.contact)).token);
    const [phoneSocket, tabletSocket] = [await phone.socket(), await tablet.socket()];

    await phone.post('/auth/sign-out');
    expect(await phoneSocket.closed).toBe(CLOSE.signedOut);
    expect(await phone.call('GET', '/me')).toMatchObject(refused(401, 'signed_out'));
    expect(await (await phone.socket()).closed).toBe(CLOSE.signedOut);
    expect(await tablet.get('/me')).toMatchObject({ id: phone.id });
    expect(tabletSocket.ws.readyState).toBe(tabletSocket.ws.OPEN);
  });
});
