import { useEffect, useState } from 'react';

const SETTLES_AFTER = 500;

/** True for a moment after rows have moved, when a tap may be meant for the row that was there before. */
export function useIsShifting(keys: readonly string[]): boolean {
  const order = keys.join();
  const [last, setLast] = useState({ order, isShifting: false });
  if (last.order !== order) setLast({ order, isShifting: last.isShifting || !order.startsWith(last.order) });

  useEffect(() => {
    if (!last.isShifting) return;
    const timer = setTimeout(() => setLast({ order: last.order, isShifting: false }), SETTLES_AFTER);
    return () => clearTimeout(timer);
  }, [last]);
  return last.isShifting;
}
