import { useNavigation } from '@react-navigation/native';
import { SECOND_MS } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/text';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useIsOnline } from '../../hooks/use-observable';
import { useAppSelector } from '../../store/hooks';
import type { Mutation } from '../../store/queue/mutation';
import { selectMutations, selectTaskMutations } from '../../store/queue/queue-selectors';
import { Banner, type BannerProps } from '../ui';
import { UPLOAD_FAILED_LABEL } from './DeliveryChip';

/** A change that is sent sooner than this never moves the content below the banner. */
const SLOW_SEND_DELAY_MS = 2 * SECOND_MS;

function describeQueue(mutations: Mutation[], isOnline: boolean, isSlow: boolean): BannerProps | null {
  const problems = mutations.flatMap(({ problem }) => problem ?? []);
  const decisionCount = problems.filter(({ type }) => type !== 'failed').length;
  const changes = formatCount(mutations.length, 'change');
  if (decisionCount > 0) {
    return {
      severity: 'error',
      title: `${formatCount(decisionCount, 'change needs', 'changes need')} your attention`,
    };
  }
  if (problems.length > 0) return { severity: 'error', title: UPLOAD_FAILED_LABEL };
  if (!isOnline)
    return { severity: 'warning', icon: 'time', title: `${changes} will send when you are online` };
  return isSlow ? { severity: 'info', icon: 'cloud-upload', title: `Sending ${changes}…` } : null;
}

/** Opens Unsent Changes. With `taskId`, it counts only that task's changes. */
export function UnsentChangesBanner({ taskId }: { taskId?: string }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mutations = useAppSelector((state) =>
    taskId ? selectTaskMutations(state, taskId) : selectMutations(state),
  );
  const hasMutations = mutations.length > 0;
  const isSlow = useDebouncedValue(hasMutations, SLOW_SEND_DELAY_MS);

  const banner = hasMutations ? describeQueue(mutations, isOnline, isSlow) : null;
  return banner && <Banner {...banner} onPress={() => navigation.navigate('UnsentChanges')} />;
}
