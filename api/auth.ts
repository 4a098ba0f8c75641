import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import { endSession } from '@/server/accounts/sessions';
import { CODE_WINDOW, requestCode, verifyCode } from '@/server/accounts/signIn';
import { viewMe } from '@/server/accounts/users';
import type { Core } from '@/server/core';
import { tooManyRequests } from '@/server/refusal';
import { RateLimit } from '@/server/util/rateLimit';
import { CodeAnswer, CodeRequest, CodeSent, SignedIn } from '@/types/accounts';
import { Nothing } from '@/types/common';

import { languageOf, type Api } from './plumbing/context';

/** A whole gym shares one address. */
const CODES_PER_ADDRESS = 100;
const GUESSES_PER_ADDRESS = 600;

/** One subscriber has a single IPv4 address, or a whole /64 of IPv6. */
function subscriberOf(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join() : ip;
}

export function authRoutes(api: Api, core: Core): void {
  function perAddress(most: number): (request: FastifyRequest) => Promise<void> {
    const limit = new RateLimit(most, CODE_WINDOW);
    return async ({ ip }) => {
      const wait = limit.take(subscriberOf(ip), core.database.clock());
      if (wait > 0) throw tooManyRequests(wait);
    };
  }

  api.post(
    '/auth/code',
    {
      config: { public: true },
      onRequest: perAddress(CODES_PER_ADDRESS),
      schema: { summary: 'Send a one-time code', body: CodeRequest, response: { 200: CodeSent } },
    },
    (request) => requestCode(core, request.body.contact, languageOf(request)),
  );

  api.post(
    '/auth/verify',
    {
      config: { public: true },
      onRequest: perAddress(GUESSES_PER_ADDRESS),
      schema: { summary: 'Trade a code for a session token', body: CodeAnswer, response: { 200: SignedIn } },
    },
    async ({ body }) => {
      const { token, userId } = await verifyCode(core, body);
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
