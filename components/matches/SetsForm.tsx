import type { ReactNode } from 'react';

import { setsToText } from '@/domain/sets';
import type { KnownOffer } from '@/lib/api/resources/offers';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { joined, useWords } from '@/lib/i18n/words';

import { PlayerChecks } from './PlayerChecks';
import { SetFields } from './SetFields';
import type { ResultForm } from './useResultForm';
import { Submit } from '../shell/FormBody';
import { Theirs } from '../ui/Field';
import { Text } from '../ui/Text';

interface Props extends ResultForm {
  offer: KnownOffer;
  teamId: string;
}

export function SetsForm({ offer, teamId, form, rival, send }: Props): ReactNode {
  const words = useWords(matchWords);
  return (
    <>
      <Text tone="secondary">{joined(words.formats[offer.format], words.rule(offer))}</Text>
      <SetFields
        {...form.field('sets')}
        names={{ host: offer.host.name, guest: offer.opponent?.name ?? '' }}
        terms={offer}
      />
      <Theirs>{rival && setsToText(rival.sets)}</Theirs>
      <PlayerChecks {...form.field('players')} teamId={teamId} offer={offer} />
      <Submit form={form} label={useWords(resultWords).send} onPress={send} />
    </>
  );
}
