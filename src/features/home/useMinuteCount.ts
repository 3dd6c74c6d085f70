import { useEffect, useState } from 'react';

/** Increases every minute, so that relative times such as "4 min ago" render again. */
export function useMinuteCount(): number {
  const [minuteCount, setMinuteCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setMinuteCount((count) => count + 1), 60_000);
    return () => clearInterval(timer);
  }, []);
  return minuteCount;
}
