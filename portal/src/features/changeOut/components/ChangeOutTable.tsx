import { Box, Button, Checkbox, Text, VisuallyHidden } from '@mantine/core';
import { mdiCheckAll, mdiRecordCircleOutline } from '@mdi/js';

import { EmptyState, Notice } from '../../../shared/components';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import type { ChangeOutBatch } from '../changeOutApi';
import type { SetTicked, Tick } from '../useTicks';
import classes from './changeOut.module.css';
import { ChangeOutRow } from './ChangeOutRow';

const COLUMN_LABELS = ['Station', 'Chainage', 'Slot', 'Fault', 'Part and item'];

interface Props {
  list: ChangeOutBatch;
  ticks: Tick[];
  setTicked: SetTicked;
  isLoadingMore: boolean;
  onLoadMore: () => void;
}

export function ChangeOutTable({ list, ticks, setTicked, isLoadingMore, onLoadMore }: Props) {
  if (list.items.length === 0) return <EmptyList hasRegister={list.hasRegister} />;
  const tickedIds = new Set(ticks.map(({ rollerId }) => rollerId));
  const itemsByConveyor = Map.groupBy(list.items, ({ conveyorCode }) => conveyorCode);
  return (
    <>
      {list.nextCursor && (
        <Box p={12}>
          <Notice
            tone="corrective"
            action={
              <Button
                size="xs"
                variant="default"
                loading={isLoadingMore}
                data-print="hidden"
                onClick={onLoadMore}
              >
                Show more
              </Button>
            }
          >
            These are the first {formatNumber(list.items.length)} of{' '}
            {formatCount(list.totalCount, 'roller')}. The store’s totals and the export cover them
            all.
          </Notice>
        </Box>
      )}
      <table className={classes.table} aria-label="Rollers to change">
        <thead>
          <tr>
            <th scope="col" data-compact>
              <VisuallyHidden>Changed</VisuallyHidden>
            </th>
            {COLUMN_LABELS.map((label) => (
              <th key={label} scope="col" data-numeric={label === 'Chainage' || undefined}>
                {label}
              </th>
            ))}
          </tr>
        </thead>
        {[...itemsByConveyor].map(([conveyorCode, items]) => {
          const tickedCount = items.filter(({ rollerId }) => tickedIds.has(rollerId)).length;
          return (
            <tbody key={conveyorCode}>
              <tr className={classes.conveyor}>
                <td data-compact>
                  <div data-print="hidden">
                    <Checkbox
                      aria-label={`Tick all of ${conveyorCode}`}
                      checked={tickedCount === items.length}
                      indeterminate={tickedCount > 0 && tickedCount < items.length}
                      onChange={() => setTicked(items, tickedCount === 0)}
                    />
                  </div>
                </td>
                <th scope="rowgroup" colSpan={COLUMN_LABELS.length}>
                  {conveyorCode}
                  <Text span size="sm" c="dimmed" ml={10}>
                    {formatCount(items.length, 'roller')}
                    {list.nextCursor && ' shown'}
                  </Text>
                </th>
              </tr>
              {items.map((item) => (
                <ChangeOutRow
                  key={item.rollerId}
                  item={item}
                  isTicked={tickedIds.has(item.rollerId)}
                  setTicked={setTicked}
                />
              ))}
            </tbody>
          );
        })}
      </table>
    </>
  );
}

function EmptyList({ hasRegister }: { hasRegister: boolean }) {
  return hasRegister ? (
    <EmptyState
      icon={mdiCheckAll}
      title="Nothing to change"
      message="A roller joins this list as soon as a fault is logged on it."
    />
  ) : (
    <EmptyState
      icon={mdiRecordCircleOutline}
      tone="neutral"
      title="No idlers are mapped here yet"
      message="The idler register has no rollers on these conveyors. Choose others."
    />
  );
}
