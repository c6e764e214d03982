import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { PushData } from '@waypost/domain/push';
import type { Role } from '@waypost/domain/user';
import { useEffect } from 'react';
import { useServices } from '../services/services-context';
import type { EmployeeTabParams, RootStackParams } from './routes';

type Navigation = NavigationProp<RootStackParams>;

const EMPLOYEE_TAB_BY_PUSH_TYPE: Partial<Record<PushData['type'], keyof EmployeeTabParams>> = {
  thread: 'Chat',
  shift: 'Profile',
};

function openEmployeeScreen(navigation: Navigation, data: PushData): void {
  if (data.type === 'task') {
    navigation.navigate('TaskDetail', { taskId: data.taskId }, { pop: true });
  } else {
    const screen = EMPLOYEE_TAB_BY_PUSH_TYPE[data.type] ?? 'Tasks';
    navigation.navigate('EmployeeTabs', { screen }, { pop: true });
  }
}

function openDispatcherScreen(navigation: Navigation, data: PushData): void {
  if (data.type === 'task') navigation.navigate('TaskHistory', { taskId: data.taskId }, { pop: true });
  else if (data.type === 'thread') navigation.navigate('Thread', { threadId: data.threadId }, { pop: true });
  else if (data.type === 'check_in_review') navigation.navigate('CheckInReview', undefined, { pop: true });
  else navigation.navigate('DispatcherTabs', { screen: 'Board' }, { pop: true });
}

/**
 * Opens the subject of a tapped notification. The tabs of `role` call it, so the tap that launched the
 * app is handled once the session and the navigator are ready.
 */
export function useNotificationTaps(role: Role): void {
  const navigation = useNavigation<Navigation>();
  const { notifications } = useServices();
  const openScreen = role === 'employee' ? openEmployeeScreen : openDispatcherScreen;

  useEffect(
    () => notifications.subscribeToTaps((data) => openScreen(navigation, data)),
    [notifications, navigation, openScreen],
  );
}
