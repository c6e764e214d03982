import type { ServerFrame } from '@waypost/domain/socket-frames';
import { SECOND_MS } from '@waypost/domain/time';
import type { SessionWorker, UserSession } from '../../session/user-session';
import { selectThread } from '../../store/chat/chat-selectors';
import { messagesReceived, threadRead } from '../../store/chat/chat-slice';
import { refreshThreads } from '../../store/chat/chat-thunks';
import { refreshRequested, tasksChanged, userChanged } from '../../store/sync-actions';
import { IdBatcher } from './id-batcher';
import { applyPositions, isThreadOutdated } from './user-updates';

/** An import or the start of a working day sends hundreds of frames, which must not cause as many requests. */
const MIN_REFETCH_INTERVAL_MS = SECOND_MS;

/** Keeps the socket open while the app is in the foreground, and turns its frames into store actions. */
export function startSocketWorker({ store, startListening, socket, services }: UserSession): SessionWorker {
  const { dispatch } = store;
  const changedTasks = new IdBatcher(MIN_REFETCH_INTERVAL_MS, (taskIds) =>
    dispatch(tasksChanged({ taskIds })),
  );
  const changedUsers = new IdBatcher(MIN_REFETCH_INTERVAL_MS, (userIds) =>
    userIds.forEach((userId) => dispatch(userChanged({ userId }))),
  );
  const changedThreads = new IdBatcher(MIN_REFETCH_INTERVAL_MS, () => void dispatch(refreshThreads()));

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'authenticated':
        dispatch(refreshRequested());
        break;
      case 'message':
        dispatch(messagesReceived([frame.message]));
        if (!selectThread(store.getState(), frame.message.threadId))
          changedThreads.addIds([frame.message.threadId]);
        break;
      case 'read':
        dispatch(threadRead(frame));
        break;
      case 'task_changed':
        changedTasks.addIds(frame.taskIds);
        break;
      case 'user_changed':
        changedUsers.addIds([frame.user.id]);
        if (isThreadOutdated(store.getState(), frame.user)) changedThreads.addIds([frame.user.id]);
        break;
      case 'positions':
        dispatch(applyPositions(frame.positions));
        break;
    }
  }

  function updateConnection(): void {
    if (services.isForeground.getValue()) socket.start();
    else socket.pause();
  }

  startListening({ actionCreator: refreshRequested, effect: () => dispatch(refreshThreads()) });
  const unsubscribers = [
    socket.subscribeToFrames(handleFrame),
    services.isForeground.subscribe(updateConnection),
    services.isOnline.subscribe(updateConnection),
  ];
  updateConnection();

  return {
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      [changedTasks, changedUsers, changedThreads].forEach((batcher) => batcher.stop());
      socket.stop();
    },
  };
}
