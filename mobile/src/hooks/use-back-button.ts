import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` for Android's back button instead of leaving the screen. Null restores the default. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
