import { useEffect, useState } from 'react';

/** The time, redrawn each minute, so that an order's age keeps up on a screen left open. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
