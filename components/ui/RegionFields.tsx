import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Language } from '@/domain/problem';
import { districtsOf, placeName, PROVINCES, regionName, soleDistrictOf, type Region } from '@/domain/regions';
import { compareCodePoints } from '@/domain/text';
import type { FormFields } from '@/lib/hooks/useForm';
import { commonWords } from '@/lib/i18n/common';
import { useLanguage } from '@/lib/i18n/words';

import type { Option } from './Chip';
import { Columns } from './Columns';
import { ErrorText, Theirs } from './Field';
import { layout } from './layout';
import { SelectField } from './Select';

const toOptions = (regions: readonly Region[], language: Language): Option<string>[] =>
  regions.map(({ code }) => ({ value: code, label: regionName(code, language) }));

export const provinceOptions = (language: Language): Option<string>[] => toOptions(PROVINCES, language);

/** By name, since nobody knows districts by their codes. */
export const districtOptions = (provinceCode: string, language: Language): Option<string>[] =>
  toOptions(districtsOf(provinceCode), language).sort((a, b) => compareCodePoints(a.label, b.label));

interface RegionValues {
  provinceCode: string;
  districtCode: string;
}

export function RegionFields<Values extends RegionValues>({ form }: { form: FormFields<Values> }): ReactNode {
  const language = useLanguage();
  const words = commonWords[language];
  const { provinceCode, districtCode } = form.values;
  const { error, theirs } = form.field('districtCode');
  const unchosen = { value: '', label: words.choose };
  const set = (region: Partial<RegionValues>): void => form.set(region as Partial<Values>);

  function chooseProvince(code: string): void {
    set({ provinceCode: code, districtCode: soleDistrictOf(code) ?? '' });
  }

  return (
    <View style={layout.stack}>
      <Columns>
        <SelectField
          label={words.province}
          options={[unchosen, ...provinceOptions(language)]}
          value={provinceCode}
          onChange={chooseProvince}
        />

        <SelectField
          label={words.district}
          options={[unchosen, ...districtOptions(provinceCode, language)]}
          value={districtCode}
          onChange={(code) => set({ districtCode: code })}
        />
      </Columns>
      <Theirs>{theirs && placeName(theirs, language)}</Theirs>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}
