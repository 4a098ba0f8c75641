import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HOUR, koreaDay, MINUTE, startOfDay, toIso } from '@/domain/koreaTime';
import { checkStart, OFFER_NOTE, VENUE } from '@/domain/offer';
import { checkDistrict, provinceOf } from '@/domain/regions';
import { checkDayChosen } from '@/domain/required';
import { FORMATS, type Format } from '@/domain/sets';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { useMe, useMyTeams, type MyMembership } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useSendOrQueue } from '@/lib/hooks/useOutbox';
import { useTable } from '@/lib/hooks/useRankings';
import { formatDateTime, twoDigits } from '@/lib/i18n/dates';
import { matchWords } from '@/lib/i18n/matches';
import { teamWords } from '@/lib/i18n/teams';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { NewOffer } from '@/types/matches';

import { FormPage, Submit } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { ManagersOnly } from '../team/NoTeam';
import { optionsOf } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { DayField } from '../ui/DayField';
import { TextField } from '../ui/Field';
import { layout } from '../ui/layout';
import { RegionFields } from '../ui/RegionFields';
import { SelectField } from '../ui/Select';
import { Text } from '../ui/Text';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, step) => twoDigits(step * 5));

/** Built from the Korean day, so the device's own time zone plays no part. */
const startOf = ({ day, hour, minute }: Record<'day' | 'hour' | 'minute', string>): number =>
  startOfDay(day) + Number(hour) * HOUR + Number(minute) * MINUTE;

function Fields({ host, invitedTeamId }: { host: MyMembership; invitedTeamId?: string }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const now = useNow();
  const sendOrQueue = useSendOrQueue();
  const league = useTable()?.league;
  const myDistrict = useMe()?.districtCode;
  const districtCode = league?.team(host.teamId)?.districtCode ?? myDistrict ?? '';
  const invited = invitedTeamId && league?.team(invitedTeamId);

  const form = useForm(
    {
      day: '',
      hour: '19',
      minute: '00',
      venue: '',
      provinceCode: provinceOf(districtCode),
      districtCode,
      format: 'bo3' as Format,
      note: '',
    },
    (values) => ({
      day: checkDayChosen(values.day) ?? checkStart(startOf(values), now),
      venue: checkText(values.venue, VENUE),
      districtCode: checkDistrict(values.provinceCode, values.districtCode),
      note: checkText(values.note, OFFER_NOTE),
    }),
  );

  const post = (): void =>
    form.submit(({ day, hour, minute, ...fields }) => {
      const start = startOf({ day, hour, minute });
      const body: NewOffer = { ...fields, hostTeamId: host.teamId, invitedTeamId, startAt: toIso(start) };
      return sendOrQueue(
        { kind: 'offer', url: '/offers', body, title: joined(formatDateTime(start, language), fields.venue) },
        words.posted,
      );
    });

  return (
    <>
      <View style={layout.tight}>
        <Text tone="secondary">{words.postingFor(host.teamName)}</Text>
        {invited && <Text tone="accent">{words.proposingTo(invited.name)}</Text>}
      </View>
      <DayField {...form.field('day')} label={words.date} earliest={koreaDay(now)} />
      <Columns>
        <SelectField
          {...form.field('hour')}
          label={words.hour}
          options={HOURS.map((hour) => ({ value: String(hour), label: words.hourOf(hour) }))}
        />
        <SelectField
          {...form.field('minute')}
          label={words.minute}
          options={MINUTES.map((minute) => ({ value: minute, label: words.minuteOf(minute) }))}
        />
      </Columns>
      <TextField {...form.field('venue')} label={words.venue} />
      <RegionFields form={form} />
      <SelectField
        {...form.field('format')}
        label={words.format}
        options={optionsOf(FORMATS, words.formats)}
      />
      <TextField {...form.field('note')} label={words.noteLabel} hint={words.noteHint} multiline />
      <Submit form={form} label={words.post} onPress={post} />
    </>
  );
}

/** An offer for the board or, with `invitedTeamId`, a proposal to one team. */
export function OfferForm({ invitedTeamId }: { invitedTeamId?: string }): ReactNode {
  const language = useLanguage();
  const { acting } = useMyTeams();
  return (
    <Frame title={invitedTeamId ? teamWords[language].propose : matchWords[language].newOffer}>
      <FormPage>
        {acting ? <Fields host={acting} invitedTeamId={invitedTeamId} /> : <ManagersOnly />}
      </FormPage>
    </Frame>
  );
}
