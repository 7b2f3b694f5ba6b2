import { useMemo, useState } from 'react';

/** Records ticked in a list. They stay ticked across searches and filters. */
export function useSelection() {
  const [chosen, setChosen] = useState({});
  return useMemo(
    () => ({
      items: Object.values(chosen),
      has: item => item.id in chosen,
      toggle: item =>
        setChosen(({ [item.id]: had, ...others }) =>
          had ? others : { ...others, [item.id]: item },
        ),
      set: items => setChosen(Object.fromEntries(items.map(item => [item.id, item]))),
      clear: () => setChosen({}),
    }),
    [chosen],
  );
}
