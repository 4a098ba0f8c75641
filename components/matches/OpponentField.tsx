import { useMemo, useState, type ReactNode } from 'react';

import { NATIONWIDE, placeName } from '@/domain/regions';
import { findTeams } from '@/domain/search';
import { logoPath } from '@/domain/team';
import type { FieldState } from '@/lib/hooks/useForm';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useTable } from '@/lib/hooks/useRankings';
import { commonWords } from '@/lib/i18n/common';
import { resultWords } from '@/lib/i18n/results';
import { useLanguage } from '@/lib/i18n/words';

import { NoTable } from '../rankings/NoRows';
import { IconButton } from '../ui/Button';
import { Field } from '../ui/Field';
import { ListItem } from '../ui/ListItem';
import { Logo } from '../ui/Logo';
import { SearchBox } from '../ui/SearchBox';

const MAX_SUGGESTIONS = 5;

/** Finds a team by name in the table on the device, so it works with no signal. */
export function OpponentField({ value, onChange, error }: FieldState<string>): ReactNode {
  const language = useLanguage();
  const words = resultWords[language];
  const league = useTable()?.league;
  const { managedIds } = useMyTeams();
  const [query, setQuery] = useState('');
  const teams = league?.standings(NATIONWIDE).order;
  const found = useMemo(
    () =>
      query.trim() ? findTeams(teams ?? [], query).filter(({ id }) => !managedIds.includes(id)) : undefined,
    [teams, query, managedIds],
  );
  if (!league) return <NoTable />;

  const chosen = league.team(value);
  const clear = (
    <IconButton icon="close-circle" label={commonWords[language].clear} onPress={() => onChange('')} />
  );
  return (
    <Field
      label={words.opponent}
      error={error}
      hint={found?.length === 0 ? words.noOpponentFound : undefined}
    >
      {!chosen && <SearchBox label={words.findOpponent} value={query} onChange={setQuery} />}
      {(chosen ? [chosen] : found?.slice(0, MAX_SUGGESTIONS))?.map((team) => (
        <ListItem
          key={team.id}
          leading={<Logo team={{ ...team, logoUrl: logoPath(team.id, team.logoId) }} />}
          title={team.name}
          detail={placeName(team.districtCode, language)}
          {...(chosen ? { trailing: clear } : { onPress: () => onChange(team.id) })}
        />
      ))}
    </Field>
  );
}
