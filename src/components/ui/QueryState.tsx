import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The part of a React Query result that decides what a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  isError: boolean;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the query's data, even when stale. Without data, shows its offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notStored.title')}
        help={t('common.notStored.help')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed.title')}
        help={t('common.loadFailed.help')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return <>{skeleton}</>;
}
