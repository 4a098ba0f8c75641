import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { LOGO_TOO_LARGE, MAX_LOGO_BYTES } from '@/domain/team';
import { useAction } from '@/lib/hooks/useAction';
import { useTeamWrites } from '@/lib/hooks/useTeamWrites';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';
import { pickLogo } from '@/lib/platform/logoPicker';
import { ask } from '@/lib/question';
import type { Team } from '@/types/teams';

import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function LogoEditor({ team }: { team: Team }): ReactNode {
  const language = useLanguage();
  const words = teamWords[language];
  const { setLogo, removeLogo } = useTeamWrites();
  const { run, isBusy } = useAction();

  async function change(): Promise<void> {
    const picked = await pickLogo();
    if (picked.outcome === 'refused') {
      if (await ask({ title: words.photosTitle, hint: words.photosHint, action: words.openSettings }))
        await Linking.openSettings();
    } else if (picked.outcome === 'picked') {
      if (picked.bytes > MAX_LOGO_BYTES) throw new Error(LOGO_TOO_LARGE[language]);
      await setLogo(team.id, picked.form);
    }
  }
  const question = {
    title: words.removeLogoTitle,
    hint: words.removeLogoHint,
    action: words.removeLogo,
    isDestructive: true,
  };
  const remove = (): void => run(() => removeLogo(team), { question });

  return (
    <View style={layout.looseRow}>
      <Logo team={team} size="large" />
      <View style={[layout.grow, layout.tight]}>
        <Button look="outline" label={words.changeLogo} isBusy={isBusy} onPress={() => run(change)} />
        <Text variant="meta">{words.logoHint}</Text>
        {team.logoUrl && <Button look="text" label={words.removeLogo} isDisabled={isBusy} onPress={remove} />}
      </View>
    </View>
  );
}
