import { useFocusEffect } from '@react-navigation/native';
import type { MapTask } from '@waypost/domain/live-map';
import { isAssignable, type TeamMember } from '@waypost/domain/user';
import { useCallback, useMemo } from 'react';
import { useSession } from '../../../session/session-context';
import { useListMapTasksQuery, watchMapTasks } from '../../../store/live-map-api';
import { useListUsersQuery } from '../../../store/users-api';

export interface LiveMapData {
  employees: TeamMember[];
  tasks: MapTask[];
}

interface LiveMapQuery {
  currentData: LiveMapData | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function useLiveMapData(date: string): LiveMapQuery {
  const session = useSession();
  const usersQuery = useListUsersQuery();
  const tasksQuery = useListMapTasksQuery(date);
  const { data: tasks, refetch: refetchTasks } = tasksQuery;
  const employees = useMemo(() => usersQuery.data?.filter(isAssignable), [usersQuery.data]);

  useFocusEffect(
    useCallback(() => {
      void refetchTasks();
      return watchMapTasks(session, date);
    }, [session, date, refetchTasks]),
  );

  return {
    currentData: employees && tasks && { employees, tasks },
    error: usersQuery.error ?? tasksQuery.error,
    isFetching: usersQuery.isFetching || tasksQuery.isFetching,
    refetch: () => Promise.all([usersQuery.refetch(), refetchTasks()]),
  };
}
