import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** The time, with a new render every `everyMs` unless that is null. */
export function useNow(everyMs: number | null) {
  const { clock, system } = useServices().device;
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (everyMs === null) {
      return;
    }
    const timer = setInterval(render, everyMs);
    const stopListening = system.onForeground(render);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs, system]);
  return clock.now();
}

export function useSecondsUntil(deadline: number | null) {
  const { clock } = useServices().device;
  const running = deadline !== null && deadline > clock.now();
  const now = useNow(running ? 1000 : null);
  return running ? Math.max(0, Math.ceil((deadline - now) / 1000)) : 0;
}
