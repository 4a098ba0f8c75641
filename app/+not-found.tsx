import type { ReactNode } from 'react';

import { FormPage } from '@/components/shell/FormBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { takeLink } from '@/lib/links';
import { startAt } from '@/lib/navigation';

export default function NotFoundRoute(): ReactNode {
  const words = useWords(commonWords);
  async function goHome(): Promise<void> {
    // Or signing in would lead back here.
    await takeLink();
    startAt();
  }
  return (
    <FormPage>
      <Notice icon="compass-outline" title={words.noPageTitle}>
        <Button label={words.goHome} onPress={() => void goHome()} />
      </Notice>
    </FormPage>
  );
}
