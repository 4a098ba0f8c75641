import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { resources } from '@/lib/api/resources';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useTournamentWrites } from '@/lib/hooks/useTournamentWrites';
import { commonWords } from '@/lib/i18n/common';
import { tournamentWords } from '@/lib/i18n/tournaments';
import { useLanguage, useWords } from '@/lib/i18n/words';
import { goBack } from '@/lib/navigation';
import type { Tournament } from '@/types/tournaments';

import { BLANK_VALUES, checkValues, DAY_FIELDS, fromValues, toValues } from './tournamentValues';
import { FormPage, Submit } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { DayField } from '../ui/DayField';
import { Check, TextField } from '../ui/Field';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { provinceOptions } from '../ui/RegionFields';
import { SelectField } from '../ui/Select';
import { Text } from '../ui/Text';

function Fields({ tournament }: { tournament?: Tournament }): ReactNode {
  const language = useLanguage();
  const words = tournamentWords[language];
  const common = commonWords[language];
  const writes = useTournamentWrites();
  const form = useForm(tournament ? toValues(tournament) : BLANK_VALUES, checkValues, {
    toFields: fromValues,
  });

  const save = (): void =>
    form.submit(async (values, { changes, expected }) => {
      if (!tournament) return router.replace(`/tournament/${(await writes.create(fromValues(values))).id}`);
      await writes.edit(tournament.id, { ...changes, expected });
      goBack(`/tournament/${tournament.id}`);
    });

  return (
    <>
      <TextField {...form.field('name')} label={words.name} />
      <TextField {...form.field('organiser')} label={words.organiser} />
      <TextField {...form.field('venue')} label={words.venue} />
      <SelectField
        {...form.field('provinceCode')}
        label={common.province}
        options={[{ value: '', label: common.choose }, ...provinceOptions(language)]}
      />
      {DAY_FIELDS.map((field, index) => (
        <DayField
          key={field}
          {...form.field(field)}
          label={words[field]}
          near={form.values[DAY_FIELDS[index - 1] ?? field]}
        />
      ))}
      <TextField {...form.field('divisions')} label={words.divisions} hint={words.divisionsHint} multiline />
      <TextField {...form.field('fee')} label={words.fee} hint={words.feeHint} inputMode="numeric" />
      <TextField
        {...form.field('rulesText')}
        label={words.rules}
        hint={words.rulesHint}
        multiline
        style={{ minHeight: 220 }}
      />
      <View style={layout.stack}>
        <Check {...form.field('published')} label={words.published} />
        <Text variant="meta">{words.publishedHint}</Text>
      </View>
      <Submit form={form} label={common.save} onPress={save} />
    </>
  );
}

function Existing({ id }: { id: string }): ReactNode {
  return (
    <Loaded read={useRead(resources.tournament(id))}>
      {(tournament) => <Fields tournament={tournament} />}
    </Loaded>
  );
}

export function TournamentEdit({ tournamentId }: { tournamentId?: string }): ReactNode {
  const words = useWords(tournamentWords);
  const isCurator = useMe()?.role === 'curator';
  const editor = tournamentId ? <Existing id={tournamentId} /> : <Fields />;
  return (
    <Frame title={tournamentId ? words.edit : words.add}>
      <FormPage>
        {isCurator ? editor : <Notice icon="lock-closed-outline" title={words.curatorsOnly} />}
      </FormPage>
    </Frame>
  );
}
