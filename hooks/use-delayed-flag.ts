import { useEffect, useState } from 'react';

const DELAY_MS = 1_500;

/** Returns true once `flag` has stayed true for `DELAY_MS`, so that a brief state never flashes. */
export function useDelayedFlag(flag: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) {
      return undefined;
    }
    const timeout = setTimeout(() => setHasElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [flag]);

  return flag && hasElapsed;
}
