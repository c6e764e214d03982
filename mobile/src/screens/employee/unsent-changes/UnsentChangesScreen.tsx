import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { Banner, Button, EmptyState, Footer, Screen, spacing, useOverlay } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useNow } from '../../../hooks/use-now';
import { useIsOnline } from '../../../hooks/use-observable';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Mutation } from '../../../store/queue/mutation';
import { selectMutations } from '../../../store/queue/queue-selectors';
import { refreshRequested } from '../../../store/sync-actions';
import { MutationCard } from './MutationCard';

function MutationList({ mutations }: { mutations: Mutation[] }): ReactNode {
  const dispatch = useAppDispatch();
  const { showToast } = useOverlay();
  const isOnline = useIsOnline();
  const now = useNow();

  function retryAll(): void {
    dispatch(refreshRequested());
    showToast(isOnline ? 'Trying again…' : 'You are still offline.', 'info');
  }

  return (
    <>
      <FlashList
        data={mutations}
        keyExtractor={({ clientId }) => clientId}
        renderItem={({ item }) => <MutationCard mutation={item} now={now} />}
        ListHeaderComponent={
          <Banner
            severity="success"
            icon="shield-checkmark"
            title="Saved on this phone"
            message="Your changes stay here until they are sent, even if you close the app."
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Footer>
        <Button variant="secondary" icon="refresh" label="Retry all" onPress={retryAll} />
      </Footer>
    </>
  );
}

export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>): ReactNode {
  const mutations = useAppSelector(selectMutations);
  const hasMutations = mutations.length > 0;
  return (
    <Screen>
      <StackHeader
        title="Unsent changes"
        subtitle={hasMutations ? `${formatCount(mutations.length, 'change')} waiting` : undefined}
      />
      {hasMutations ? (
        <MutationList mutations={mutations} />
      ) : (
        <EmptyState
          icon="cloud-done-outline"
          color="success"
          title="Everything is sent"
          message="Work that you do without a connection waits here until you are online."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
