import type { Me, ProfileEdit } from '@/types/accounts';

import { useAccount } from './useAccount';
import { resources } from '../api/resources';

export function useProfileWrites(): { edit: (edit: ProfileEdit) => Promise<void> } {
  const { reads, writes } = useAccount();
  return { edit: async (edit) => reads.put(resources.me(), await writes.send<Me>('PATCH', '/me', edit)) };
}
