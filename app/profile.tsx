import type { ReactNode } from 'react';

import { ProfileForm } from '@/components/me/ProfileForm';
import { FormPage } from '@/components/shell/FormBody';
import { Frame } from '@/components/shell/Screen';
import { Loaded } from '@/components/ui/Loaded';
import { resources } from '@/lib/api/resources';
import { useRead } from '@/lib/hooks/useRead';
import { accountWords } from '@/lib/i18n/account';
import { useWords } from '@/lib/i18n/words';
import { goBack } from '@/lib/navigation';

export default function ProfileRoute(): ReactNode {
  const read = useRead(resources.me());
  return (
    <Frame title={useWords(accountWords).editProfile}>
      <FormPage>
        <Loaded read={read}>{(me) => <ProfileForm me={me} onSaved={() => goBack('/me')} />}</Loaded>
      </FormPage>
    </Frame>
  );
}
