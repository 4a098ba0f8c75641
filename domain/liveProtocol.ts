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

/** Every signed-in reply names the log position that it is at least as new as. */
export const POSITION_HEADER = 'log-position';

/** These keep a watch within one socket message. */
export const MAX_WATCHED_TOPICS = 60;
export const MAX_TOPIC_LENGTH = 32;
export const MAX_WATCHED_OFFERS = 80;
export const MAX_WATCHED_REACHES = 6;
export const MAX_SOCKET_MESSAGE_BYTES = 8 * 1024;
