import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { divisionName, type Division } from '@/domain/division';
import { NATIONWIDE, placeName } from '@/domain/regions';
import { useAccount } from '@/lib/hooks/useAccount';
import { rankingWords } from '@/lib/i18n/rankings';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';
import { useSignal } from '@/store/signal';

import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

/** The device has no table: it is loading, or says why not. It never claims that there are no teams. */
export function NoTable(): ReactNode {
  const { rankings } = useAccount();
  return <NotLoaded error={useSignal(rankings.error)} refresh={() => rankings.refresh()} />;
}

interface Props {
  scopeCode: string;
  division?: Division | null;
  query: string;
  /** Turns to the list of everybody, nationwide. */
  onWiden?: () => void;
}

/** There is a table, and this search or list has nobody in it. */
export function NoRows({ scopeCode, division, query, onWiden }: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const isRegion = scopeCode !== NATIONWIDE;
  const place = isRegion ? placeName(scopeCode, language) : undefined;
  return query.trim() ? (
    <Notice icon="search" title={words.noMatchTitle(query.trim())} hint={words.noMatchHint}>
      {(isRegion || division) && onWiden && (
        <Button
          look="outline"
          label={division ? words.searchEverybody : words.searchNationwide}
          onPress={onWiden}
        />
      )}
    </Notice>
  ) : (
    <Notice
      icon="podium-outline"
      title={words.emptyTitle(place, division ? divisionName(division, language) : undefined)}
      hint={words.emptyHint}
    >
      <Button
        label={teamWords[language].create}
        onPress={() => router.push(`/team/new?code=${scopeCode}&division=${division ?? ''}`)}
      />
    </Notice>
  );
}
