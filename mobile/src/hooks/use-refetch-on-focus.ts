import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A tab stays mounted, so its query does not refetch by itself when the user returns to it. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
