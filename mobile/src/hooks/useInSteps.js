import { useEffect, useMemo, useState } from 'react';

const STEPS = 3;

function overlay(items, count, earlier) {
  const head = items.slice(0, count);
  const ids = new Set(head.map(item => item.id));
  return [...head, ...earlier.slice(count, items.length).filter(item => !ids.has(item.id))];
}

/**
 * Takes a `useList`, and brings a new search's rows in from the top, `size` at a time. Drawn in one
 * go, a screenful holds up the next letter typed on a slow phone.
 */
export function useInSteps(query, size) {
  const { id, items, isPlaceholderData } = query;
  const [shown, setShown] = useState({ id, step: STEPS, rows: items });
  const step = shown.id === id ? shown.step : 1;
  const isWhole = isPlaceholderData || step === STEPS || items.length <= step * size;
  const earlier = isWhole ? undefined : shown.rows;
  const rows = useMemo(
    () => (earlier ? overlay(items, step * size, earlier) : items),
    [items, step, size, earlier],
  );

  useEffect(() => {
    if (isPlaceholderData || (step === STEPS && shown.rows === rows)) return undefined;
    const timer = setTimeout(() => setShown({ id, step: isWhole ? STEPS : step + 1, rows }));
    return () => clearTimeout(timer);
  }, [id, step, rows, isWhole, isPlaceholderData, shown.rows]);

  return { ...query, items: rows, hasNextPage: isWhole && query.hasNextPage };
}
