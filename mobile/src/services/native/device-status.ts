import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { ObservableValue, type ReadonlyObservable } from '../observable-value';

export function observeIsOnline(apiUrl: string): ReadonlyObservable<boolean> {
  const isOnline = new ObservableValue(true);
  // Configure first: it discards existing subscriptions. The default probe would contact Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'HEAD' });
  // Null means not yet known, which counts as online.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    isOnline.setValue(isConnected !== false && isInternetReachable !== false),
  );
  return isOnline;
}

export function observeIsForeground(): ReadonlyObservable<boolean> {
  const isForeground = new ObservableValue(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => isForeground.setValue(state === 'active'));
  return isForeground;
}
