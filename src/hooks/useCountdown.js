import { useEffect, useState } from 'react';

/** Returns the whole seconds until `deadline` (epoch milliseconds), updated every second. */
export function useCountdown(deadline) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.ceil((deadline - now) / 1000));
}
