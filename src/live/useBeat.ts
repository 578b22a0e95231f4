import { replaceEqualDeep } from '@tanstack/react-query';
import { useContext, useEffect, useRef, useState } from 'react';
import { InViewContext } from './InView';
import { useActive } from './useActive';

/**
 * Looks at a buffer that fills outside React, every `everyMs` while the caller is in sight, and renders when
 * what it sees has changed. Beats fall on multiples of their period, so that several land in one frame.
 */
export function useBeat<T>(everyMs: number, look: () => T, wanted = true): T {
  const inView = useContext(InViewContext);
  const beating = useActive() && inView && wanted;
  const [seen, setSeen] = useState(look);
  // A ref, because useEffectEvent keeps its first closure inside memo() in this version of React.
  const latest = useRef({ seen, look });
  useEffect(() => {
    latest.current = { seen, look };
  });

  useEffect(() => {
    if (!beating) return;
    const untilNext = (): number => (Math.round(Date.now() / everyMs) + 1) * everyMs - Date.now();
    const beat = (): void => {
      const next = replaceEqualDeep(latest.current.seen, latest.current.look());
      if (next !== latest.current.seen) setSeen(next);
      timer = setTimeout(beat, untilNext());
    };
    // The first poll has no delay, so a component that scrolls into view does not show a stale value.
    let timer = setTimeout(beat, 0);
    return () => clearTimeout(timer);
  }, [beating, everyMs]);

  return seen;
}
