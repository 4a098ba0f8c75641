import { createSignal } from './signal';

/** Whether the server answered last time. Failed calls and a missed heartbeat clear it. */
export const isOnline = createSignal(true);
