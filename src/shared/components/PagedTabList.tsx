import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '../hooks/usePagedQuery';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadState } from './LoadState';
import { RefreshFailedNotice } from './notices';
import { TabList } from './TabList';

interface PagedTabListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  emptyState: EmptyStateProps;
}

/** A `TabList` of a list from the API, with its loading, error and empty states. */
export function PagedTabList<Item extends { id: string }>(props: PagedTabListProps<Item>) {
  const { data, error, refetch, loadMore, isLoadingMore } = props.query;
  return (
    <TabList
      items={data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={props.renderItem}
      header={
        <>
          {props.header}
          {data && <RefreshFailedNotice error={error} onRetry={refetch} />}
        </>
      }
      placeholder={
        data ? <EmptyState {...props.emptyState} /> : <LoadState error={error} onRetry={refetch} />
      }
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
    />
  );
}
