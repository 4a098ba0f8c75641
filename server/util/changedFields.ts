/** The fields of an edit that differ from what is stored. */
export const changedFields = <Edit extends object>(
  stored: { [Name in keyof Edit]?: unknown },
  edit: Edit,
): Partial<Edit> =>
  Object.fromEntries(
    Object.entries(edit).filter(
      ([name, value]) => value !== undefined && value !== stored[name as keyof Edit],
    ),
  ) as Partial<Edit>;
