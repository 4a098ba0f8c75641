import { useRef, useState } from 'react';

import type { Problem } from '@/domain/problem';

import { CallError } from '../api/client';
import { commonWords } from '../i18n/common';
import { useLanguage } from '../i18n/words';
import { showFailure } from '../toast';
import { useAction } from './useAction';

export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export type Problems<Values> = Partial<Record<keyof Values, Problem | null>>;

export interface FormStatus {
  isDirty: boolean;
  isBusy: boolean;
  /** Why the last save failed. */
  failure?: string;
  /** Whether leaving now is the form's own doing, after a save. */
  isSaving: () => boolean;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  set: (values: Partial<Values>) => void;
  field: <Name extends keyof Values>(name: Name) => FieldState<Values[Name]>;
  /** Saves if every check passes. Whatever goes wrong, the values stay. */
  submit: (save: (values: Values) => Promise<unknown>) => void;
}

/** Holds a form's values and checks them by the domain's rules: first on save, then as they are corrected. */
export function useForm<Values extends object>(
  initial: Values,
  check: (values: Values) => Problems<Values>,
): Form<Values> {
  const language = useLanguage();
  const { isBusy, run } = useAction();
  const [saved, setSaved] = useState(initial);
  const [values, setValues] = useState(initial);
  const [isChecked, setIsChecked] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isSaving = useRef(false);

  const problems = isChecked ? check(values) : undefined;
  const hasProblem = (found: Problems<Values>): boolean => Object.values(found).some(Boolean);

  function set(changed: Partial<Values>): void {
    isSaving.current = false;
    setValues((current) => ({ ...current, ...changed }));
  }

  function fail(error: Error): void {
    isSaving.current = false;
    if (error instanceof CallError && error.body.code === 'timedOut') showFailure(error.message);
    else setFailure(error.message);
  }

  return {
    values,
    set,
    isBusy,
    isDirty: JSON.stringify(values) !== JSON.stringify(saved),
    isSaving: () => isSaving.current,
    failure: problems && hasProblem(problems) ? commonWords[language].checkFields : failure,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ ...values, [name]: value }),
      error: problems?.[name]?.[language],
    }),
    submit(save) {
      setIsChecked(true);
      setFailure(undefined);
      if (hasProblem(check(values))) return;
      isSaving.current = true;
      run(() => save(values).then(() => setSaved(values)), { onFailure: fail });
    },
  };
}
