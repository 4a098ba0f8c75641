import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';

import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';

export function TeamButtons({ look }: { look?: 'outline' }): ReactNode {
  const words = useWords(teamWords);
  return (
    <View style={layout.stack}>
      <Button look={look} label={words.create} onPress={() => router.push('/team/new')} />
      <Button look="outline" label={words.join} onPress={() => router.push('/team/find')} />
    </View>
  );
}

export function NoTeam(): ReactNode {
  const words = useWords(teamWords);
  return (
    <Notice icon="people-outline" title={words.noTeamTitle} hint={words.noTeamHint}>
      <TeamButtons />
    </Notice>
  );
}

export function ManagersOnly(): ReactNode {
  return <Notice icon="lock-closed-outline" title={useWords(teamWords).managersOnly} />;
}
