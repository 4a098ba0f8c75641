import { create, type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { APP_FORMAT, APP_FORMAT_HEADER } from '@/domain/appFormat';
import { isOnline } from '@/store/connection';
import { language } from '@/store/language';
import { needsUpdate } from '@/store/session';
import type { RefusalBody } from '@/types/common';

import { commonWords } from '../i18n/common';
import { wordsNow } from '../i18n/words';
import { SERVER_ORIGIN } from '../platform/server';

const TIMEOUT_MS = 15_000;
/** An upload takes as long as it needs, and is given up only when nothing has moved for this long. */
const UPLOAD_STALL_MS = 30_000;
/** Signed out, too old an app, and too many requests: each can pass, with the request left as it is. */
const PASSING_STATUSES = [401, 426, 429];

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
    return this.status >= 400 && this.status < 500 && !PASSING_STATUSES.includes(this.status);
  }
}

export interface ApiRequest extends AxiosRequestConfig {
  onHeaders?: (headers: AxiosResponse['headers']) => void;
}

export type Send = <Reply>(request: ApiRequest) => Promise<Reply>;

function noAnswer(code: 'timedOut' | 'unreachable' | 'uploadStalled', isLinkDown = true): CallError {
  if (isLinkDown) isOnline.set(false);
  return new CallError(0, { code, message: wordsNow(commonWords)[code] });
}

const request = (config: AxiosRequestConfig): Promise<AxiosResponse> =>
  http.request(config).catch(({ code }: AxiosError) => {
    const isLate = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    throw noAnswer(isLate ? 'timedOut' : 'unreachable', code !== 'ERR_CANCELED');
  });

async function upload(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function keepWaiting(): void {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), UPLOAD_STALL_MS);
  }
  keepWaiting();
  try {
    return await http.request({ ...config, timeout: 0, signal: stall.signal, onUploadProgress: keepWaiting });
  } catch {
    throw noAnswer('uploadStalled');
  } finally {
    clearTimeout(timer);
  }
}

/** `invalid_request` describes a schema to a programmer, and is no message for a person. */
const readable = (body: RefusalBody): RefusalBody =>
  body.code === 'invalid_request' ? { ...body, message: wordsNow(commonWords).invalidRequest } : body;

/** A proxy's error page or a Wi-Fi login page is an answer, but not the server's. */
const isFromServer = ({ status, data }: AxiosResponse): boolean =>
  status === 204 ||
  status === 304 ||
  (typeof data === 'object' && data !== null && (status < 400 || 'message' in data));

/** Gives the reply's body, or null for "no content" and "not modified". */
export async function call<Reply>({ onHeaders, ...config }: ApiRequest, token?: string): Promise<Reply> {
  const headers = {
    'Accept-Language': language.get(),
    Authorization: token && `Bearer ${token}`,
    [APP_FORMAT_HEADER]: APP_FORMAT,
    ...config.headers,
  };
  const response = await (config.data instanceof FormData ? upload : request)({ ...config, headers });
  if (!isFromServer(response)) throw noAnswer('unreachable');
  isOnline.set(true);
  onHeaders?.(response.headers);
  if (response.status === 426) needsUpdate.set(true);
  if (response.status >= 400) throw new CallError(response.status, readable(response.data as RefusalBody));
  return (response.data || null) as Reply;
}

const randomPart = (): string => Math.random().toString(36).slice(2);

export const newIdempotencyKey = (): string => randomPart() + randomPart();

/** A path with its query, leaving out what is unset. */
export function withQuery(path: string, query: Record<string, string | number | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
