import { expect, it } from 'vitest';

import { HOUR, toIso } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';

import { seededDice } from './support/dice';
import { LATE, opponentOf, Reference, TO_ANSWER, TO_ENTER } from './support/reference';
import { openWorld } from '../support/openWorld';
import { GANGNAM, regionOf } from '../support/world';

const SEEDS = Array.from({ length: Number(process.env.MODEL_SEEDS ?? 3) }, (_, index) => index + 1);
const STEPS = 500;
const RESULTS = ['25-20 25-23', '18-25 25-27', '25-20 20-25 15-10', '25-9 23-25 14-16'].map(setsFromText);
const WEIGHTS = {
  ...{ post: 10, book: 14, cancel: 2, enter: 8, confirm: 7, dispute: 2, review: 1, pass: 3 },
  ...{ join: 2, leave: 1, deleteTeam: 1, deleteAccount: 1 },
};
const MOVES = Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move));

/** Moves that are played on the server and on the reference alike. Most make sense; some do not. */
async function openGame(world, { pick, oneIn }) {
  const model = new Reference(world.now());
  const curator = await world.curator();
  const people = new Set();
  const outcomes = new Set();
  let keys = 0;

  const anyone = () => pick([...people]);
  const anyTeam = () => pick(model.livingTeams);
  const usually = (sensible, wild) => (sensible && !oneIn(6) ? sensible : wild());
  const offerThatIs = (isFit) => usually(pick(model.offers.filter(isFit)), () => pick(model.offers));
  const managerOf = (team) =>
    usually(pick([...team.roles.keys()].filter((person) => team.roles.get(person) === 'manager')), anyone);
  const sideOf = (offer) => usually(pick([offer.host, offer.guest ?? offer.invited]), anyTeam);

  /** Sends a write, sometimes twice at once as a phone would after a lost reply, and applies it if allowed. */
  async function attempt(move, isAllowed, person, [method, path, body], apply) {
    const headers = { 'idempotency-key': `key-${(keys += 1)}` };
    const send = () => person.call(method, path, body, headers);
    const replies = await Promise.all(path !== '/me' && oneIn(4) ? [send(), send()] : [send()]);
    for (const { status, text } of replies) {
      expect(Math.floor(status / 100), `${move} gave ${status} ${text}`).toBe(isAllowed ? 2 : 4);
    }
    outcomes.add(`${move} ${isAllowed ? 'accepted' : 'refused'}`);
    if (isAllowed) await apply(replies[0].body);
  }

  async function pass(ms) {
    await world.pass(ms);
    model.pass(ms);
  }

  function answer(move, body, apply) {
    const offer = offerThatIs(({ status }) => status === 'resultPending');
    if (!offer?.result) return;
    const result = usually(offer.result, () => pick(offer.everyResult));
    const person = managerOf(opponentOf(offer, result.team));
    const request = ['POST', `/results/${result.id}/${move}`, body];
    return attempt(move, model.mayAnswer(person, offer, result), person, request, () => apply(offer));
  }

  const moves = {
    post() {
      const host = anyTeam();
      const person = managerOf(host);
      const invited = oneIn(4) ? anyTeam() : undefined;
      const start = model.now + pick([1, 2, 3, 5, 24, 30]) * HOUR;
      const fields = world.offerFields(host, { startAt: toIso(start), invitedTeamId: invited?.id });
      return attempt(
        'post',
        model.mayPost(person, host, invited),
        person,
        ['POST', '/offers', fields],
        ({ id }) => model.offers.push({ id, host, invited, start, status: 'open', everyResult: [] }),
      );
    },
    book() {
      const offer = offerThatIs(({ status }) => status === 'open');
      if (!offer) return;
      const team = usually(offer.invited, anyTeam);
      const person = managerOf(team);
      const request = ['POST', `/offers/${offer.id}/book`, { teamId: team.id }];
      return attempt('book', model.mayBook(person, team, offer), person, request, () =>
        Object.assign(offer, { status: 'booked', guest: team }),
      );
    },
    cancel() {
      const offer = offerThatIs(({ status }) => status === 'open' || status === 'booked');
      if (!offer) return;
      const team = sideOf(offer);
      const person = managerOf(team);
      const request = ['POST', `/offers/${offer.id}/cancel`, { teamId: team.id }];
      return attempt('cancel', model.mayCancel(person, team, offer), person, request, () =>
        model.cancel(team, offer),
      );
    },
    async enter() {
      const offer = offerThatIs(({ status }) => status === 'booked' || status === 'resultPending');
      if (!offer) return;
      if (offer.status === 'booked' && offer.start > model.now && !oneIn(4))
        await pass(offer.start - model.now);
      const team = sideOf(offer);
      const person = managerOf(team);
      const sets = pick(RESULTS);
      const request = ['POST', `/offers/${offer.id}/result`, { teamId: team.id, sets }];
      return attempt('enter', model.mayEnter(person, team, offer), person, request, ({ id }) => {
        offer.status = 'resultPending';
        offer.result = { id, team, person, sets, at: model.now };
        offer.everyResult.push(offer.result);
        // No two results share a moment, so the 72-hour job has one right order.
        return pass(1);
      });
    },
    confirm: () => answer('confirm', {}, (offer) => model.confirm(offer)),
    dispute: () => answer('dispute', { reason: '점수가 다릅니다' }, (offer) => (offer.status = 'disputed')),
    review() {
      const offer = offerThatIs(({ status }) => status === 'disputed');
      if (!offer?.result) return;
      const decision = pick(['confirm', 'void']);
      const request = ['POST', `/results/${offer.result.id}/review`, { decision }];
      return attempt('review', offer.status === 'disputed', curator, request, () =>
        decision === 'confirm' ? model.confirm(offer) : (offer.status = 'void'),
      );
    },
    /** To a deadline or the millisecond before it, now and then with the server off meanwhile. */
    async pass() {
      const deadlines = model.offers
        .flatMap(({ status, start, result }) => {
          if (status === 'resultPending') return [result.at + TO_ANSWER];
          return status === 'booked' ? [start - LATE, start, start + TO_ENTER] : [];
        })
        .filter((time) => time > model.now)
        .sort((a, b) => a - b);
      const deadline = pick(oneIn(5) ? deadlines : deadlines.slice(0, 1)) ?? model.now + HOUR;
      const ms = deadline - model.now - pick([0, 0, 1]);
      if (!oneIn(15)) return pass(ms);
      await world.stop();
      world.skip(ms);
      model.pass(ms);
      await world.start();
    },
    async join() {
      const [person, team, role] = [anyone(), anyTeam(), pick(['manager', 'member'])];
      const manager = [...team.roles].find(([, held]) => held === 'manager')[0];
      const request = ['POST', `/teams/${team.id}/members`];
      await attempt('join', !team.roles.has(person), person, request, async ({ id }) => {
        await manager.patch(`/members/${id}`, { status: 'active', role });
        team.roles.set(person, role);
      });
    },
    async leave() {
      const team = anyTeam();
      const person = pick([...team.roles.keys()]);
      const { roster } = await person.get(`/teams/${team.id}`);
      const { id } = roster.find(({ userId }) => userId === person.id);
      const request = ['PATCH', `/members/${id}`, { status: 'left' }];
      await attempt('leave', model.mayLeave(person, team), person, request, () => team.roles.delete(person));
    },
    deleteTeam() {
      const team = anyTeam();
      const person = managerOf(team);
      const request = ['DELETE', `/teams/${team.id}`];
      return attempt('deleteTeam', model.mayDeleteTeam(person, team), person, request, () =>
        model.deleteTeam(team),
      );
    },
    deleteAccount() {
      const person = anyone();
      return attempt('deleteAccount', model.mayDeleteAccount(person), person, ['DELETE', '/me'], () => {
        people.delete(person);
        for (const team of model.teams) team.roles.delete(person);
      });
    },
  };

  async function play(move) {
    while (people.size < 7) people.add(await world.person());
    while (model.livingTeams.length < 4) {
      const manager = anyone();
      const { id } = await manager.post('/teams', { name: `팀 ${model.teams.length}`, ...regionOf(GANGNAM) });
      model.addTeam(id, manager);
    }
    await moves[move]();
  }

  return { model, curator, outcomes, play };
}

const byId = (records, toValue) =>
  Object.fromEntries(records.map((record) => [record.teamId ?? record.id, toValue(record)]));
const figures = ({ score, wins, losses, setDifference }) => ({ score, wins, losses, setDifference });

it.each(SEEDS)('agrees with a plain reference through random play (seed %i)', async (seed) => {
  const world = await openWorld();
  const dice = seededDice(seed);
  const { model, curator, outcomes, play } = await openGame(world, dice);

  for (let step = 1; step <= STEPS; step += 1) {
    const move = dice.pick(MOVES);
    await play(move);

    const where = `step ${step}, ${move}`;
    const offers = await world.db().selectFrom('offers').select(['id', 'status', 'guestTeamId']).execute();
    expect(
      byId(offers, (offer) => [offer.status, offer.guestTeamId]),
      where,
    ).toEqual(byId(model.offers, (offer) => [offer.status, offer.guest?.id ?? null]));
    expect(byId((await curator.get('/rankings')).rows, figures), where).toEqual(
      byId(model.livingTeams, figures),
    );
  }

  for (const team of model.livingTeams) {
    const { roster, lateCancels } = await curator.get(`/teams/${team.id}`);
    expect(lateCancels).toBe(team.lateCancels);
    expect(new Map(roster.map(({ userId, role }) => [userId, role]))).toEqual(
      new Map([...team.roles].map(([person, role]) => [person.id, role])),
    );
  }
  const ledger = await world.db().selectFrom('ledger').select('offerId').where('isHost', '=', 1).execute();
  expect(ledger.map((row) => row.offerId).sort()).toEqual(
    model.offers.flatMap(({ id, status }) => (status === 'confirmed' ? [id] : [])).sort(),
  );
  // A game in which nothing was played would agree too.
  expect([...outcomes]).toEqual(
    expect.arrayContaining(
      ['book', 'cancel', 'enter', 'confirm'].flatMap((move) => [`${move} accepted`, `${move} refused`]),
    ),
  );
});
