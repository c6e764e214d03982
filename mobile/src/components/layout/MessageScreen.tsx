import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Screen, ScrollContent } from '../ui';

type MessageScreenProps = ComponentProps<typeof EmptyState> & { footer: ReactNode };

/** A full screen that explains why the app cannot continue. `children` go below the message. */
export function MessageScreen({ footer, children, ...messageProps }: MessageScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollContent footer={footer} contentContainerStyle={{ paddingTop: insets.top }}>
        <EmptyState {...messageProps} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
