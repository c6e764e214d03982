import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Screen } from '../../../components/ui';
import { useSession } from '../../../session/session-context';
import { isConsentAnswered, markConsentAnswered } from '../../../tracking/location-consent';
import { LocationConsentScreen } from './LocationConsentScreen';

/** Shows Location Consent in place of `children` until the employee has answered it. */
export function LocationConsentGate({ children }: PropsWithChildren): ReactNode {
  const { services, userId } = useSession();
  const { storage, crashReporter } = services;
  const [isAnswered, setIsAnswered] = useState<boolean | null>(null);

  useEffect(() => {
    // After a storage failure the employee is asked again.
    isConsentAnswered(storage, userId).then(setIsAnswered, () => setIsAnswered(false));
  }, [storage, userId]);

  function recordAnswer(): void {
    setIsAnswered(true);
    markConsentAnswered(storage, userId).catch(crashReporter.recordError);
  }

  if (isAnswered === null) return <Screen />;
  return isAnswered ? children : <LocationConsentScreen onAnswer={recordAnswer} />;
}
