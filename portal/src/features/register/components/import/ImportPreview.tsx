import { Group, Tabs, Text } from '@mantine/core';
import { mdiArchiveOutline, mdiCheckAll, mdiShieldCheckOutline } from '@mdi/js';

import type { Schemas } from '../../../../shared/api/types';
import {
  Card,
  type Column,
  EmptyState,
  Notice,
  SummaryTable,
  TitleCell,
} from '../../../../shared/components';
import { formatCount, formatNumber } from '../../../../shared/utils/text';
import { formatFieldValue } from '../../fields';
import type { ImportResult } from '../../importApi';

type PreviewItem = Schemas['PreviewItem'];

const GROUPS: { subject: PreviewItem['subject']; action: PreviewItem['action']; label: string }[] =
  [
    { subject: 'roller', action: 'changed', label: 'Changed rollers' },
    { subject: 'station', action: 'changed', label: 'Changed stations' },
    { subject: 'part', action: 'changed', label: 'Changed parts' },
    { subject: 'roller', action: 'added', label: 'New rollers' },
    { subject: 'station', action: 'added', label: 'New stations' },
    { subject: 'part', action: 'added', label: 'New parts' },
    { subject: 'conveyor', action: 'added', label: 'New conveyors' },
    { subject: 'roller', action: 'kept', label: 'Kept as replaced' },
    { subject: 'roller', action: 'archived', label: 'Still archived' },
  ];

function describeItem({ action, differences }: PreviewItem) {
  if (action === 'archived') return 'Restore it first to import this row.';
  if (action === 'added') {
    const values = differences.map(({ field, fileValue }) => formatFieldValue(field, fileValue));
    return values.join(' · ') || 'You can give it a name under Conveyors.';
  }
  const isKept = action === 'kept';
  return (
    <Group gap="2px 20px">
      {differences.map(({ field, storedValue, fileValue }) => (
        <span key={field}>
          <Text component="del" inherit c="dimmed" td="line-through">
            {formatFieldValue(field, isKept ? fileValue : storedValue)}
          </Text>
          {isKept ? ' stays ' : ' → '}
          <Text component="ins" inherit fw={600} td="none">
            {formatFieldValue(field, isKept ? storedValue : fileValue)}
          </Text>
        </span>
      ))}
    </Group>
  );
}

const COLUMNS: Column<PreviewItem>[] = [
  { label: 'Row', isCompact: true, render: ({ row }) => formatNumber(row) },
  { label: 'Name', render: ({ name }) => <TitleCell title={name} /> },
  { label: 'Details', render: describeItem },
];

/** What the import leaves alone. */
export function ImportNotices({ result: { counts, noteRows } }: { result: ImportResult }) {
  const { kept, archived, unchanged } = counts.roller;
  return (
    <>
      {kept > 0 && (
        <Notice tone="info" icon={mdiShieldCheckOutline}>
          The file is out of date for {formatCount(kept, 'roller')} replaced in the field. Logged
          replacements stand.
        </Notice>
      )}
      {unchanged > 0 && (
        <Notice tone="neutral" icon={mdiCheckAll}>
          Already up to date: {formatCount(unchanged, 'roller')}.
        </Notice>
      )}
      {archived > 0 && (
        <Notice tone="neutral" icon={mdiArchiveOutline}>
          Left out because the roller, station or conveyor is archived:{' '}
          {formatCount(archived, 'row')}.
        </Notice>
      )}
      {noteRows.length > 0 && (
        <Notice tone="neutral">
          Left out as headings, notes or totals: {noteRows.length === 1 ? 'row' : 'rows'}{' '}
          {noteRows.join(', ')}.
        </Notice>
      )}
    </>
  );
}

export function ImportPreview({ result }: { result: ImportResult }) {
  const groups = GROUPS.map(({ subject, action, label }) => ({
    label,
    id: `${subject}-${action}`,
    count: result.counts[subject][action],
    items: result.preview.filter((item) => item.subject === subject && item.action === action),
  })).filter(({ count }) => count > 0);
  if (!groups[0]) {
    return (
      <Card isFlush>
        <EmptyState
          icon={mdiCheckAll}
          title="Nothing to import"
          message="The register already matches this file."
        />
      </Card>
    );
  }
  return (
    <Card isFlush>
      <Tabs variant="pills" radius="xl" defaultValue={groups[0].id} keepMounted={false}>
        <Tabs.List px={12} pt={14} pb={4}>
          {groups.map(({ id, label, count }) => (
            <Tabs.Tab key={id} value={id}>
              {label} ({formatNumber(count)})
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {groups.map(({ id, label, count, items }) => (
          <Tabs.Panel key={id} value={id}>
            <SummaryTable
              label={label}
              columns={COLUMNS}
              rows={items}
              getRowId={({ row }) => String(row)}
            />
            {count > items.length && (
              <Text size="sm" c="dimmed" px={20} py={14}>
                The first {items.length} of {formatNumber(count)}.
              </Text>
            )}
          </Tabs.Panel>
        ))}
      </Tabs>
    </Card>
  );
}
