import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMyTeams } from '@/lib/hooks/useMe';
import { commonWords } from '@/lib/i18n/common';
import { homeWords } from '@/lib/i18n/home';
import { insightWords } from '@/lib/i18n/insights';
import { matchWords } from '@/lib/i18n/matches';
import { useLanguage } from '@/lib/i18n/words';

import { openMatches } from '../matches/openMatches';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Section } from '../ui/Section';

export function Shortcuts(): ReactNode {
  const language = useLanguage();
  const { tabs } = commonWords[language];
  const { chosen } = useMyTeams();
  return (
    <Section title={homeWords[language].shortcuts}>
      <View style={layout.wrap}>
        <Chip icon="podium-outline" label={tabs.rankings} onPress={() => router.navigate('/rankings')} />
        <Chip
          icon="people-outline"
          label={matchWords[language].views.board}
          onPress={() => openMatches('board')}
        />
        <Chip
          icon="trophy-outline"
          label={tabs.tournaments}
          onPress={() => router.navigate('/tournaments')}
        />
        {chosen?.role === 'manager' && (
          <Chip
            icon="analytics-outline"
            label={insightWords[language].title}
            onPress={() => router.push(`/team/${chosen.teamId}/insights`)}
          />
        )}
        <Chip icon="person-circle-outline" label={tabs.me} onPress={() => router.navigate('/me')} />
      </View>
    </Section>
  );
}
