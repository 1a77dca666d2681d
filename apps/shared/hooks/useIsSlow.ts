import { useEffect, useState } from 'react';

const SLOW_RESPONSE_MS = 1000;

/** True once `isWaiting` has been continuously true for SLOW_RESPONSE_MS. */
export function useIsSlow(isWaiting: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setHasTimedOut(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);

  return isWaiting && hasTimedOut;
}
