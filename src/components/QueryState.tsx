import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, else the failure with Retry, else the skeleton. */
export function QueryState<Data>({ query, skeleton, isCompact, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
}
