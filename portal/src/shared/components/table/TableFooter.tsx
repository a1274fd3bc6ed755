import { ActionIcon, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';

import { formatNumber } from '../../utils/text';
import { Icon } from '../Icon';
import classes from './table.module.css';
import { PAGE_SIZE, type TableSource } from './types';

export function TableFooter<Row, Key extends string>({
  source,
}: {
  source: TableSource<Row, Key>;
}) {
  const { rows, totalCount, pageIndex, showPreviousPage, showNextPage } = source;
  const startIndex = pageIndex * PAGE_SIZE;
  const range = [startIndex + 1, startIndex + rows.length].map((index) => formatNumber(index));
  const buttons = [
    { label: 'Previous page', icon: mdiChevronLeft, onClick: showPreviousPage },
    { label: 'Next page', icon: mdiChevronRight, onClick: showNextPage },
  ];
  return (
    <div className={classes.footer} data-print="hidden">
      <Text size="sm" c="dimmed" mr="auto" aria-live="polite">
        {rows.length > 0
          ? `${range.join('–')} of ${formatNumber(totalCount)}`
          : 'Nothing is left on this page'}
      </Text>
      {(pageIndex > 0 || totalCount > PAGE_SIZE) &&
        buttons.map(({ label, icon, onClick }) => (
          <ActionIcon
            key={label}
            variant="default"
            aria-label={label}
            disabled={!onClick}
            onClick={onClick}
          >
            <Icon path={icon} />
          </ActionIcon>
        ))}
    </div>
  );
}
