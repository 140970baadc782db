import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../services/failure';
import { Blank } from './Blank';
import { Skeleton } from './Skeleton';

export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryResult<Data>;
  skeletonCards?: number;
  children: (data: Data) => ReactNode;
}

/** Gives a query its skeleton and its error view. Data that it already has stays on show through a failed refresh. */
export function Loaded<Data>({
  query,
  skeletonCards = 3,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <Blank
        icon="cloud-offline-outline"
        title={t('common.loadFailed')}
        hint={describeFailure(t, query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return <Skeleton cards={skeletonCards} />;
}
