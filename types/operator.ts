import { z } from 'zod';

export const Operator = z.object({
  name: z.string().nullable().describe('Null where the server has no OPERATOR_NAME'),
  contact: z.string().nullable(),
});
export type Operator = z.infer<typeof Operator>;
