import { useSyncExternalStore } from 'react';
import type { ReadonlyObservable } from '../services/observable-value';
import { useServices } from '../services/services-context';

export function useObservable<Value>(observable: ReadonlyObservable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useIsOnline(): boolean {
  return useObservable(useServices().isOnline);
}
