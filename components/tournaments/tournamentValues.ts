import { readWholeNumber } from '@/domain/numbers';
import { VENUE } from '@/domain/offer';
import { checkProvince } from '@/domain/regions';
import { checkDayChosen } from '@/domain/required';
import { checkText } from '@/domain/text';
import {
  checkDates,
  checkDivisionCount,
  checkFee,
  DIVISION,
  ORGANISER,
  RULES_TEXT,
  TOURNAMENT_NAME,
} from '@/domain/tournament';
import type { Problems } from '@/lib/hooks/useForm';
import type { NewTournament, Tournament } from '@/types/tournaments';

export const DAY_FIELDS = ['entryStart', 'entryEnd', 'eventStart', 'eventEnd'] as const;

/** A tournament as its form holds it: the fee and the divisions are text. */
export type TournamentValues = Omit<Required<NewTournament>, 'fee' | 'divisions'> & {
  fee: string;
  divisions: string;
};

export const BLANK_VALUES: TournamentValues = {
  ...{
    name: '',
    organiser: '',
    venue: '',
    provinceCode: '',
    divisions: '',
    fee: '',
    rulesText: '',
    published: false,
  },
  ...{ entryStart: '', entryEnd: '', eventStart: '', eventEnd: '' },
};

export const toValues = ({
  id,
  status,
  following,
  updatedBy,
  ...tournament
}: Tournament): TournamentValues => ({
  ...tournament,
  fee: String(tournament.fee ?? ''),
  divisions: tournament.divisions.join('\n'),
});

export const fromValues = (values: TournamentValues): Required<NewTournament> => ({
  ...values,
  fee: values.fee.trim() ? readWholeNumber(values.fee.replace(/[₩원]/g, '')) : null,
  divisions: values.divisions.split('\n').filter((line) => line.trim() !== ''),
});

export function checkValues(values: TournamentValues): Problems<TournamentValues> {
  const { fee, divisions } = fromValues(values);
  const order = DAY_FIELDS.every((field) => values[field]) ? checkDates(values) : null;
  return {
    name: checkText(values.name, TOURNAMENT_NAME),
    organiser: checkText(values.organiser, ORGANISER),
    venue: checkText(values.venue, VENUE),
    provinceCode: checkProvince(values.provinceCode),
    ...Object.fromEntries(
      DAY_FIELDS.map((field) => [field, order?.field === field ? order : checkDayChosen(values[field])]),
    ),
    divisions:
      checkDivisionCount(divisions) ??
      divisions.map((division) => checkText(division, DIVISION)).find(Boolean),
    fee: checkFee(fee),
    rulesText: checkText(values.rulesText, RULES_TEXT),
  };
}
