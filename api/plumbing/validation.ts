import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import type { Problem } from '@/domain/problem';
import { Refusal } from '@/server/refusal';

import { malformed } from './refusals';

/** A broken domain rule speaks for itself; any other issue is a fault in the calling program. */
function refusalFor(issue: z.core.$ZodIssue): Refusal {
  const problem = issue.code === 'custom' ? (issue.params?.problem as Problem | undefined) : undefined;
  return problem
    ? new Refusal(400, problem)
    : malformed(`${issue.path.join('.') || 'body'}: ${issue.message}`);
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const parsed = schema.safeParse(data ?? {});
    return parsed.success
      ? { value: parsed.data }
      : { error: refusalFor(parsed.error.issues[0] as z.core.$ZodIssue) };
  };
