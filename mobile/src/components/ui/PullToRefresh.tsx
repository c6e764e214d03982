import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme/theme';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A list's `refreshControl`. It spins only for the user's own pull, not for background refetches. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view passes itself to this component as `children`, in `props`.
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
