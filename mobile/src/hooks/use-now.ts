import { SECOND_MS } from '@waypost/domain/time';
import { useEffect, useState } from 'react';
import { useSession } from '../session/session-context';

/** The time by the server's clock. It advances every `intervalMs`, and when the app returns to the foreground. */
export function useNow(intervalMs = 30 * SECOND_MS): Date {
  const { clock, services } = useSession();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribers = [clock.offsetMs.subscribe(updateNow), services.isForeground.subscribe(updateNow)];
    return () => {
      clearInterval(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, services, intervalMs]);

  return now;
}
