import type { ReactNode } from 'react';

import { readWholeNumber } from '@/domain/numbers';
import { checkVbti, checkYearsPlayed, cleanVbti, NICKNAME, POSITIONS } from '@/domain/profile';
import { checkDistrict } from '@/domain/regions';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { useProfileWrites } from '@/lib/hooks/useProfileWrites';
import { accountWords } from '@/lib/i18n/account';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import type { Me } from '@/types/accounts';

import { Submit } from '../shell/FormBody';
import { optionsOf } from '../ui/Chip';
import { TextField } from '../ui/Field';
import { RegionFields } from '../ui/RegionFields';
import { SelectField } from '../ui/Select';

export function ProfileForm({ me, onSaved }: { me: Me; onSaved?: () => void }): ReactNode {
  const words = useWords(accountWords);
  const common = useWords(commonWords);
  const profile = useProfileWrites();
  const form = useForm(
    {
      nickname: me.nickname ?? '',
      position: me.position,
      yearsPlayed: String(me.yearsPlayed),
      provinceCode: me.provinceCode ?? '',
      districtCode: me.districtCode ?? '',
      vbti: me.vbti ?? '',
    },
    (values) => ({
      nickname: checkText(values.nickname, NICKNAME),
      yearsPlayed: checkYearsPlayed(readWholeNumber(values.yearsPlayed)),
      districtCode: checkDistrict(values.provinceCode, values.districtCode),
      vbti: checkVbti(values.vbti),
    }),
    {
      toFields: (values) => ({
        ...values,
        yearsPlayed: readWholeNumber(values.yearsPlayed),
        vbti: cleanVbti(values.vbti),
      }),
    },
  );

  const save = (): void =>
    form.submit(async (_values, { changes, expected }) => {
      await profile.edit({ ...changes, expected });
      onSaved?.();
    });

  return (
    <>
      <TextField
        {...form.field('nickname')}
        label={words.nickname}
        hint={words.nicknameHint}
        autoComplete="nickname"
      />
      <SelectField
        {...form.field('position')}
        label={words.position}
        options={optionsOf(POSITIONS, common.positions)}
      />
      <TextField
        {...form.field('yearsPlayed')}
        label={words.yearsPlayed}
        inputMode="numeric"
        selectTextOnFocus
      />
      <RegionFields form={form} />
      <TextField
        {...form.field('vbti')}
        label={words.vbti}
        hint={words.vbtiHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Submit form={form} label={common.save} onPress={save} />
    </>
  );
}
