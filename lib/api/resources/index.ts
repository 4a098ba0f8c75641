import { accountResources } from './account';
import { offerResources } from './offers';
import { recordResources } from './record';
import { teamResources } from './teams';
import { tournamentResources } from './tournaments';

export { offerPath } from './offers';
export type { Resource } from './resource';
export { teamPath } from './teams';
export { tournamentPath } from './tournaments';

/** Everything that the app reads. */
export const resources = {
  ...accountResources,
  ...teamResources,
  ...recordResources,
  ...offerResources,
  ...tournamentResources,
};
