import { memo, useState, type ReactNode } from 'react';

import { divisionName, DIVISIONS, type Division } from '@/domain/division';
import { rankingWords } from '@/lib/i18n/rankings';
import { useLanguage } from '@/lib/i18n/words';
import { rankingDivision, type DivisionChoice } from '@/store/choices';

import { Chips } from '../ui/Chip';
import { FilterButton } from '../ui/FilterButton';
import { Sheet } from '../ui/Sheet';

const CHOICES: DivisionChoice[] = ['all', ...DIVISIONS];

/** Everybody, or one division. */
export const DivisionPicker = memo(function DivisionPicker({ value }: { value: Division | null }): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const [isOpen, setIsOpen] = useState(false);
  const nameOf = (choice: DivisionChoice): string =>
    choice === 'all' ? words.everybody : divisionName(choice, language);

  function choose(choice: DivisionChoice): void {
    rankingDivision.set(choice);
    setIsOpen(false);
  }

  return (
    <>
      <FilterButton
        testID="division-picker"
        label={words.division}
        text={nameOf(value ?? 'all')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={words.division} onClose={() => setIsOpen(false)}>
          <Chips
            label={words.division}
            options={CHOICES.map((choice) => ({ value: choice, label: nameOf(choice) }))}
            value={value ?? 'all'}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
});
