import { Box, Button, Group, Skeleton, Stack } from '@mantine/core';
import { mdiCloudOffOutline, mdiFileQuestionOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError, hasErrorCode } from '../api/errors';
import { refreshQueries } from '../api/queryClient';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const SKELETON_WIDTHS = ['42%', '30%', '48%', '36%', '26%'];

export function LoadingRows({ rowCount = SKELETON_WIDTHS.length }: { rowCount?: number }) {
  return (
    <Stack gap={24} p={20} role="status" aria-label="Loading">
      {SKELETON_WIDTHS.slice(0, rowCount).map((width) => (
        <Group key={width} wrap="nowrap">
          <Skeleton h={36} w={36} flex="none" />
          <Stack gap={8} flex={1}>
            <Skeleton h={12} w={width} />
            <Skeleton h={10} w="20%" />
          </Stack>
          <Skeleton h={24} w={88} radius="xl" />
        </Group>
      ))}
    </Stack>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Puts the loading and failed states on a card, for a query that fills a whole page. */
  isPage?: boolean;
  loadingRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** The loading and failed states of `query`. Its data stays visible when a refresh fails. */
export function QueryState<Data>({ query, isPage, loadingRowCount, children }: Props<Data>) {
  const { data, error } = query;
  const isNotFound = hasErrorCode(error, 'not_found');
  const retryProps = {
    children: 'Try again',
    onClick: () => {
      void query.refetch();
      // The page's other queries have usually failed for the same cause.
      void refreshQueries();
    },
  };

  if (data !== undefined) {
    return (
      <>
        {error && (
          <Box p={isPage ? 0 : 12}>
            <Notice
              tone="corrective"
              action={<Button size="xs" variant="default" {...retryProps} />}
            >
              This may be out of date. {describeError(error)}
            </Notice>
          </Box>
        )}
        {children(data)}
      </>
    );
  }
  const state = error ? (
    <div role="alert">
      <EmptyState
        icon={isNotFound ? mdiFileQuestionOutline : mdiCloudOffOutline}
        tone={isNotFound ? 'neutral' : 'critical'}
        title={isNotFound ? 'Not found' : 'This could not be loaded'}
        message={describeError(error)}
        action={!isNotFound && <Button {...retryProps} />}
      />
    </div>
  ) : (
    <LoadingRows rowCount={loadingRowCount} />
  );
  return isPage ? <Card isFlush>{state}</Card> : state;
}
