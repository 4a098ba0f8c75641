import { grouped } from '@/domain/numbers';
import type { Language } from '@/domain/problem';

export interface Output {
  write(text: string): unknown;
  isTTY?: boolean;
}

/** All that a command takes from its process. */
export interface Shell {
  env: Record<string, string | undefined>;
  /** The locale's. The importer and every refusal speak it. */
  language: Language;
  stdout: Output;
  stderr: Output;
  /** Where the web build is, if there is one. */
  webRoot?: string;
}

/** Characters that a terminal would act on instead of showing. */
const COMMANDING = /[^\P{Cc}\n]|\p{Bidi_Control}/gu;
const QUIET_MS = 1000;
const CLEAR_LINE = '\r\x1b[K';

/** Every line goes through here, so that text from a file or from the app stays text. */
export function print(output: Output, text: string): void {
  output.write(`${output.isTTY ? CLEAR_LINE : ''}${text.replace(COMMANDING, '\ufffd')}\n`);
}

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${grouped(count)} ${count === 1 ? one : many}`;

/** Reports a long job once a second, and a short one never. A terminal gets one line, rewritten. */
export function progress({ stderr }: Shell, doing: string): (done: number, total?: number) => void {
  let shownAt = performance.now();
  return (done, total) => {
    if (performance.now() - shownAt < QUIET_MS) return;
    shownAt = performance.now();
    const line = `${doing}: ${grouped(done)}${total ? ` of ${grouped(total)}` : ''}`;
    stderr.write(stderr.isTTY ? CLEAR_LINE + line : `${line}\n`);
  };
}
