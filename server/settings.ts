import { z } from 'zod';

import { BodyTemplate, GatewayHeaders, GoodReply } from './accounts/smsSettings';
import { SetupError } from './refusal';

const SWITCH_WORDS = /^(on|off|true|false|yes|no|0|1)$/i;

const Variables = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.string().optional(),
    SMS_WEBHOOK_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }).optional(),
    SMS_WEBHOOK_HEADERS: GatewayHeaders.optional(),
    SMS_WEBHOOK_BODY: BodyTemplate.prefault('{"to": "{{to}}", "text": "{{text}}"}'),
    SMS_WEBHOOK_SUCCESS: GoodReply.optional(),
    CODES_PER_DAY: z.coerce.number().int().min(1).default(2000),
    OPERATOR_NAME: z.string().trim().max(200).optional(),
    OPERATOR_CONTACT: z.string().trim().max(254).optional(),
    RATE_LIMIT: z.coerce.number().int().min(1).default(600),
    TRUST_PROXY: z
      .string()
      .transform((value) => (SWITCH_WORDS.test(value) ? Number(z.stringbool().parse(value)) : Number(value)))
      .pipe(z.int('expected on, off or the number of proxies').min(0))
      .default(0),
    NODE_ENV: z.string().optional(),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Settings = z.infer<typeof Variables>;

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = Variables.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  throw new SetupError(
    parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
