import type { ReactNode } from 'react';

import { checkAnswering, checkEntering } from '@/domain/offer';
import { resources } from '@/lib/api/resources';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { matchWords } from '@/lib/i18n/matches';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { OfferDetail } from '@/types/matches';

import { AnswerForm } from './AnswerForm';
import { useMySide } from './MatchActions';
import { SetsForm } from './SetsForm';
import { FormPage } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { ManagersOnly } from '../team/NoTeam';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

/** If the other team enters its result first, this turns from the sets into Confirm and Dispute. */
function Step({ offer }: { offer: OfferDetail }): ReactNode {
  const language = useLanguage();
  const now = useNow();
  const teamId = useMySide(offer);
  const { managedIds } = useMyTeams();
  if (!teamId) return <ManagersOnly />;
  if (offer.result && !checkAnswering(offer, teamId, managedIds))
    return <AnswerForm offer={offer} result={offer.result} teamId={teamId} />;

  const problem = checkEntering(offer, teamId, now);
  return problem ? (
    <Notice icon="checkmark-done" title={matchWords[language].nothingToDo} hint={problem[language]} />
  ) : (
    <SetsForm offer={offer} teamId={teamId} />
  );
}

export function ResultEntry({ offerId }: { offerId: string }): ReactNode {
  const read = useRead(resources.offer(offerId));
  return (
    <Frame title={useWords(matchWords).result}>
      <FormPage>
        <Loaded read={read}>{(offer) => <Step offer={offer} />}</Loaded>
      </FormPage>
    </Frame>
  );
}
