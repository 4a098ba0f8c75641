import { useEffect, useRef, useState } from 'react';

import type { Problem } from '@/domain/problem';

import { CallError } from '../api/client';
import { editOf, follow, isSame, startDraft, type Edit } from '../draft';
import { commonWords } from '../i18n/common';
import { useLanguage, wordsNow } from '../i18n/words';
import { showFailure } from '../toast';
import { useAction } from './useAction';

export type { Edit };

export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** What someone else has saved here since this field was edited. */
  theirs?: Value;
}

export type Problems<Values> = Partial<Record<keyof Values, Problem | null>>;

/** `saved` lasts from a save until the next change, and leaving then needs no question. */
export type FormStage = 'editing' | 'saving' | 'saved';

export interface FormStatus {
  isDirty: boolean;
  isBusy: boolean;
  /** Why the last save failed. */
  failure?: string;
  /** How many saves have failed, so that the same reason can be shown again. */
  failures: number;
  stage: () => FormStage;
}

export interface FormFields<Values> {
  values: Values;
  set: (values: Partial<Values>) => void;
  field: <Name extends keyof Values>(name: Name) => FieldState<Values[Name]>;
}

export interface Form<Values, Fields = Values> extends FormStatus, FormFields<Values> {
  /** Saves if every check passes. Whatever goes wrong, the values stay. */
  submit: (save: (values: Values, edit: Edit<Fields>) => Promise<unknown>) => void;
}

interface FormOptions<Values, Fields> {
  /** The values as the API names and types them, if that differs. The edit is made of these. */
  toFields?: (values: Values) => Fields;
  /** Unsaved values to start with, such as those of a refused write. */
  typed?: Partial<Values>;
}

/**
 * Holds a form's values and checks them by the domain's rules: first on save, then as they are corrected.
 * When `record` changes, the fields that have not been edited follow it.
 */
export function useForm<Values extends object, Fields extends object = Values>(
  record: Values,
  check: (values: Values) => Problems<Values>,
  { toFields = (values: object) => values as Fields, typed }: FormOptions<Values, Fields> = {},
): Form<Values, Fields> {
  const language = useLanguage();
  const { isBusy, run } = useAction();
  const [draft, setDraft] = useState(() => startDraft(record, typed));
  const [isChecked, setIsChecked] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [failures, setFailures] = useState(0);
  const stage = useRef<FormStage>('editing');
  const told = useRef<object>(undefined);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  // During a save the record may show the save itself, which can still be refused.
  if (!isBusy && !isSame(record, draft.given)) setDraft(follow(draft, record));

  const { values, saved, seen } = draft;
  const problems = isChecked ? check(values) : undefined;
  const hasProblem = (found: Problems<Values>): boolean => Object.values(found).some(Boolean);

  function change(update: (current: Values) => Values): void {
    if (stage.current === 'saved') stage.current = 'editing';
    setDraft((current) => ({ ...current, values: update(current.values) }));
  }

  function succeed(): void {
    stage.current = 'saved';
    told.current = undefined;
    setDraft((current) => ({ ...current, saved: values, seen: {} }));
  }

  function fail(error: Error, edit: Edit<Fields>): void {
    stage.current = 'editing';
    const { code, current = {} }: Partial<CallError['body']> = error instanceof CallError ? error.body : {};
    const isOverEdit = Object.keys(current).some((name) => name in edit.changes);
    const message = isOverEdit ? wordsNow(commonWords).editConflict : error.message;
    told.current = { ...told.current, ...current };
    setFailures((count) => count + 1);
    if (code === 'timedOut' || !isOpen.current) showFailure(message);
    else setFailure(message);
  }

  return {
    values,
    set: (changed) => change((current) => ({ ...current, ...changed })),
    isBusy,
    isDirty: !isSame(values, saved),
    stage: () => stage.current,
    failure: problems && hasProblem(problems) ? commonWords[language].checkFields : failure,
    failures,
    field: (name) => ({
      value: values[name],
      onChange: (value) => change((current) => ({ ...current, [name]: value })),
      error: problems?.[name]?.[language],
      theirs: name in seen && !isBusy && !isSame(values[name], saved[name]) ? saved[name] : undefined,
    }),
    submit(save) {
      setIsChecked(true);
      setFailure(undefined);
      if (hasProblem(check(values))) return setFailures((count) => count + 1);
      const edit = editOf(draft, toFields, told.current);
      stage.current = 'saving';
      run(() => save(values, edit).then(succeed), { onFailure: (error) => fail(error, edit) });
    },
  };
}
