import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isMostlyOverOneTeam } from '@/domain/narrow';
import type { Language } from '@/domain/problem';
import { placeName } from '@/domain/regions';
import { formatDate } from '@/lib/i18n/dates';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';
import type { NarrowRecord, Team, TeamChange } from '@/types/teams';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** The fact alone, with no accusation. */
export const narrowText = (record: NarrowRecord, language: Language): string =>
  isMostlyOverOneTeam(record)
    ? teamWords[language].winsOverOneTeam(record.winsOverOneTeam, record.wins)
    : teamWords[language].winsOverIsolatedTeams(record.winsOverIsolatedTeams, record.wins);

const changeText = ({ kind, former, changedAt }: TeamChange, language: Language): string =>
  kind === 'name'
    ? teamWords[language].formerName(former, formatDate(changedAt, language))
    : teamWords[language].formerHome(placeName(former, language), formatDate(changedAt, language));

/** What helps a reader judge how far the team's score can be trusted. */
export function TrustSigns({ team }: { team: Team }): ReactNode {
  const language = useLanguage();
  const signs = [
    team.narrowRecord && narrowText(team.narrowRecord, language),
    team.matchesPlayed > 0 &&
      teamWords[language].otherProvinces(team.matchesAgainstOtherProvinces, team.matchesPlayed),
    ...team.recentChanges.map((change) => changeText(change, language)),
  ];
  return signs.map(
    (sign, index) =>
      sign && (
        <View key={index} testID="trust-sign" style={layout.row}>
          <Icon name="information-circle" size={14} />
          <Text variant="meta" style={layout.grow}>
            {sign}
          </Text>
        </View>
      ),
  );
}
