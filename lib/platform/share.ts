import { Share } from 'react-native';

/** Opens the phone's share sheet. Closing it without sharing is no failure. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
