import type { ReactNode } from 'react';

import { checkListingPlayers } from '@/domain/offer';
import { resources } from '@/lib/api/resources';
import { useForm } from '@/lib/hooks/useForm';
import { useNow } from '@/lib/hooks/useNow';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useReopenedWrite } from '@/lib/hooks/useOutbox';
import { useRead } from '@/lib/hooks/useRead';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { PlayerList } from '@/types/matches';

import { MatchForm, type SideProps } from './MatchForm';
import { changeOf, PlayerChecks, ticksOf, type Ticks } from './PlayerChecks';
import { Submit } from '../shell/FormBody';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

function Fields({ offer, teamId }: SideProps): ReactNode {
  const language = useLanguage();
  const writes = useOfferWrites();
  const reopened = useReopenedWrite<PlayerList>();
  const team = useRead(resources.team(teamId));
  const form = useForm({ players: {} as Ticks }, () => ({}), { typed: { players: ticksOf(reopened?.body) } });
  const problem = checkListingPlayers(offer, teamId, useNow());
  if (problem) return <Notice icon="lock-closed-outline" title={problem[language]} />;
  if (!team.data) return <NotLoaded {...team} />;

  const save = (): void =>
    form.submit(({ players }) => writes.savePlayers(offer, { teamId, ...changeOf(players) }));
  return (
    <>
      <PlayerChecks {...form.field('players')} teamId={teamId} offer={offer} />
      <Submit form={form} label={resultWords[language].savePlayers} onPress={save} />
    </>
  );
}

/** Lists a team's players after it has disputed a result, or the result has been confirmed. */
export function PlayersForm({ offerId }: { offerId: string }): ReactNode {
  return <MatchForm offerId={offerId} title={useWords(matchWords).players} Fields={Fields} />;
}
