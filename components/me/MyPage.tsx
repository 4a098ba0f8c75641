import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { contactAsWritten } from '@/domain/profile';
import { placeName } from '@/domain/regions';
import { resources } from '@/lib/api/resources';
import { useMyTeams, type MyMembership } from '@/lib/hooks/useMe';
import { usePagedRead, useRead } from '@/lib/hooks/useRead';
import { accountWords } from '@/lib/i18n/account';
import { commonWords } from '@/lib/i18n/common';
import { formatDate } from '@/lib/i18n/dates';
import { moderationWords } from '@/lib/i18n/moderation';
import { teamWords } from '@/lib/i18n/teams';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import type { Me } from '@/types/accounts';

import { DeleteAccountButton, SignOutButton } from './AccountActions';
import { TeamSwitcher } from './TeamSwitcher';
import { LanguageChips } from '../auth/LanguageChips';
import { PrivacyLink } from '../auth/PrivacyLink';
import { OfferRow } from '../matches/OfferRow';
import { Screen } from '../shell/Screen';
import { TeamButtons } from '../team/NoTeam';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { ListItem } from '../ui/ListItem';
import { Loaded, NotLoaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function ProfileCard({ me }: { me: Me }): ReactNode {
  const language = useLanguage();
  const words = accountWords[language];
  const position = commonWords[language].positions[me.position];
  return (
    <Card>
      <Text variant="cardTitle">{me.nickname}</Text>
      <Text>
        {joined(
          position,
          words.years(me.yearsPlayed),
          me.districtCode && placeName(me.districtCode, language),
          me.vbti,
        )}
      </Text>
      <Text variant="meta">{words.contactPrivate(contactAsWritten(me.contact ?? ''))}</Text>
      <Button look="outline" label={words.editProfile} onPress={() => router.push('/profile')} />
    </Card>
  );
}

function MembershipItem({ teamId, teamName, teamGone, role, joinedAt, leftAt }: MyMembership): ReactNode {
  const language = useLanguage();
  const words = accountWords[language];
  const team = teamWords[language];
  return (
    <ListItem
      title={teamName}
      detail={
        joinedAt
          ? joined(
              words.joined(formatDate(joinedAt, language)),
              leftAt && words.left(formatDate(leftAt, language)),
              teamGone && words.teamGone,
            )
          : team.pending
      }
      trailing={
        joinedAt && !leftAt ? (
          <Pill label={team[role]} tone={role === 'manager' ? 'accent' : 'secondary'} />
        ) : undefined
      }
      onPress={teamGone ? undefined : () => router.push(`/team/${teamId}`)}
    />
  );
}

/** Newest first within each half. */
const currentFirst = (memberships: MyMembership[]): MyMembership[] =>
  [...memberships].reverse().sort((a, b) => Number(a.leftAt !== null) - Number(b.leftAt !== null));

export function MyPage(): ReactNode {
  const language = useLanguage();
  const words = accountWords[language];
  const read = useRead(resources.me());
  const matches = usePagedRead(resources.myMatches);
  const { active } = useMyTeams();
  const me = read.data;

  return (
    <Screen isTab title={useWords(commonWords).tabs.me}>
      {me ? <ProfileCard me={me} /> : <NotLoaded {...read} />}
      {me?.role === 'curator' && (
        <ListItem
          icon="shield-checkmark-outline"
          title={moderationWords[language].reviewList}
          onPress={() => router.push('/curator/disputes')}
        />
      )}
      {active.length > 1 && (
        <Section title={words.myTeam}>
          <TeamSwitcher />
        </Section>
      )}
      <Section title={words.language}>
        <LanguageChips />
      </Section>
      {me && (
        <Section title={words.memberships} whenEmpty={words.noMemberships}>
          {currentFirst(me.memberships).map((membership) => (
            <MembershipItem key={membership.id} {...membership} />
          ))}
        </Section>
      )}
      <TeamButtons look="outline" />
      <Section title={words.matchesPlayed}>
        <Loaded read={matches}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((match) => <OfferRow key={match.id + match.teamId} offer={match} />)
            ) : (
              <Text tone="secondary">{words.noMatches}</Text>
            )
          }
        </Loaded>
      </Section>
      <Section title={words.account}>
        <SignOutButton />
        <DeleteAccountButton />
        <PrivacyLink />
      </Section>
    </Screen>
  );
}
