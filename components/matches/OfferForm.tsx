import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HOUR, koreaDay, MINUTE, startOfDay, toIso, wallClock } from '@/domain/koreaTime';
import { AGREED, checkStart, OFFER_NOTE, overlaps, VENUE } from '@/domain/offer';
import { checkDistrict, provinceOf } from '@/domain/regions';
import { checkDayChosen } from '@/domain/required';
import type { Format } from '@/domain/sets';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { useKeptOffers } from '@/lib/hooks/useKeptForOffline';
import { useMe, type MyMembership } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useReopenedWrite } from '@/lib/hooks/useOutbox';
import { useTable } from '@/lib/hooks/useRankings';
import { formatDateTime, twoDigits } from '@/lib/i18n/dates';
import { matchWords } from '@/lib/i18n/matches';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';
import type { NewOffer } from '@/types/matches';

import { ruleKey, ruleOf, TermsFields } from './TermsFields';
import { useTeamToActFor } from './useTeamToActFor';
import { FormPage, Submit } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { ManagersOnly } from '../team/NoTeam';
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

type Values = Record<
  'day' | 'hour' | 'minute' | 'venue' | 'provinceCode' | 'districtCode' | 'rule' | 'note',
  string
> & { format: Format };

function valuesOf(offer: NewOffer): Values {
  const { venue, provinceCode, districtCode, format, note = '' } = offer;
  const start = Date.parse(offer.startAt);
  const { hour, minute } = wallClock(start);
  const time = { day: koreaDay(start), hour: String(hour), minute: twoDigits(minute) };
  return { ...time, venue, provinceCode, districtCode, format, rule: ruleKey(offer), note };
}

interface Props {
  host: MyMembership;
  invitedTeamId?: string;
  refused?: NewOffer;
}

function Fields({ host, invitedTeamId, refused }: Props): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const now = useNow();
  const writes = useOfferWrites();
  const kept = useKeptOffers(host.teamId);
  const league = useTable()?.league;
  const myDistrict = useMe()?.districtCode;
  const districtCode = league?.team(host.teamId)?.districtCode ?? myDistrict ?? '';
  const invited = invitedTeamId && league?.team(invitedTeamId);

  const form = useForm<Values>(
    {
      day: '',
      hour: '19',
      minute: '00',
      venue: '',
      provinceCode: provinceOf(districtCode),
      districtCode,
      format: 'bo3',
      rule: ruleKey(kept?.lastRule),
      note: '',
    },
    (values) => ({
      day: checkDayChosen(values.day) ?? checkStart(startOf(values), now),
      venue: checkText(values.venue, VENUE),
      districtCode: checkDistrict(values.provinceCode, values.districtCode),
      note: checkText(values.note, OFFER_NOTE),
    }),
    { typed: refused && valuesOf(refused) },
  );
  const clash = kept?.items.find(
    ({ status, startAt, arrangedElsewhere }) =>
      AGREED.includes(status) && !arrangedElsewhere && overlaps(Date.parse(startAt), startOf(form.values)),
  );
  const warning = clash && words.ownClash(formatDateTime(clash.startAt, language));

  const post = (): void =>
    form.submit(({ day, hour, minute, rule, ...fields }) =>
      writes.post({
        ...fields,
        ...ruleOf(rule),
        hostTeamId: host.teamId,
        invitedTeamId,
        startAt: toIso(startOf({ day, hour, minute })),
      }),
    );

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
      {warning && <Text tone="warning">{warning}</Text>}
      <TextField {...form.field('venue')} label={words.venue} />
      <RegionFields form={form} />
      <TermsFields format={form.field('format')} rule={form.field('rule')} />
      <TextField {...form.field('note')} label={words.noteLabel} hint={words.noteHint} multiline />
      <Submit form={form} label={invitedTeamId ? words.propose : words.post} onPress={post} />
    </>
  );
}

/** An offer for the board or, with `invite`, a proposal to one team. */
export function OfferForm({ invite }: { invite?: string }): ReactNode {
  const language = useLanguage();
  const refused = useReopenedWrite<NewOffer>()?.body;
  const host = useTeamToActFor(refused?.hostTeamId);
  const invitedTeamId = refused?.invitedTeamId ?? invite;
  return (
    <Frame title={invitedTeamId ? teamWords[language].propose : matchWords[language].newOffer}>
      <FormPage>
        {host ? <Fields host={host} invitedTeamId={invitedTeamId} refused={refused} /> : <ManagersOnly />}
      </FormPage>
    </Frame>
  );
}
