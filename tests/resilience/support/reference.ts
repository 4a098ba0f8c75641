/*
 * The rules of teams and matches once more, as plainly as they can be put, with no code or constant
 * from the product. Each `may…` says whether the server should accept a step; the rest apply one.
 */
const HOUR = 3_600_000;

export const LATE = 24 * HOUR;
export const TO_ANSWER = 72 * HOUR;
export const TO_ENTER = 14 * 24 * HOUR;

const sides = (offer) => [offer.host, offer.guest ?? offer.invited].filter(Boolean);
const manages = (person, team) => team.roles.get(person) === 'manager';
const isLastManager = (person, team) =>
  manages(person, team) && [...team.roles.values()].filter((role) => role === 'manager').length === 1;

export const opponentOf = (offer, team) => sides(offer).find((side) => side !== team);

export function scoreChange(team, opponent, won, lost) {
  const expected = 1 / (1 + 10 ** ((opponent.score - team.score) / 400));
  const k = team.wins + team.losses < 10 ? 32 : 20;
  const change = k * (Number(won > lost) - expected) + (4 * (won - lost)) / (won + lost);
  return Math.sign(change) * Math.floor(Math.abs(change) + 0.5);
}

export class Reference {
  teams = [];
  offers = [];

  constructor(public now) {}

  get livingTeams() {
    return this.teams.filter((team) => !team.isDeleted);
  }

  offersOf(team, ...statuses) {
    return this.offers.filter((offer) => sides(offer).includes(team) && statuses.includes(offer.status));
  }

  addTeam(id, manager) {
    const roles = new Map([[manager, 'manager']]);
    this.teams.push({ id, roles, score: 1000, wins: 0, losses: 0, setDifference: 0, lateCancels: 0 });
  }

  mayPost(person, host, invited) {
    return manages(person, host) && invited !== host;
  }

  mayBook(person, team, offer) {
    const clashes = (side) =>
      this.offersOf(side, 'booked', 'resultPending', 'disputed', 'confirmed').some(
        (other) => Math.abs(other.start - offer.start) < 2 * HOUR,
      );
    return (
      offer.status === 'open' &&
      manages(person, team) &&
      !manages(person, offer.host) &&
      (offer.invited ?? team) === team &&
      !clashes(team) &&
      !clashes(offer.host)
    );
  }

  mayCancel(person, team, offer) {
    return (
      manages(person, team) && this.offersOf(team, 'open', 'booked').includes(offer) && this.now < offer.start
    );
  }

  cancel(team, offer) {
    if (offer.status === 'booked' && offer.start - this.now < LATE) team.lateCancels += 1;
    offer.status = 'cancelled';
  }

  mayEnter(person, team, offer) {
    return (
      manages(person, team) &&
      this.offersOf(team, 'booked', 'resultPending').includes(offer) &&
      this.now >= offer.start &&
      (offer.result?.team ?? team) === team
    );
  }

  mayAnswer(person, offer, result) {
    return (
      offer.status === 'resultPending' &&
      result === offer.result &&
      person !== result.person &&
      !manages(person, result.team) &&
      manages(person, opponentOf(offer, result.team))
    );
  }

  confirm(offer) {
    const { host, guest, result } = offer;
    const hostSets = result.sets.filter((set) => set.host > set.guest).length;
    const guestSets = result.sets.length - hostSets;
    for (const [team, won, lost, change] of [
      [host, hostSets, guestSets, scoreChange(host, guest, hostSets, guestSets)],
      [guest, guestSets, hostSets, scoreChange(guest, host, guestSets, hostSets)],
    ]) {
      team.score += change;
      team[won > lost ? 'wins' : 'losses'] += 1;
      team.setDifference += won - lost;
    }
    offer.status = 'confirmed';
  }

  mayLeave(person, team) {
    return !isLastManager(person, team);
  }

  mayDeleteAccount(person) {
    return this.teams.every((team) => this.mayLeave(person, team));
  }

  mayDeleteTeam(person, team) {
    return manages(person, team) && this.offersOf(team, 'booked', 'resultPending', 'disputed').length === 0;
  }

  deleteTeam(team) {
    for (const offer of this.offersOf(team, 'open')) offer.status = 'cancelled';
    team.roles.clear();
    team.isDeleted = true;
  }

  pass(ms) {
    this.now += ms;
    for (const offer of this.offers) {
      if (offer.status === 'open' && this.now >= offer.start) offer.status = 'cancelled';
      if (offer.status === 'booked' && this.now >= offer.start + TO_ENTER) offer.status = 'void';
    }
    this.offers
      .filter((offer) => offer.status === 'resultPending' && this.now >= offer.result.at + TO_ANSWER)
      .sort((a, b) => a.result.at - b.result.at)
      .forEach((offer) => this.confirm(offer));
  }
}
