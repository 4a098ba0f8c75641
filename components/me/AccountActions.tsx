import type { ReactNode } from 'react';

import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { accountWords } from '@/lib/i18n/account';
import { useWords } from '@/lib/i18n/words';
import { ask } from '@/lib/question';
import { deleteAccount, signOut } from '@/lib/session';

import { Button } from '../ui/Button';

export function SignOutButton(): ReactNode {
  const words = useWords(accountWords);
  const account = useAccount();

  async function leave(): Promise<void> {
    const unsent = account.writes.outbox.waiting.get().length;
    const question = {
      title: words.unsentTitle,
      hint: words.unsentHint(unsent),
      action: words.signOut,
      isDestructive: true,
    };
    if (unsent === 0 || (await ask(question))) await signOut(account);
  }
  return <Button look="outline" label={words.signOut} onPress={() => void leave()} />;
}

export function DeleteAccountButton(): ReactNode {
  const words = useWords(accountWords);
  const account = useAccount();
  const { run, isBusy } = useAction();
  const question = {
    title: words.deleteTitle,
    hint: words.deleteHint,
    action: words.deleteAccount,
    isDestructive: true,
  };
  return (
    <Button
      look="text"
      label={words.deleteAccount}
      isBusy={isBusy}
      onPress={() => run(() => deleteAccount(account), { question })}
    />
  );
}
