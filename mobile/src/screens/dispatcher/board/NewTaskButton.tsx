import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui';

export function NewTaskButton({ date }: { date?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      icon="add"
      label="New task"
      onPress={() => navigation.navigate('TaskEditor', { mode: 'create', date })}
    />
  );
}
