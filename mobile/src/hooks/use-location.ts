import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { allowsTracking, type LocationAccess, type LocationSample } from '../services/location-service';
import { useServices } from '../services/services-context';
import { useObservable } from './use-observable';

/** Null until it has been read. It is read again on each return to the foreground. */
export function useLocationAccess(): LocationAccess | null {
  return useObservable(useServices().shiftTracker.access);
}

/** The phone's position, for display only. It follows the GPS only while the screen is visible. */
export function useCurrentPosition(): LocationSample | null {
  const { location, isForeground, crashReporter } = useServices();
  const access = useLocationAccess();
  const isAvailable = allowsTracking(access) || access === 'background_denied';
  const isFocused = useIsFocused();
  const isWatching = useObservable(isForeground) && isFocused && isAvailable;
  const [sample, setSample] = useState<LocationSample | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    const subscription = location.watchSamples(setSample).catch(crashReporter.recordError);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isWatching, location, crashReporter]);

  return isAvailable ? sample : null;
}
