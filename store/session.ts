import { createSignal } from './signal';

export interface Session {
  token: string;
  userId: string;
}

/** True from a 401 until the next sign-in, so that Sign-in can say why it is back. */
export const wasSignedOut = createSignal(false);

/** Whether the server has said that this app is too old for it. */
export const needsUpdate = createSignal(false);
