import { useEffect, useState } from 'react';

import { type Instant, MINUTE_MS } from '@/domain/days';

/** The time to the minute, so that "5 min ago" keeps up on an open screen. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
