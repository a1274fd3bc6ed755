import { Anchor, Text } from '@mantine/core';
import { mdiPackageVariantClosed } from '@mdi/js';
import { Link } from 'react-router';

import type { Schemas } from '../../../shared/api/types';
import { type Column, IconTile, TextCell, TitleCell } from '../../../shared/components';
import { formatRollerSize } from '../../../shared/utils/idlerLabels';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import type { Part } from '../catalogueApi';

export const PART_COLUMNS: Column<Part, Schemas['PartSort']>[] = [
  {
    label: 'Part',
    sortKey: 'partNumber',
    render: ({ partNumber, itemNumber, archivedAt }) => (
      <TitleCell
        title={partNumber}
        subtitle={itemNumber ? `Item ${itemNumber}` : 'No item number'}
        leading={
          <IconTile icon={mdiPackageVariantClosed} tone={archivedAt ? 'neutral' : 'ok'} size={36} />
        }
      />
    ),
  },
  { label: 'Size', sortKey: 'diameter', render: formatRollerSize },
  { label: 'Bearing', isSecondary: true, render: (part) => <TextCell>{part.bearing}</TextCell> },
  {
    label: 'Rated life',
    sortKey: 'ratedLife',
    isNumeric: true,
    render: (part) => formatCount(part.ratedLifeDays, 'day'),
  },
  {
    label: 'In service',
    sortKey: 'rollerCount',
    firstDirection: 'desc',
    isNumeric: true,
    render: ({ partNumber, rollerCount }) =>
      rollerCount > 0 ? (
        <Anchor
          component={Link}
          to={`/register?${new URLSearchParams({ search: partNumber })}`}
          aria-label={`${formatCount(rollerCount, 'roller')} with ${partNumber}`}
          inherit
          fw={600}
        >
          {formatNumber(rollerCount)}
        </Anchor>
      ) : (
        <Text span inherit c="dimmed">
          None
        </Text>
      ),
  },
];
