import { Button } from '@mantine/core';
import { mdiPrinterOutline } from '@mdi/js';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  Card,
  CardColumns,
  DownloadButton,
  Icon,
  Page,
  QueryState,
  SelectionBar,
} from '../../../shared/components';
import { EmptyRegister } from '../../../shared/dashboards';
import { useSite } from '../../../shared/session/workspace';
import { formatNumber } from '../../../shared/utils/text';
import { BATCH_SIZE, exportChangeOutList, getChangeOutListQuery } from '../changeOutApi';
import { ChangeOutFilterBar } from '../components/ChangeOutFilterBar';
import { ChangeOutTable } from '../components/ChangeOutTable';
import { PartTotalsCard } from '../components/PartTotalsCard';
import { PrintHeader } from '../components/PrintHeader';
import { RecordChangeOutDialog } from '../components/RecordChangeOutDialog';
import { useChangeOutFilters } from '../useChangeOutFilters';
import { type Tick, useTicks } from '../useTicks';

export function ChangeOutPage() {
  const site = useSite();
  const { parameters } = useChangeOutFilters();
  const query = useInfiniteQuery(getChangeOutListQuery(site.id, parameters));
  const items = query.data?.items ?? [];
  const { ticks, setTicked, removeTicks } = useTicks(items);
  const [recordingTicks, setRecordingTicks] = useState<Tick[] | null>(null);
  const isSiteUnmapped = query.data?.hasRegister === false && parameters.conveyorId.length === 0;
  const isOverLimit = ticks.length > BATCH_SIZE;

  const listCard = (
    <Card isFlush>
      <ChangeOutFilterBar />
      <QueryState query={query}>
        {(list) => (
          <ChangeOutTable
            list={list}
            ticks={ticks}
            setTicked={setTicked}
            isLoadingMore={query.isFetchingNextPage}
            onLoadMore={() => void query.fetchNextPage()}
          />
        )}
      </QueryState>
    </Card>
  );

  return (
    <Page
      title="Change-out list"
      description="Rollers to change at the next shutdown, from tail to head."
      actions={
        <>
          <Button
            variant="default"
            leftSection={<Icon path={mdiPrinterOutline} size={18} />}
            disabled={items.length === 0}
            onClick={() => window.print()}
          >
            Print
          </Button>
          <DownloadButton
            disabled={items.length === 0}
            download={() => exportChangeOutList(site.id, parameters)}
          >
            Export XLSX
          </DownloadButton>
        </>
      }
    >
      <PrintHeader />
      {isSiteUnmapped ? (
        <EmptyRegister />
      ) : (
        <CardColumns aside={<PartTotalsCard list={query.data} isLoading={query.isPending} />}>
          {listCard}
        </CardColumns>
      )}
      <SelectionBar selectedCount={ticks.length} onClear={() => setTicked(items, false)}>
        <Button disabled={isOverLimit} onClick={() => setRecordingTicks(ticks)}>
          {isOverLimit ? `Record up to ${formatNumber(BATCH_SIZE)} at once` : 'Record as replaced'}
        </Button>
      </SelectionBar>
      {recordingTicks && (
        <RecordChangeOutDialog
          ticks={recordingTicks}
          onRecorded={() => removeTicks(recordingTicks)}
          onClose={() => setRecordingTicks(null)}
        />
      )}
    </Page>
  );
}
