import { useState, type ReactNode } from 'react';

import type { Language } from '@/domain/problem';
import { NATIONWIDE, provinceOf, regionName, soleDistrictOf } from '@/domain/regions';
import { commonWords } from '@/lib/i18n/common';
import { useLanguage } from '@/lib/i18n/words';

import { Chips } from './Chip';
import { Opener } from './Field';
import { FilterButton } from './FilterButton';
import { districtOptions, provinceOptions } from './RegionFields';
import { Section } from './Section';
import { Sheet } from './Sheet';

export const scopeName = (code: string, language: Language): string =>
  code === NATIONWIDE ? commonWords[language].nationwide : regionName(code, language);

interface Props {
  value: string;
  onChange: (scopeCode: string) => void;
  /** Takes only the width that it needs, to share a line with other filters. */
  isCompact?: boolean;
}

/** Nationwide, then a province, then one of its districts. Each step applies at once. */
export function ScopePicker({ value, onChange, isCompact }: Props): ReactNode {
  const language = useLanguage();
  const words = commonWords[language];
  const [isOpen, setIsOpen] = useState(false);
  const provinceCode = provinceOf(value);
  const Control = isCompact ? FilterButton : Opener;
  const hasDistricts = (code: string): boolean => code !== NATIONWIDE && !soleDistrictOf(code);

  function finish(code: string): void {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <Control
        testID="scope-picker"
        label={words.region}
        text={scopeName(value, language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={words.region} onClose={() => setIsOpen(false)}>
          <Chips
            label={words.province}
            options={[{ value: NATIONWIDE, label: words.nationwide }, ...provinceOptions(language)]}
            value={provinceCode}
            onChange={(code) => (hasDistricts(code) ? onChange(code) : finish(code))}
          />
          {hasDistricts(provinceCode) && (
            <Section title={words.district}>
              <Chips
                label={words.district}
                options={[
                  { value: provinceCode, label: words.allOf(regionName(provinceCode, language)) },
                  ...districtOptions(provinceCode, language),
                ]}
                value={value}
                onChange={finish}
              />
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}
