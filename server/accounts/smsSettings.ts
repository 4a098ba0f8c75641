// The settings that fit a request to the operator's SMS gateway. Their errors never quote a value, which may be a secret.
import { z } from 'zod';

const PLACEHOLDER = /\{\{\s*([^{}]*?)\s*\}\}/g;
const PLACEHOLDERS = ['to', 'national', 'text', 'code'] as const;
type Placeholder = (typeof PLACEHOLDERS)[number];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const GatewayHeaders = z
  .string()
  .transform(parseJson)
  .pipe(
    z.record(
      z.string().regex(/^[\w!#$%&'*+.^`|~-]+$/),
      z.string().regex(/^[\t\x20-\x7e]*$/, 'expected printable ASCII'),
      'expected a JSON object of header names and values, such as {"x-api-key": "secret"}',
    ),
  );

const isJson = (template: string): boolean => /^[{[]/.test(template);

const placeholdersIn = (template: string): string[] =>
  Array.from(template.matchAll(PLACEHOLDER), ([, name = '']) => name);

const hasOneOf =
  (...names: Placeholder[]) =>
  (template: string): boolean =>
    names.some((name) => placeholdersIn(template).includes(name));

export const BodyTemplate = z
  .string()
  .trim()
  .refine((template) => (isJson(template) ? parseJson(template) !== undefined : template.includes('=')), {
    error:
      'expected JSON with each placeholder inside a string, or a form such as to={{national}}&msg={{text}}',
    abort: true,
  })
  .refine(
    (template) => placeholdersIn(template).every((name) => PLACEHOLDERS.some((known) => known === name)),
    { error: 'knows only {{to}}, {{national}}, {{text}} and {{code}}', abort: true },
  )
  .refine(hasOneOf('to', 'national'), 'needs {{to}} or {{national}}')
  .refine(hasOneOf('text', 'code'), 'needs {{text}} or {{code}}');

/** Fills the template's values once it is parsed, so that whatever goes in stays text. */
export function fillTemplate(
  template: string,
  values: Record<Placeholder, string>,
): { contentType: string; body: string } {
  const fill = (text: string): string => text.replace(PLACEHOLDER, (_, name: Placeholder) => values[name]);
  if (isJson(template)) {
    // String by string, since parsing the whole would round an account number of many digits.
    const body = template.replace(/"(?:[^"\\]|\\.)*"/g, (quoted) =>
      JSON.stringify(fill(JSON.parse(quoted) as string)),
    );
    return { contentType: 'application/json', body };
  }
  const fields = Array.from(new URLSearchParams(template), ([name, value]) => [name, fill(value)]);
  return {
    contentType: 'application/x-www-form-urlencoded; charset=utf-8',
    body: new URLSearchParams(fields).toString(),
  };
}

export const GoodReply = z
  .string()
  .trim()
  .refine((good) => !isJson(good) || parseJson(good) !== undefined, 'expected JSON, or plain text');

/** Whether `actual` has every field of `wanted`. Gateways send `1` and `"1"` alike. */
function hasFields(actual: unknown, wanted: unknown): boolean {
  if (typeof wanted !== 'object' || wanted === null) return String(actual) === String(wanted);
  if (typeof actual !== 'object' || actual === null) return false;
  return Object.entries(wanted).every(([name, value]) => hasFields(Reflect.get(actual, name), value));
}

/** Plain text has to stand whole in the reply, so that `result=1` does not pass `result=101`. */
export function isGoodReply(reply: string, good: string): boolean {
  if (isJson(good)) return hasFields(parseJson(reply), parseJson(good));
  const literal = good.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`(?!(?<=[\\w-])\\w)${literal}(?!(?<=\\w)\\w)`).test(reply);
}
