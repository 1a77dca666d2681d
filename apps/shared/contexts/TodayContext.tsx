import { cityDate, type Clock } from '@placard/domain';
import { focusManager } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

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

const TodayContext = createContext('');

/** The current date in New York. */
export const useToday = () => useContext(TodayContext);

/** One timer serves every row, and rows re-render only when the date changes. */
export function TodayProvider({ children }: PropsWithChildren) {
  const now = useNow(useServices().device.clock);
  return <TodayContext value={cityDate(now)}>{children}</TodayContext>;
}
