import { once } from 'node:events';

import { WebSocket } from 'ws';

/** Calls one server's API as one person, or as nobody. */
export function apiClient(baseUrl, token?) {
  async function call(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${baseUrl()}/api${path}`, {
      method,
      headers: {
        // A kept connection would be dead after a test restarts the server.
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJsonReply ? JSON.parse(text) : undefined,
    };
  }

  const succeeding = (method) => async (path, body?, headers?) => {
    const reply = await call(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path} gave ${reply.status}: ${reply.text}`);
    return reply.body;
  };

  /** A signed-in socket, with every message it has had and a promise of its close code. */
  async function socket(hello = {}) {
    const ws = new WebSocket(`${baseUrl().replace('http', 'ws')}/api/live`);
    const messages = [];
    ws.on('message', (data) => messages.push(JSON.parse(String(data))));
    const closed = new Promise((resolve) => ws.once('close', resolve));
    await once(ws, 'open');
    ws.send(JSON.stringify({ token, ...hello }));
    await Promise.race([once(ws, 'message'), closed]);
    return { ws, messages, closed };
  }

  return {
    token,
    socket,
    /** Gives the whole reply, whatever its status. The methods below give the body, and throw on a refusal. */
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
