import { Text } from '@mantine/core';
import { mdiPackageVariantClosed } from '@mdi/js';

import type { Schemas } from '../../../shared/api/types';
import {
  Card,
  type Column,
  LoadingRows,
  SummaryTable,
  TitleCell,
} from '../../../shared/components';
import { CardMessage } from '../../../shared/dashboards';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import type { ChangeOutBatch } from '../changeOutApi';
import classes from './changeOut.module.css';

const COLUMNS: Column<Schemas['PartTotal']>[] = [
  {
    label: 'Part and item',
    render: (row) => (
      <TitleCell title={row.partNumber} subtitle={row.itemNumber ?? 'No item number'} />
    ),
  },
  {
    label: 'Quantity',
    isNumeric: true,
    render: (row) => <Text fw={700}>{formatNumber(row.quantity)}</Text>,
  },
];

export function PartTotalsCard({ list, isLoading }: { list?: ChangeOutBatch; isLoading: boolean }) {
  const hasParts = list !== undefined && list.totalCount > 0;
  return (
    <div className={classes.totals}>
      <Card
        title="Parts for the store"
        description={hasParts && `${formatCount(list.totalCount, 'roller')} in all`}
        isFlush
      >
        {isLoading && <LoadingRows rowCount={3} />}
        {hasParts && (
          <SummaryTable
            label="Parts for the store"
            columns={COLUMNS}
            rows={list.partTotals}
            getRowId={(row) => row.partNumber}
          />
        )}
        {!isLoading && !hasParts && (
          <CardMessage icon={mdiPackageVariantClosed}>
            The quantity of each part on the list appears here.
          </CardMessage>
        )}
      </Card>
    </div>
  );
}
