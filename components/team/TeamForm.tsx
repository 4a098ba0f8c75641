import type { ReactNode } from 'react';

import { checkDistrict } from '@/domain/regions';
import { TEAM_INTRO, TEAM_NAME } from '@/domain/team';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import type { NewTeam } from '@/types/teams';

import { Submit } from '../shell/FormBody';
import { TextField } from '../ui/Field';
import { RegionFields } from '../ui/RegionFields';

interface Props {
  team: NewTeam;
  action: string;
  onSave: (team: NewTeam) => Promise<void>;
}

export function TeamForm({
  team: { name, provinceCode, districtCode, intro = '' },
  action,
  onSave,
}: Props): ReactNode {
  const words = useWords(teamWords);
  const form = useForm({ name, provinceCode, districtCode, intro }, (values) => ({
    name: checkText(values.name, TEAM_NAME),
    districtCode: checkDistrict(values.provinceCode, values.districtCode),
    intro: checkText(values.intro, TEAM_INTRO),
  }));
  return (
    <>
      <TextField {...form.field('name')} label={words.name} hint={words.nameHint} />
      <RegionFields form={form} />
      <TextField {...form.field('intro')} label={words.intro} hint={words.introHint} multiline />
      <Submit form={form} label={action} onPress={() => form.submit(onSave)} />
    </>
  );
}
