import { Share } from 'react-native';

/** Opens the browser's share sheet, or copies the text where it has none. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(message);
    return 'copied';
  }
  await Share.share({ message }).catch((error: Error) => {
    // A sheet that is closed without sharing rejects too.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
