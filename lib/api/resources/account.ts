import type { Me } from '@/types/accounts';
import type { Alert } from '@/types/alerts';
import type { List } from '@/types/common';

import type { Resource } from './resource';

export const accountResources = {
  me: (): Resource<Me> => ({ path: '/me', topics: ['me'] }),
  alerts: (): Resource<List<Alert>> => ({ path: '/notifications', topics: ['alerts'] }),
};
