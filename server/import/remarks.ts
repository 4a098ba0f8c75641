import type { Language } from '@/domain/problem';

import { placeInFile, type Wording } from './faults';

interface Run {
  from: number;
  to: number;
  remark: Wording;
}

/** What the report says of one file's rows. Neighbouring rows with one remark share a line of it. */
export class Remarks {
  private readonly runs: Run[] = [];
  private readonly latest = new Map<Wording, Run>();

  constructor(private readonly fileName: string) {}

  add(line: number, remark: Wording): void {
    const latest = this.latest.get(remark);
    if (latest?.to === line - 1) return void (latest.to = line);
    const run = { from: line, to: line, remark };
    this.runs.push(run);
    this.latest.set(remark, run);
  }

  *list(language: Language): Generator<string> {
    for (const { from, to, remark } of this.runs.sort((a, b) => a.from - b.from))
      yield `${placeInFile(this.fileName, from, to, language)}: ${remark[language]}`;
  }
}
