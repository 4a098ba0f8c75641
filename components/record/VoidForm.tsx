import type { ReactNode } from 'react';

import { REPAIR_REASON } from '@/domain/record';
import { checkText } from '@/domain/text';
import { resources } from '@/lib/api/resources';
import { useForm } from '@/lib/hooks/useForm';
import { useRepairWrites } from '@/lib/hooks/useRepairWrites';
import { recordWords } from '@/lib/i18n/record';
import { useWords } from '@/lib/i18n/words';
import type { RecordedMatch } from '@/types/record';

import { RepairForm, RepairPage } from './RepairForm';

function Fields({ matchId, match }: { matchId: string; match: RecordedMatch }): ReactNode {
  const words = useWords(recordWords);
  const { voidMatch } = useRepairWrites();
  const form = useForm({ reason: '' }, ({ reason }) => ({ reason: checkText(reason, REPAIR_REASON) }));
  return (
    <RepairForm
      match={match}
      form={form}
      reason={form.field('reason')}
      preview={resources.repairPreview(match)}
      label={words.void}
      doneMessage={words.voided}
      send={(voiding) => voidMatch(matchId, voiding)}
    />
  );
}

export function VoidForm({ matchId }: { matchId: string }): ReactNode {
  const words = useWords(recordWords);
  return (
    <RepairPage matchId={matchId} title={() => words.void}>
      {(match) => <Fields matchId={matchId} match={match} />}
    </RepairPage>
  );
}
