import { HOUR } from '@/domain/koreaTime';

import { deviceStorage } from './offline/storage';

/** Stored, because a phone's browser may reload the page while its owner fetches the code. */
const LINK_KEY = 'link';
const LINK_LIFE = HOUR;
/** Pages that someone passes on the way in, and is not to be sent back to. */
const ENTRY_PATH = /^\/(sign-in|profile-setup|privacy)?\/?(\?|$)/;
/** A web address, Expo Go's `exp://host/--/`, or the app's own scheme, which has no host. */
const LINK_START = /^(?:(?:https?|exps?):\/\/[^/?#]*(?:\/--)?|[\w.+-]+:)\/*/i;

export const pathOfLink = (url: string): string => `/${url.replace(LINK_START, '').replace(/#.*/, '')}`;

/** Keeps a link that cannot be opened until its reader has signed in. */
export async function holdLink(url: string | null): Promise<void> {
  const path = pathOfLink(url ?? '');
  if (!ENTRY_PATH.test(path)) await deviceStorage.write(LINK_KEY, { path, at: Date.now() });
}

/** The path of the held link, once. */
export async function takeLink(): Promise<string | undefined> {
  const link = await deviceStorage.read<{ path: string; at: number }>(LINK_KEY);
  if (link) await deviceStorage.remove([LINK_KEY]);
  return link && Date.now() - link.at < LINK_LIFE ? link.path : undefined;
}
