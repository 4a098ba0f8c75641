import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TEAM_PARTS } from '@/domain/moderation';
import { resources } from '@/lib/api/resources';
import { useAction } from '@/lib/hooks/useAction';
import { useForm } from '@/lib/hooks/useForm';
import { useModerationWrites } from '@/lib/hooks/useModerationWrites';
import { useRead } from '@/lib/hooks/useRead';
import { useTeamWrites } from '@/lib/hooks/useTeamWrites';
import { commonWords } from '@/lib/i18n/common';
import { moderationWords } from '@/lib/i18n/moderation';
import { teamWords } from '@/lib/i18n/teams';
import { joined, useWords } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import type { TeamCase } from '@/types/moderation';

import { Remedy } from './Remedy';
import { Submit } from '../shell/FormBody';
import { Screen } from '../shell/Screen';
import { DivisionField } from '../team/DivisionField';
import { Card } from '../ui/Card';
import { Chip, Pill } from '../ui/Chip';
import { Check } from '../ui/Field';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Logo } from '../ui/Logo';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  team: TeamCase;
}

function Resets({ team }: Props): ReactNode {
  const words = useWords(moderationWords);
  const { resetTeam } = useModerationWrites();
  const seen = { name: { name: team.name }, logo: { logoUrl: team.logoUrl }, intro: { intro: team.intro } };
  const has = { name: true, logo: team.logoUrl !== null, intro: team.intro !== '' };
  return (
    <View style={layout.wrap}>
      {TEAM_PARTS.filter((part) => has[part]).map((part) => (
        <Remedy
          key={part}
          label={words.reset[part]}
          hint={words.resetHints[part]}
          apply={({ reason }) => resetTeam(team.id, { part, reason, expected: seen[part] })}
        />
      ))}
    </View>
  );
}

function DivisionForm({ team }: Props): ReactNode {
  const words = useWords(moderationWords);
  const { edit } = useTeamWrites();
  const form = useForm({ division: team.division }, () => ({}));
  const save = (): void =>
    form.submit(async (_values, { changes, expected }) => {
      await edit(team.id, { ...changes, expected });
      showToast(words.done);
    });
  return (
    <>
      <DivisionField {...form.field('division')} />
      {form.isDirty && <Submit form={form} label={words.changeDivision} onPress={save} />}
    </>
  );
}

function Person({ person, canAct }: { person: TeamCase['people'][number]; canAct: boolean }): ReactNode {
  const words = useWords(moderationWords);
  const roles = useWords(teamWords);
  const { noName } = useWords(commonWords);
  const { block, unblock } = useModerationWrites();
  const { run } = useAction();
  const { userId, isBlocked } = person;
  const nickname = person.nickname ?? noName;
  const question = { title: nickname, hint: words.unblockHint, action: words.unblock };

  return (
    <Card testID="person">
      <View style={[layout.wrap, layout.spread]}>
        <View style={layout.shrink}>
          <Text variant="row">{nickname}</Text>
          <Text variant="meta">
            {joined(person.isManager ? roles.manager : roles.member, !person.isPresent && words.former)}
          </Text>
        </View>
        {isBlocked && <Pill label={words.blocked} tone="down" />}
        {canAct &&
          (isBlocked ? (
            <Chip label={words.unblock} onPress={() => run(() => unblock(userId), { question })} />
          ) : (
            <Remedy
              label={words.block}
              hint={words.blockHint(nickname)}
              apply={(why) => block(userId, why)}
            />
          ))}
      </View>
    </Card>
  );
}

/** For a team that is already gone, all that is left to do is void its matches. */
function Removal({ team }: Props): ReactNode {
  const words = useWords(moderationWords);
  const { removeTeam } = useModerationWrites();
  const [isVoiding, setIsVoiding] = useState(false);
  const { id, name, isGone, matchesPlayed } = team;
  if (isGone && matchesPlayed === 0) return null;

  return (
    <Section title={words.removal}>
      <View style={layout.wrap}>
        <Remedy
          key={String(isGone)}
          label={isGone ? words.voidOnly(matchesPlayed) : words.remove}
          hint={isGone ? words.voidHint : words.removeHint(name)}
          apply={({ reason }) => removeTeam(id, { reason, voidMatches: isGone || isVoiding })}
        >
          {!isGone && matchesPlayed > 0 && (
            <>
              <Check label={words.voidMatches(matchesPlayed)} value={isVoiding} onChange={setIsVoiding} />
              {isVoiding && <Text variant="meta">{words.voidHint}</Text>}
            </>
          )}
        </Remedy>
      </View>
    </Section>
  );
}

function Tools({ team }: Props): ReactNode {
  const words = useWords(moderationWords);
  const canAct = !team.isOwnTeam;
  return (
    <>
      <Card>
        <View style={layout.looseRow}>
          <Logo team={team} size="card" />
          <View style={layout.grow}>
            <Text variant="cardTitle">{team.name}</Text>
            {team.isGone && <Text tone="warning">{words.gone}</Text>}
          </View>
        </View>
        {team.intro ? <Text selectable>{team.intro}</Text> : null}
        {canAct ? !team.isGone && <Resets team={team} /> : <Text variant="meta">{words.ownTeam}</Text>}
      </Card>
      {!team.isGone && <DivisionForm team={team} />}
      {canAct && <Removal team={team} />}
      <Section title={words.people} whenEmpty={words.nobody}>
        {team.people.map((person) => (
          <Person key={person.userId} person={person} canAct={canAct} />
        ))}
      </Section>
    </>
  );
}

export function TeamTools({ teamId }: { teamId: string }): ReactNode {
  const read = useRead(resources.teamCase(teamId));
  return (
    <Screen title={useWords(moderationWords).tools}>
      <Loaded read={read}>{(team) => <Tools team={team} />}</Loaded>
    </Screen>
  );
}
