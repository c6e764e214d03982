import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ui';

interface BoardMenuProps {
  hasTasks: boolean;
  /** The date that "Plan the day" starts with. */
  planDate: string;
  onSelectTasks: () => void;
  onTransferTasks: () => void;
  onClose: () => void;
}

export function BoardMenu({
  hasTasks,
  planDate,
  onSelectTasks,
  onTransferTasks,
  onClose,
}: BoardMenuProps): ReactNode {
  const navigation = useNavigation();

  const dispatchActions: SheetAction[] = [
    {
      title: 'Plan the day',
      subtitle: 'Share out tasks and order the routes',
      icon: 'git-branch',
      onPress: () => navigation.navigate('DayPlan', { date: planDate }),
    },
    {
      title: 'Select tasks',
      subtitle: 'Assign, reschedule or cancel several',
      icon: 'checkbox',
      onPress: onSelectTasks,
    },
    {
      title: "Move an employee's tasks",
      subtitle: 'For a sick day or a breakdown',
      icon: 'swap-horizontal',
      onPress: onTransferTasks,
    },
  ];
  const setupActions: SheetAction[] = [
    {
      title: 'Import tasks',
      subtitle: 'From a CSV or Excel file',
      icon: 'cloud-upload',
      onPress: () => navigation.navigate('TaskImport'),
    },
    {
      title: 'Saved sites',
      subtitle: 'Clients, pins and access notes',
      icon: 'business',
      onPress: () => navigation.navigate('Sites'),
    },
    {
      title: 'Recurring visits',
      subtitle: 'Tasks that repeat on a schedule',
      icon: 'repeat',
      onPress: () => navigation.navigate('SeriesList'),
    },
  ];

  return (
    <ActionSheet
      title="Board tools"
      actions={hasTasks ? [...dispatchActions, ...setupActions] : setupActions}
      onClose={onClose}
    />
  );
}
