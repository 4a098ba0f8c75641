import { grouped } from '@/domain/numbers';
import type { Language } from '@/domain/problem';

import { Refusal } from '../refusal';

const MAX_QUOTE_LENGTH = 60;
const MAX_LISTED_FAULTS = 10_000;

/** One message in both languages. */
export type Wording = Readonly<Record<Language, string>>;

export const inBoth = (write: (language: Language) => string): Wording => ({
  en: write('en'),
  ko: write('ko'),
});

/** A cell's text for a message: on one line, and cut short if it is long. */
export const quote = (text: string): string =>
  JSON.stringify(text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text);

/** Why a cell cannot be used. Returned and not thrown: a file can hold a million of them. */
export class Fault {
  constructor(readonly cause: Wording) {}
}

/** Why a row is left out although nothing is wrong with it. */
export class Skip {
  constructor(readonly cause: Wording) {}
}

export const refusal = (cause: Wording): Refusal => new Refusal(400, { code: 'bad_input', ...cause });

export const fileRefusal = (fileName: string, cause: Wording): Refusal =>
  refusal(inBoth((language) => `${fileName}: ${cause[language]}`));

/** For a value typed on the command line, where one fault ends the command. */
export function orRefuse<T>(value: T | Fault): T {
  if (value instanceof Fault) throw refusal(value.cause);
  return value;
}

/** `matches.csv, line 3` or `matches.csv, lines 3-9`. */
export function placeInFile(fileName: string, from: number, to: number, language: Language): string {
  const lines = from === to ? from : `${from}-${to}`;
  return `${fileName}, ${language === 'ko' ? `${lines}행` : `${from === to ? 'line' : 'lines'} ${lines}`}`;
}

/** All that is wrong with one file, gathered so that its owner can mend everything in one go. */
export class Faults {
  private readonly causesByLine = new Map<number, Wording[]>();

  constructor(private readonly fileName: string) {}

  get count(): number {
    return this.causesByLine.size;
  }

  /** Notes those of the values that are faults. */
  add(line: number, ...values: unknown[]): void {
    for (const value of values) {
      if (value instanceof Fault)
        this.causesByLine.set(line, [...(this.causesByLine.get(line) ?? []), value.cause]);
    }
  }

  list(language: Language): string[] {
    return [...this.causesByLine]
      .sort(([a], [b]) => a - b)
      .slice(0, MAX_LISTED_FAULTS)
      .map(([line, causes]) => {
        const text = causes.map((cause) => cause[language]).join(' ');
        return `${placeInFile(this.fileName, line, line, language)}: ${text}`;
      });
  }
}

export function refuseFaults(files: readonly Faults[]): void {
  const count = files.reduce((sum, faults) => sum + faults.count, 0);
  if (count === 0) return;
  const summary: Wording = {
    en: `Nothing was imported: ${count === 1 ? '1 row needs' : `${grouped(count)} rows need`} correcting.`,
    ko: `아무것도 가져오지 않았습니다. ${grouped(count)}개 행을 고쳐야 합니다.`,
  };
  throw refusal(
    inBoth((language) => [...files.flatMap((faults) => faults.list(language)), summary[language]].join('\n')),
  );
}
