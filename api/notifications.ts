import { listAlerts, markAlertsRead } from '@/server/alerts/inbox';
import { Alert, AlertsRead } from '@/types/alerts';
import { listOf, Nothing } from '@/types/common';

import { languageOf, type Api } from './plumbing/context';

export function notificationRoutes(api: Api): void {
  api.get(
    '/notifications',
    { schema: { summary: 'My newest 100 alerts', response: { 200: listOf(Alert) } } },
    async (request) => ({
      items: await listAlerts(request.caller.read(), request.caller.userId, languageOf(request)),
    }),
  );

  api.post(
    '/notifications/read',
    { schema: { summary: 'Mark alerts as read', body: AlertsRead, response: { 204: Nothing } } },
    async ({ caller, body }, reply) => {
      await caller.write((tx) => markAlertsRead(tx, caller.userId, body.upTo));
      return reply.code(204).send();
    },
  );
}
