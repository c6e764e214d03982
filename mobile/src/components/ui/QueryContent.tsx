import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryContentProps<Data> {
  /** The result of an RTK Query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error until the query has data. A failed refetch keeps the data on screen. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonList />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error === undefined || query.isFetching) return skeleton;
  return <ErrorState title={errorTitle} error={query.error} onRetry={() => void query.refetch()} />;
}
