import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Light status bar icons over the header gradient, while this screen is focused. Otherwise they follow the theme. */
export function HeaderStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
