/** A form's values, beside the record that they came from. */
export interface Draft<Values> {
  values: Values;
  /** What the server holds, as far as is known. */
  saved: Values;
  /** The record as it was last given, to tell which of its fields move. */
  given: Values;
  /** For each field that moved while it was being edited, what the person saw when they began. */
  seen: Partial<Values>;
}

/** The fields that differ from the record, and what the person saw in each. Send it as `{...changes, expected}`. */
export interface Edit<Fields> {
  changes: Partial<Fields>;
  expected: Partial<Fields>;
}

export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const differing = <Values extends object>(a: Values, b: Values): (keyof Values)[] =>
  (Object.keys({ ...a, ...b }) as (keyof Values)[]).filter((name) => !isSame(a[name], b[name]));

const pick = <Values>(values: Values, names: (keyof Values)[]): Partial<Values> =>
  Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;

export const startDraft = <Values>(record: Values, typed?: Partial<Values>): Draft<Values> => ({
  values: { ...record, ...typed },
  saved: record,
  given: record,
  seen: {},
});

/** Takes in a newer record. Untouched fields follow it, and edited ones keep what was typed. */
export function follow<Values extends object>(draft: Draft<Values>, record: Values): Draft<Values> {
  const moved = differing(draft.given, record);
  const edited = differing(draft.saved, draft.values);
  const untouched = moved.filter((name) => !edited.includes(name));
  const contested = moved.filter(
    (name) =>
      edited.includes(name) &&
      ![draft.values[name], draft.saved[name]].some((value) => isSame(value, record[name])),
  );
  const stillSeen = (Object.keys(draft.seen) as (keyof Values)[]).filter((name) => edited.includes(name));
  return {
    values: { ...draft.values, ...pick(record, untouched) },
    saved: { ...draft.saved, ...pick(record, moved) },
    given: record,
    seen: { ...pick(draft.saved, contested), ...pick<Partial<Values>>(draft.seen, stillSeen) },
  };
}

/** `told` has the values that a refusal has since shown to the person. */
export function editOf<Values, Fields extends object>(
  { values, saved, seen }: Draft<Values>,
  toFields: (values: Values) => Fields,
  told?: object,
): Edit<Fields> {
  const fields = toFields(values);
  const changed = differing(toFields(saved), fields);
  return {
    changes: pick(fields, changed),
    expected: pick({ ...toFields({ ...saved, ...seen }), ...told }, changed),
  };
}
