const isSame = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const pick = (record, fields) =>
  Object.fromEntries(
    fields.filter(field => record[field] !== undefined).map(field => [field, record[field]]),
  );

/** The proposed values that differ from the current ones, or null when none does. */
export function changedFields(current, proposed) {
  const changed = Object.entries(proposed).filter(
    ([field, value]) => value !== undefined && !isSame(current[field], value),
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

/** A record has one revision at a time: an edit amends it, and may leave nothing to review. */
export const amendRevision = (record, values) =>
  changedFields(record, { ...record.pendingRevision, ...values });

/** A business or product as it will be if its waiting revision is approved. */
export const withRevision = record => ({ ...record, ...record.pendingRevision });
