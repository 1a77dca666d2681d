import { cityDate, type Clock } from '@placard/domain';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../contexts';

const TICK_INTERVAL_MS = 30_000;

/** The time of `clock`, updated periodically and when the app returns to the foreground. */
export function useNow(clock: Clock): Date {
  const [now, setNow] = useState(clock);

  useEffect(() => {
    const updateNow = () => setNow(clock());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);

  return now;
}

/** The current date in New York. */
export function useToday(): string {
  const now = useNow(useServices().device.clock);
  return useMemo(() => cityDate(now), [now]);
}
