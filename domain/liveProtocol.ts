/** Why the server closed a socket. Each is 4000 plus the HTTP status that means the same. */
export const CLOSE = {
  malformed: 4400,
  signedOut: 4401,
  tooSlowToSignIn: 4408,
  tooMany: 4429,
  tryAgain: 4503,
} as const;

/** What the app sends as a heartbeat, after its token. The server answers with its version. */
export const PING = 'ping';
