import { useState, type ReactNode } from 'react';

import { CallError } from '@/lib/api/client';
import { resources, type Resource } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import type { FieldState, Form } from '@/lib/hooks/useForm';
import { useRead } from '@/lib/hooks/useRead';
import { formatDate } from '@/lib/i18n/dates';
import { recordWords } from '@/lib/i18n/record';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { MatchVoiding, RecordedMatch, RepairPreview as Preview } from '@/types/record';

import { resultText } from './matchText';
import { RepairPreview } from './RepairPreview';
import { FormPage, Submit } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { Field, TextField } from '../ui/Field';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface PageProps {
  matchId: string;
  title: (match?: RecordedMatch) => string;
  children: (match: RecordedMatch) => ReactNode;
}

/** The page around a repair's form, which only a curator from neither team is shown. */
export function RepairPage({ matchId, title, children }: PageProps): ReactNode {
  const words = useWords(recordWords);
  const read = useRead(resources.match(matchId));
  return (
    <Frame title={title(read.data)}>
      <FormPage>
        <Loaded read={read}>
          {(match) =>
            match.mayRepair === 'yes' ? (
              children(match)
            ) : (
              <Notice icon="lock-closed-outline" title={words.curatorsOnly} />
            )
          }
        </Loaded>
      </FormPage>
    </Frame>
  );
}

interface FormProps<Values> {
  match: RecordedMatch;
  form: Form<Values>;
  reason: FieldState<string>;
  /** Undefined until the form says enough to work one out. */
  preview?: Resource<Preview>;
  label: string;
  doneMessage: string;
  send: (voiding: MatchVoiding) => Promise<void>;
  children?: ReactNode;
}

/** What correcting and voiding share: the match as it stands, the reason, the preview and the button. */
export function RepairForm<Values>(props: FormProps<Values>): ReactNode {
  const { match, form, reason, preview, label, doneMessage, send, children } = props;
  const language = useLanguage();
  const words = recordWords[language];
  const { reads } = useAccount();
  // The revision on screen when typing began. A repair made since is refused once, so that it gets looked at.
  const [seen, setSeen] = useState(match.revision);
  if (!form.isDirty && seen !== match.revision) setSeen(match.revision);

  const submit = (): void =>
    form.submit(async () => {
      const shown = preview && reads.signal(preview).get();
      if (!shown?.data && !shown?.error?.isRefusal) throw new Error(words.noPreview);
      try {
        await send({ reason: reason.value, expected: { revision: seen } });
      } catch (failure) {
        const revision = failure instanceof CallError && failure.body.current?.revision;
        if (typeof revision === 'number') setSeen(revision);
        throw failure;
      }
      showToast(doneMessage);
      goBack(`/match/${match.id}`);
    });

  return (
    <>
      <Field label={words.recordedAs}>
        <Text testID="recorded-as">
          {joined(resultText(match), formatDate(match.playedAt, language), match.isVoid && words.wasVoid)}
        </Text>
      </Field>
      {children}
      <TextField {...reason} label={words.reason} hint={words.reasonHint} multiline />
      <Field label={words.preview}>
        {preview ? <RepairPreview resource={preview} /> : <Text tone="secondary">{words.previewHint}</Text>}
      </Field>
      <Submit form={form} label={label} onPress={submit} />
    </>
  );
}
