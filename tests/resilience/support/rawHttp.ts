import { once } from 'node:events';
import { connect } from 'node:net';

import { onTestFinished } from 'vitest';

/** Sends a request's head alone, and leaves its body, honest or not, to the test. */
export async function openRequest(url, line, headers) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  // A server that has refused may hang up on the rest of the body.
  socket.on('error', () => undefined);
  await once(socket, 'connect');
  const fields = Object.entries({ host: 'localhost', ...headers }).map((field) => field.join(': '));
  socket.write([`${line} HTTP/1.1`, ...fields, '', ''].join('\r\n'));

  /** The reply's status, or null if the connection ends without one. */
  const status = new Promise((resolve) => {
    socket.once('data', (data) => resolve(Number(String(data).split(' ')[1])));
    socket.once('close', () => resolve(null));
  });
  return { socket, status };
}

export const bearer = ({ token }) => ({ authorization: `Bearer ${token}` });

export const MULTIPART = { 'content-type': 'multipart/form-data; boundary=cut' };
export const FILE_START =
  '--cut\r\ncontent-disposition: form-data; name="logo"; filename="logo.png"\r\ncontent-type: image/png\r\n\r\n';
export const FILE_END = '\r\n--cut--\r\n';
