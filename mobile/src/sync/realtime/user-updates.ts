import type { Position } from '@waypost/domain/tracking';
import { isAssignable, type User } from '@waypost/domain/user';
import { selectThread } from '../../store/chat/chat-selectors';
import type { AppThunk } from '../../store/create-store';
import type { RootState } from '../../store/root-reducer';
import { usersApi } from '../../store/users-api';

/** Positions change too often to refetch the team each time, so the cached list is edited in place. */
export function applyPositions(positions: Position[]): AppThunk<void> {
  const positionsByUserId = new Map(positions.map((position) => [position.userId, position]));
  return (dispatch) => {
    dispatch(
      usersApi.util.updateQueryData('listUsers', undefined, (members) => {
        for (const member of members) {
          const position = positionsByUserId.get(member.id);
          if (!position || position.at <= (member.lastFixAt ?? '')) continue;
          member.lastLat = position.lat;
          member.lastLng = position.lng;
          member.lastFixAt = position.at;
          member.lastBattery = position.battery;
        }
      }),
    );
  };
}

/** Whether the thread list no longer describes `user`. A shift change leaves it current. */
export function isThreadOutdated(state: RootState, user: User): boolean {
  const thread = selectThread(state, user.id);
  if (!thread) return isAssignable(user);
  return thread.employeeName !== user.displayName || thread.isReadOnly === isAssignable(user);
}
