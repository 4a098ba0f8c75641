import { create, type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { isOnline } from '@/store/connection';
import { language } from '@/store/language';
import type { RefusalBody } from '@/types/common';

import { commonWords } from '../i18n/common';
import { wordsNow } from '../i18n/words';
import { SERVER_ORIGIN } from '../platform/server';

const TIMEOUT_MS = 15_000;

const http = create({ baseURL: `${SERVER_ORIGIN}/api`, timeout: TIMEOUT_MS, validateStatus: null });

/** A call that failed, with a message fit to show. `status` is 0 when the server gave no answer. */
export class CallError extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }

  /** The server considered the request and said no, so sending it again would change nothing. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && this.status !== 401 && this.status !== 429;
  }
}

export type Send = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

function noAnswer(code: 'timedOut' | 'unreachable'): CallError {
  isOnline.set(false);
  return new CallError(0, { code, message: wordsNow(commonWords)[code] });
}

/** A proxy's error page or a Wi-Fi login page is an answer, but not the server's. */
const isFromServer = ({ status, data }: AxiosResponse): boolean =>
  status === 204 ||
  status === 304 ||
  (typeof data === 'object' && data !== null && (status < 400 || 'message' in data));

/** Gives the reply's body, or null for "no content" and "not modified". */
export async function call<Reply>(request: AxiosRequestConfig, token?: string): Promise<Reply> {
  const headers = {
    'Accept-Language': language.get(),
    Authorization: token && `Bearer ${token}`,
    ...request.headers,
  };
  const response = await http.request({ ...request, headers }).catch((error: AxiosError) => {
    throw noAnswer(error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timedOut' : 'unreachable');
  });
  if (!isFromServer(response)) throw noAnswer('unreachable');
  isOnline.set(true);
  if (response.status >= 400) throw new CallError(response.status, response.data as RefusalBody);
  return (response.data || null) as Reply;
}

/** A path with its query, leaving out what is unset. */
export function withQuery(path: string, query: Record<string, string | number | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
