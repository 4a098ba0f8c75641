import { z } from 'zod';

import { ALERT_KINDS } from '@/domain/alerts';

import { Day, Id, Time } from './common';

export const Alert = z.object({
  id: z.number().describe("Rises within one person's inbox"),
  kind: z.enum(ALERT_KINDS),
  subject: z.string(),
  targetId: Id,
  deadline: Day.nullable(),
  day: Day.nullable().describe("The day of the match, or a tournament's first"),
  message: z.string().describe('The alert as a sentence, in the language of the request'),
  createdAt: Time,
  read: z.boolean(),
});
export type Alert = z.infer<typeof Alert>;

export const AlertsRead = z.object({ upTo: z.int32().describe('The newest alert that was seen') });
export type AlertsRead = z.infer<typeof AlertsRead>;
