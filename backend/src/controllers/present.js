/** A record's `id` and these fields, with null for any that is unset. Nothing else ever leaves. */
export function present(record, fields) {
  const shown = { id: record._id };
  for (const field of fields) shown[field] = record[field] ?? null;
  return shown;
}

export const presentPage = ({ items, nextCursor }, presentItem) => ({
  items: items.map(item => presentItem(item)),
  nextCursor,
});

export const presentOutcome = ({ saved, failures }) => ({
  done: saved.length,
  failed: failures.map(({ id, name, refusal: { code, message, fields } }) => ({
    id,
    name,
    code,
    message,
    fields,
  })),
});
