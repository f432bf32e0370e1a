import { useEffect, useState } from 'react';

// A timer cannot be set for as long as 30 days.
const LONGEST_WAIT = 60 * 60 * 1000;

/** True until the time comes, also while the screen stays open. */
export function useIsAhead(time: string | undefined): boolean {
  const [now, setNow] = useState(Date.now);
  const at = time ? Date.parse(time) : 0;
  useEffect(() => {
    if (at <= now) return;
    const timer = setTimeout(() => setNow(Math.max(Date.now(), now + 1)), Math.min(at - Date.now(), LONGEST_WAIT));
    return () => clearTimeout(timer);
  }, [at, now]);
  return at > now;
}
