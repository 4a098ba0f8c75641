import type { ReactNode } from 'react';

import { koreaDay } from '@/domain/koreaTime';
import { checkDayPlayed, earliestDayToRecord } from '@/domain/offer';
import { OFFER_PROBLEMS } from '@/domain/offerProblems';
import { checkDayChosen } from '@/domain/required';
import type { Format } from '@/domain/sets';
import { useForm } from '@/lib/hooks/useForm';
import { useKeptOffers } from '@/lib/hooks/useKeptForOffline';
import type { MyMembership } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useReopenedWrite } from '@/lib/hooks/useOutbox';
import { useTable } from '@/lib/hooks/useRankings';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { useWords } from '@/lib/i18n/words';
import type { PlayedMatch } from '@/types/matches';

import { OpponentField } from './OpponentField';
import { changeOf, PlayerChecks, ticksOf, type Ticks } from './PlayerChecks';
import { checkTypedSets, playedSets, SetFields, typedSets, type TypedSets } from './SetFields';
import { ruleKey, ruleOf, TermsFields } from './TermsFields';
import { useTeamToActFor } from './useTeamToActFor';
import { FormPage, Submit } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { ManagersOnly } from '../team/NoTeam';
import { DayField } from '../ui/DayField';
import { Text } from '../ui/Text';

interface Values {
  opponentId: string;
  day: string;
  format: Format;
  rule: string;
  sets: TypedSets;
  players: Ticks;
}

const valuesOf = ({ opponentId = '', day = '', format = 'bo3', ...match }: Partial<PlayedMatch>): Values => ({
  ...{ opponentId, day, format },
  rule: ruleKey(match),
  sets: typedSets(match.sets),
  players: ticksOf(match),
});

function Fields({ team, refused }: { team: MyMembership; refused?: PlayedMatch }): ReactNode {
  const words = useWords(resultWords);
  const now = useNow();
  const writes = useOfferWrites();
  const league = useTable()?.league;
  const { teamId, teamName } = team;

  const form = useForm(
    valuesOf({ ...useKeptOffers(teamId)?.lastRule }),
    ({ opponentId, day, format, rule, sets }) => ({
      opponentId: league?.team(opponentId) ? null : OFFER_PROBLEMS.noOpponent,
      day: checkDayChosen(day) ?? checkDayPlayed(day, now),
      sets: checkTypedSets(sets, { format, ...ruleOf(rule) }),
    }),
    { typed: refused && valuesOf(refused) },
  );
  const terms = { format: form.values.format, ...ruleOf(form.values.rule) };
  const opponentName = league?.team(form.values.opponentId)?.name ?? words.opponent;

  const send = (): void =>
    form.submit(({ opponentId, day, sets, players }) =>
      writes.recordPlayed(
        {
          teamId,
          opponentId,
          day,
          ...terms,
          sets: playedSets(sets, terms.format),
          playerIds: changeOf(players).playerIds,
        },
        opponentName,
      ),
    );

  return (
    <>
      <Text tone="secondary">{words.recordingFor(teamName)}</Text>
      <OpponentField {...form.field('opponentId')} />
      <DayField
        {...form.field('day')}
        label={useWords(matchWords).date}
        earliest={earliestDayToRecord(now)}
        latest={koreaDay(now)}
      />
      <TermsFields format={form.field('format')} rule={form.field('rule')} />
      <SetFields {...form.field('sets')} names={{ host: teamName, guest: opponentName }} terms={terms} />
      <PlayerChecks {...form.field('players')} teamId={teamId} />
      <Submit form={form} label={words.send} onPress={send} />
    </>
  );
}

/** Records a match that was arranged outside the app, for the other team to confirm. */
export function PlayedForm(): ReactNode {
  const refused = useReopenedWrite<PlayedMatch>()?.body;
  const team = useTeamToActFor(refused?.teamId);
  return (
    <Frame title={useWords(resultWords).record}>
      <FormPage>{team ? <Fields team={team} refused={refused} /> : <ManagersOnly />}</FormPage>
    </Frame>
  );
}
