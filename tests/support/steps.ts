import { setsFromText } from '@/domain/sets';

import { SWEEP } from './world';

/* Free of Vitest, so that the browser tests can use them too. */

/** Books or cancels as a team's manager, and gives the whole reply. */
export const attempt = (step, offer, team, person = team.manager) =>
  person.call('POST', `/offers/${offer.id}/${step}`, { teamId: team.id });

export const pageOf = (team) => team.manager.get(`/teams/${team.id}`);

/** Enters a result as a team's manager, and gives the whole reply. */
export const enter = (team, offerId, sets = SWEEP, fields = {}, person = team.manager) =>
  person.call('POST', `/offers/${offerId}/result`, { teamId: team.id, sets: setsFromText(sets), ...fields });

export const setDivision = (team, division) => team.manager.patch(`/teams/${team.id}`, { division });
