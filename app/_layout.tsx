import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { FormPage } from '@/components/shell/FormBody';
import { Routes } from '@/components/shell/Routes';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { currentAccount, startApp } from '@/lib/session';
import { useFontsSettled } from '@/lib/theme/fonts';
import { useSignal } from '@/store/signal';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const words = useWords(commonWords);
  return (
    <AppShell>
      <FormPage>
        <Notice icon="alert-circle-outline" title={words.crashedTitle}>
          <Button label={words.retry} onPress={() => void retry()} />
        </Notice>
      </FormPage>
    </AppShell>
  );
}

export default function RootLayout(): ReactNode {
  const account = useSignal(currentAccount);
  const areFontsSettled = useFontsSettled();
  useEffect(() => {
    if (currentAccount.get() === undefined) void startApp();
  }, []);
  return <AppShell>{account !== undefined && areFontsSettled && <Routes account={account} />}</AppShell>;
}
