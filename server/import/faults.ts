import { SetupError } from '../refusal';

const MAX_QUOTE_LENGTH = 60;

/** A cell's text for a message: on one line, and cut short if it is long. */
export const quote = (text: string): string =>
  JSON.stringify(text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text);

/** Why a cell cannot be used. Returned and not thrown: a file can hold a million of them. */
export class Fault {
  constructor(readonly cause: string) {}
}

/** All that is wrong with one file, gathered so that its owner can mend everything in one go. */
export class Faults {
  private readonly causesByLine = new Map<number, string[]>();

  constructor(private readonly fileName: string) {}

  /** Notes those of the values that are faults. */
  add(line: number, ...values: unknown[]): void {
    for (const value of values) {
      if (value instanceof Fault)
        this.causesByLine.set(line, [...(this.causesByLine.get(line) ?? []), value.cause]);
    }
  }

  list(): string[] {
    return [...this.causesByLine]
      .sort(([a], [b]) => a - b)
      .map(([line, causes]) => `${this.fileName}, line ${line}: ${causes.join(' ')}`);
  }
}

export function refuseFaults(files: readonly Faults[]): void {
  const lines = files.flatMap((faults) => faults.list());
  if (lines.length === 0) return;
  const count = lines.length === 1 ? '1 row needs' : `${lines.length} rows need`;
  throw new SetupError(`${lines.join('\n')}\nNothing was imported: ${count} correcting.`);
}

/** For a value typed on the command line, where one fault ends the command. */
export function orRefuse<T>(value: T | Fault): T {
  if (value instanceof Fault) throw new SetupError(value.cause);
  return value;
}
