import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import { CODE_WINDOW } from '@/server/accounts/codeCaps';
import { endSession } from '@/server/accounts/sessions';
import { SignIn } from '@/server/accounts/signIn';
import { viewMe } from '@/server/accounts/users';
import type { Core } from '@/server/core';
import { tooManyRequests } from '@/server/refusal';
import type { Settings } from '@/server/settings';
import { RateLimit } from '@/server/util/rateLimit';
import { CodeAnswer, CodeRequest, CodeSent, SignedIn } from '@/types/accounts';
import { Nothing } from '@/types/common';
import { Operator } from '@/types/operator';

import { languageOf, type Api } from './plumbing/context';

/** A whole gym shares one address. */
const CODES_PER_ADDRESS = 100;
const GUESSES_PER_ADDRESS = 600;

/** One subscriber has a single IPv4 address, or a whole /64 of IPv6. */
function subscriberOf(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join() : ip;
}

export function authRoutes(api: Api, core: Core, settings: Settings): void {
  const signIn = new SignIn(core, settings);

  function perAddress(max: number): (request: FastifyRequest) => Promise<void> {
    const limit = new RateLimit(max, CODE_WINDOW);
    return async ({ ip }) => {
      const wait = limit.take(subscriberOf(ip), core.database.clock());
      if (wait > 0) throw tooManyRequests(wait);
    };
  }

  api.get(
    '/operator',
    {
      config: { public: true },
      schema: { summary: 'Who runs this server, for the privacy page', response: { 200: Operator } },
    },
    async () => ({ name: settings.OPERATOR_NAME ?? null, contact: settings.OPERATOR_CONTACT ?? null }),
  );

  api.post(
    '/auth/code',
    {
      config: { public: true },
      onRequest: perAddress(CODES_PER_ADDRESS),
      schema: { summary: 'Send a one-time code', body: CodeRequest, response: { 200: CodeSent } },
    },
    (request) => signIn.requestCode(request.body.contact, subscriberOf(request.ip), languageOf(request)),
  );

  api.post(
    '/auth/verify',
    {
      config: { public: true },
      onRequest: perAddress(GUESSES_PER_ADDRESS),
      schema: { summary: 'Trade a code for a session token', body: CodeAnswer, response: { 200: SignedIn } },
    },
    async ({ body, headers }) => {
      const { token, userId } = await signIn.verifyCode(body, headers['idempotency-key']?.toString());
      return { token, user: await viewMe(core.database.reader(), userId) };
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 204: Nothing } } },
    async ({ caller }, reply) => {
      await caller.write((tx) => endSession(tx, caller));
      return reply.code(204).send();
    },
  );
}
