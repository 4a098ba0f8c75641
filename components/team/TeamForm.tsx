import type { ReactNode } from 'react';

import { checkDistrict } from '@/domain/regions';
import {
  checkContactUrl,
  cleanContactUrl,
  DIVISION_FIXED,
  isDivisionFixed,
  TEAM_INTRO,
  TEAM_NAME,
} from '@/domain/team';
import { checkText } from '@/domain/text';
import { useForm, type Edit } from '@/lib/hooks/useForm';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';
import type { NewTeam, Team } from '@/types/teams';

import { DivisionField } from './DivisionField';
import { Submit } from '../shell/FormBody';
import { TextField } from '../ui/Field';
import { RegionFields } from '../ui/RegionFields';

interface Props {
  team: NewTeam & Partial<Pick<Team, 'matchesPlayed'>>;
  action: string;
  onSave: (team: NewTeam, edit: Edit<NewTeam>) => Promise<void>;
}

const toFields = (values: NewTeam): NewTeam => ({
  ...values,
  contactUrl: cleanContactUrl(values.contactUrl ?? null),
});

export function TeamForm({ team, action, onSave }: Props): ReactNode {
  const language = useLanguage();
  const words = teamWords[language];
  const { name, provinceCode, districtCode, intro = '', division = null, matchesPlayed = 0 } = team;
  const form = useForm(
    { name, provinceCode, districtCode, division, intro, contactUrl: team.contactUrl ?? '' },
    (values) => ({
      name: checkText(values.name, TEAM_NAME),
      districtCode: checkDistrict(values.provinceCode, values.districtCode),
      intro: checkText(values.intro, TEAM_INTRO),
      contactUrl: checkContactUrl(values.contactUrl),
    }),
    { toFields },
  );
  // A choice that was made before the division became fixed stays open, so that it can be taken back.
  const isFixed = isDivisionFixed({ division, matchesPlayed }) && form.values.division === division;
  const divisionHint = matchesPlayed > 0 ? words.divisionOnceHint : words.divisionHint;

  return (
    <>
      <TextField {...form.field('name')} label={words.name} hint={words.nameHint} />
      <RegionFields form={form} />
      <DivisionField
        {...form.field('division')}
        isFixed={isFixed}
        hint={isFixed ? DIVISION_FIXED[language] : divisionHint}
      />
      <TextField {...form.field('intro')} label={words.intro} hint={words.introHint} multiline />
      <TextField
        {...form.field('contactUrl')}
        label={words.contactUrl}
        hint={words.contactUrlHint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Submit
        form={form}
        label={action}
        onPress={() => form.submit((values, edit) => onSave(toFields(values), edit))}
      />
    </>
  );
}
