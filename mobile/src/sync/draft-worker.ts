import { recoverPickedPhotos } from '../media/pick-media';
import type { SessionWorker, UserSession } from '../session/user-session';
import { selectUser } from '../store/account-slice';
import { pickerClosed, selectDraftMediaIds } from '../store/drafts-slice';
import { selectQueuedMedia } from '../store/queue/queue-selectors';
import { sendAllDrafts, sendOrphanedDrafts } from '../store/send-drafts';

/** Runs only at the start of a session, when no file can be between the file store and its draft. */
async function deleteUnreferencedFiles({
  store,
  services: { fileStore },
  userId,
}: UserSession): Promise<void> {
  const fileIds = await fileStore.listFileIds(userId);
  const state = store.getState();
  const referencedIds = new Set([
    ...selectDraftMediaIds(state),
    ...selectQueuedMedia(state).map(({ id }) => id),
  ]);
  const unreferencedIds = fileIds.filter((id) => !referencedIds.has(id));
  await Promise.all(unreferencedIds.map((id) => fileStore.deleteFile({ id, ownerId: userId })));
}

/** Recovers the photo of an interrupted camera, and sends the drafts that the user can no longer finish. */
export function startDraftWorker(session: UserSession): SessionWorker {
  const { dispatch } = session.store;
  const { recordError } = session.services.crashReporter;

  const stopListening = session.startListening({
    predicate: (action, state, previousState) =>
      pickerClosed.match(action) ||
      state.employeeTasks.cache !== previousState.employeeTasks.cache ||
      selectUser(state).role !== selectUser(previousState).role,
    effect: () => dispatch(sendOrphanedDrafts()),
  });
  deleteUnreferencedFiles(session).catch(recordError);
  dispatch(recoverPickedPhotos()).catch(recordError);
  dispatch(sendOrphanedDrafts()).catch(recordError);

  return { stop: stopListening, sendUnsentWork: () => dispatch(sendAllDrafts()) };
}
