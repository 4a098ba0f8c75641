import type { ReactNode } from 'react';

import { checkEntering } from '@/domain/offer';
import { setsToText } from '@/domain/sets';
import { useNow } from '@/lib/hooks/useNow';
import { resultWords } from '@/lib/i18n/results';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { Offer } from '@/types/matches';

import { AnswerForm } from './AnswerForm';
import { MatchForm, type SideProps } from './MatchForm';
import { filledRows, type TypedSets } from './SetFields';
import { SetsForm } from './SetsForm';
import { useResultForm } from './useResultForm';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Sets that can no longer be sent stay in view, to compare with the result that stands. */
function Typed({ sets, offer: { format, result, status } }: { sets: TypedSets; offer: Offer }): ReactNode {
  const words = useWords(resultWords);
  const text = filledRows(sets, format)
    .map(({ host, guest }) => `${host.trim()}-${guest.trim()}`)
    .join(' ');
  if (!text) return null;
  return (
    <Card testID="typed-sets">
      <Text variant="meta">{words.youTyped}</Text>
      <Text variant="figure" selectable>
        {text}
      </Text>
      {result && status === 'resultPending' && (
        <Text tone="secondary">
          {text === setsToText(result.sets) ? words.sameFigures : words.otherFigures}
        </Text>
      )}
    </Card>
  );
}

/** If the other team enters its result first, this turns from the sets into Confirm and Dispute. */
function Step({ offer, teamId }: SideProps): ReactNode {
  const language = useLanguage();
  const problem = checkEntering(offer, teamId, useNow());
  const entry = useResultForm(offer, teamId);
  if (!problem) return <SetsForm {...entry} offer={offer} teamId={teamId} />;

  const { values, isDirty } = entry.form;
  return (
    <>
      {isDirty && <Typed sets={values.sets} offer={offer} />}
      {offer.result && offer.result.enteredBy !== teamId ? (
        <AnswerForm offer={offer} result={offer.result} teamId={teamId} ticked={values.players} />
      ) : (
        <Notice icon="checkmark-done" title={resultWords[language].nothingToDo} hint={problem[language]} />
      )}
    </>
  );
}

export function ResultEntry({ offerId }: { offerId: string }): ReactNode {
  return <MatchForm offerId={offerId} title={useWords(resultWords).title} Fields={Step} />;
}
