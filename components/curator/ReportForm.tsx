import type { ReactNode } from 'react';

import { REPAIR_REASON } from '@/domain/record';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { useModerationWrites } from '@/lib/hooks/useModerationWrites';
import { moderationWords } from '@/lib/i18n/moderation';
import { useWords } from '@/lib/i18n/words';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { FormPage, Submit } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { TextField } from '../ui/Field';

export function ReportForm({ teamId, matchId }: { teamId?: string; matchId?: string }): ReactNode {
  const words = useWords(moderationWords);
  const { report } = useModerationWrites();
  const form = useForm({ reason: '' }, ({ reason }) => ({ reason: checkText(reason, REPAIR_REASON) }));

  const send = (): void =>
    form.submit(async ({ reason }) => {
      await report({ teamId, matchId, reason });
      showToast(words.reported);
      goBack();
    });

  return (
    <Frame title={matchId ? words.reportMatch : words.reportTeam}>
      <FormPage>
        <TextField {...form.field('reason')} label={words.reportLabel} hint={words.reportHint} multiline />
        <Submit form={form} label={words.sendReport} onPress={send} />
      </FormPage>
    </Frame>
  );
}
