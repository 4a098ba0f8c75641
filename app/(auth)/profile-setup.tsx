import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignOutButton } from '@/components/me/AccountActions';
import { ProfileForm } from '@/components/me/ProfileForm';
import { FormPage } from '@/components/shell/FormBody';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { accountWords } from '@/lib/i18n/account';
import { useWords } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';

export default function ProfileSetupRoute(): ReactNode {
  const words = useWords(accountWords);
  const me = useMe();
  return (
    <FormPage>
      <View style={[layout.stack, { marginTop: space.gutter }]}>
        <Text variant="title" role="heading">
          {words.profileSetup}
        </Text>
        <Text tone="secondary">{words.profileHint}</Text>
      </View>
      {me && <ProfileForm me={me} />}
      <SignOutButton />
    </FormPage>
  );
}
