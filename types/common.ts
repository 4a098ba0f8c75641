import { z } from 'zod';

import { isDay } from '@/domain/koreaTime';
import type { Problem } from '@/domain/problem';
import { findRegion } from '@/domain/regions';
import { checkText, cleanText, type TextRule } from '@/domain/text';

/** Turns one of the domain's checks into a zod refinement that keeps its code and both sentences. */
export const obeys =
  <T>(check: (value: T) => Problem | null) =>
  (value: T, context: z.RefinementCtx): void => {
    const problem = check(value);
    if (problem) context.addIssue({ code: 'custom', message: problem.en, params: { problem } });
  };

export const ruledText = (rule: TextRule): z.ZodString =>
  z
    .string()
    .superRefine(obeys((text) => checkText(text, rule)))
    .overwrite(cleanText)
    .describe(`${rule.min} to ${rule.max} characters, counted once trimmed and composed`);

export const Id = z.string().regex(/^[\w-]{1,64}$/);
export const IdParams = z.object({ id: Id });
export const Time = z.string().meta({ format: 'date-time' });
export const Day = z.string().refine(isDay, 'expected a day as YYYY-MM-DD').meta({ format: 'date' });
export const RegionCode = z.string().refine((code) => findRegion(code) !== undefined, 'unknown region code');
export const Nothing = z.undefined().describe('No content');

const MAX_LIST_LENGTH = 1000;
export const ListLimit = z.coerce.number().int().min(1).max(MAX_LIST_LENGTH).default(50);

export const LimitQuery = z.object({ limit: ListLimit });

export const listOf = <Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> =>
  z.object({ items: z.array(item) });

/** A list that stops at its `limit`; `more` says whether a higher one would bring more. */
export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; more: z.ZodBoolean }> =>
  z.object({ items: z.array(item), more: z.boolean() });

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  more: boolean;
}

type Expected<Field extends string> = z.ZodOptional<
  z.ZodType<Partial<Record<Field, unknown>>, Partial<Record<Field, unknown>>>
>;

/** What the person saw in these fields, for `requireUnchanged`. An old value need not obey today's rules. */
export const expectedOf = <Field extends string>(fields: readonly Field[]): Expected<Field> =>
  z
    .partialRecord(z.enum(fields), z.unknown())
    .optional()
    .describe('The values that were seen. If one has changed since, the answer is 409 `edit_conflict`');

/** An edit that may also say what it saw in any of its fields. */
export const withExpected = <Shape extends z.ZodRawShape>(
  edit: z.ZodObject<Shape>,
): z.ZodObject<Shape & { expected: Expected<keyof Shape & string> }> =>
  z.object({ ...edit.shape, expected: expectedOf<keyof Shape & string>(Object.keys(edit.shape)) });

export const RefusalBody = z.object({
  code: z.string(),
  message: z.string(),
  lockedUntil: Time.optional(),
  setIndex: z.number().optional().describe('The set to correct, counted from 0'),
  current: z.record(z.string(), z.unknown()).optional().describe('The values that an edit conflicts with'),
});
export type RefusalBody = z.infer<typeof RefusalBody>;
