import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { formatCount, formatList } from '../../format/text';
import { selectUser } from '../../store/account-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Conflict, WorkSummary } from '../../store/queue/conflict';
import { isVersioned, type VersionedMutation } from '../../store/queue/mutation';
import { selectOpenConflict, selectTaskMutations } from '../../store/queue/queue-selectors';
import {
  conflictAcknowledged,
  conflictPostponementChanged,
  conflictResubmitted,
} from '../../store/queue/queue-slice';
import { PhotoGrid } from '../media/PhotoGrid';
import { Banner, Button, IconTile, playHaptic, Sheet, type SheetProps } from '../ui';
import { describeMutation } from './describe-mutation';
import { DispatcherChanges } from './DispatcherChanges';
import { useDiscardMutation } from './use-discard-mutation';

type ConflictFrameProps = Pick<SheetProps, 'footer' | 'onClose'> & {
  conflict: Conflict;
  children: ReactNode;
};

function ConflictFrame({ conflict, children, ...sheetProps }: ConflictFrameProps): ReactNode {
  useEffect(() => playHaptic('warning'), [conflict.taskId]);
  return (
    <Sheet
      {...sheetProps}
      title="Task changed by dispatcher"
      subtitle={conflict.taskLabel}
      leading={<IconTile name="swap-horizontal" color="warning" />}
    >
      <DispatcherChanges conflict={conflict} />
      {children}
      <PhotoGrid mediaIds={conflict.work.photoIds} tileSize={56} />
    </Sheet>
  );
}

/** "your 3 photos, comment and form answers" */
function describeWork({ photoIds, commentCount, hasFormResponse }: WorkSummary): string {
  const parts = [];
  if (photoIds.length > 0)
    parts.push(photoIds.length === 1 ? 'photo' : formatCount(photoIds.length, 'photo'));
  if (commentCount > 0) parts.push(commentCount === 1 ? 'comment' : 'comments');
  if (hasFormResponse) parts.push('form answers');
  return parts.length > 0 ? `your ${formatList(parts)}` : 'what you did, and when,';
}

/** The dispatcher's change takes precedence, and the employee's work is recorded in history. */
function SavedWorkSheet({ conflict, isSending }: { conflict: Conflict; isSending: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isEmployee = useAppSelector((state) => selectUser(state).role === 'employee');
  const acknowledgeConflict = (): void => void dispatch(conflictAcknowledged(conflict.taskId));

  function openChat(): void {
    acknowledgeConflict();
    navigation.dispatch(StackActions.popTo('EmployeeTabs', { screen: 'Chat' }));
  }

  return (
    <ConflictFrame
      conflict={conflict}
      onClose={acknowledgeConflict}
      footer={
        <>
          <Button label="OK" onPress={acknowledgeConflict} />
          {isEmployee && <Button variant="secondary" label="Message dispatcher" onPress={openChat} />}
        </>
      }
    >
      <Banner
        severity="success"
        icon="shield-checkmark"
        title="Your work is saved"
        message={`The dispatcher ${isSending ? 'will' : 'can'} see ${describeWork(conflict.work)} in the task history.`}
      />
    </ConflictFrame>
  );
}

/** `mutations` are still allowed after the dispatcher's change, and wait for the employee's decision. */
function ResubmitSheet({
  conflict,
  mutations,
}: {
  conflict: Conflict;
  mutations: [VersionedMutation, ...VersionedMutation[]];
}): ReactNode {
  const dispatch = useAppDispatch();
  const discardMutation = useDiscardMutation();
  const actionNames = formatList(mutations.map((mutation) => describeMutation(mutation).label.toLowerCase()));
  return (
    <ConflictFrame
      conflict={conflict}
      onClose={() => dispatch(conflictPostponementChanged({ taskId: conflict.taskId, isPostponed: true }))}
      footer={
        <>
          <Button label="Send again" onPress={() => dispatch(conflictResubmitted(conflict))} />
          <Button variant="secondary" label="Don't send" onPress={() => discardMutation(mutations[0])} />
        </>
      }
    >
      <Banner
        severity="info"
        icon="shield-checkmark"
        title="Nothing is lost"
        message={`You can still send your ${actionNames}, with the original time and photos.`}
      />
    </ConflictFrame>
  );
}

/** Shows the employee's conflicts one at a time, over any screen. */
export function ConflictSheet(): ReactNode {
  const conflict = useAppSelector(selectOpenConflict);
  const mutations = useAppSelector((state) => conflict && selectTaskMutations(state, conflict.taskId));
  if (!conflict || !mutations) return null;

  const [firstAllowed, ...otherAllowed] = mutations.filter(isVersioned);
  if (firstAllowed?.problem?.type !== 'conflict')
    return <SavedWorkSheet conflict={conflict} isSending={mutations.length > 0} />;
  return <ResubmitSheet conflict={conflict} mutations={[firstAllowed, ...otherAllowed]} />;
}
