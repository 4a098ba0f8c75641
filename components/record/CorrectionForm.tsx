import type { ReactNode } from 'react';

import { hasPoints, scoreOfTally, scoreToText, TALLIES } from '@/domain/matchScore';
import { REPAIR_REASON } from '@/domain/record';
import { formatOfTally, setsFromText, setsToText, type SetProblem } from '@/domain/sets';
import { checkText } from '@/domain/text';
import { resources } from '@/lib/api/resources';
import { useForm } from '@/lib/hooks/useForm';
import { useRepairWrites } from '@/lib/hooks/useRepairWrites';
import { recordWords } from '@/lib/i18n/record';
import { useWords } from '@/lib/i18n/words';
import type { RecordedMatch } from '@/types/record';

import { RepairForm, RepairPage } from './RepairForm';
import { checkTypedSets, playedSets, SetFields, typedSets } from '../matches/SetFields';
import { ruleKey, ruleOf, TermsFields } from '../matches/TermsFields';
import { Check } from '../ui/Field';
import { SelectField } from '../ui/Select';

function Fields({ matchId, match }: { matchId: string; match: RecordedMatch }): ReactNode {
  const words = useWords(recordWords);
  const { correctMatch } = useRepairWrites();
  const recorded = {
    isTallyOnly: !hasPoints(match),
    tally: scoreToText(scoreOfTally(match.tally)),
    format: formatOfTally(match.tally),
    rule: ruleKey(match),
    sets: typedSets(match.sets),
    reason: '',
  };
  const checkSets = ({ isTallyOnly, sets, format, rule }: typeof recorded): SetProblem | null =>
    isTallyOnly ? null : checkTypedSets(sets, { format, ...ruleOf(rule) });
  const form = useForm(recorded, (values) => ({
    sets: checkSets(values),
    reason: checkText(values.reason, REPAIR_REASON),
  }));

  const { isTallyOnly, tally, format, rule, sets } = form.values;
  const pairs = isTallyOnly ? setsFromText(tally) : playedSets(sets, format);
  const isUntouched = !form.isDirty && !match.isVoid;
  const names = { host: match.host.name, guest: match.guest.name };
  // A match from the app is held to its offer's terms. A sheet stated none, and may have had only the tally.
  const isImported = match.offerId === null;
  return (
    <RepairForm
      match={match}
      form={form}
      reason={form.field('reason')}
      preview={
        isUntouched || checkSets(form.values) ? undefined : resources.repairPreview(match, setsToText(pairs))
      }
      label={match.isVoid ? words.restore : words.correct}
      doneMessage={words.corrected}
      send={(voiding) => correctMatch(matchId, { ...voiding, sets: pairs })}
    >
      {isImported && <Check {...form.field('isTallyOnly')} label={words.tallyOnly} />}
      {isTallyOnly ? (
        <SelectField
          {...form.field('tally')}
          label={words.tally}
          options={TALLIES.map(({ host, guest }) => ({
            value: `${host}-${guest}`,
            label: `${names.host} ${host}–${guest} ${names.guest}`,
          }))}
        />
      ) : (
        <>
          {isImported && <TermsFields format={form.field('format')} rule={form.field('rule')} />}
          <SetFields {...form.field('sets')} names={names} terms={{ format, ...ruleOf(rule) }} />
        </>
      )}
    </RepairForm>
  );
}

/** Corrects a match's result, or brings a void match back. */
export function CorrectionForm({ matchId }: { matchId: string }): ReactNode {
  const words = useWords(recordWords);
  return (
    <RepairPage matchId={matchId} title={(match) => (match?.isVoid ? words.restore : words.correct)}>
      {(match) => <Fields matchId={matchId} match={match} />}
    </RepairPage>
  );
}
