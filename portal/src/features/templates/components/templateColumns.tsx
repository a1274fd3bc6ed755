import { Group } from '@mantine/core';

import { type Column, TimeCell, TitleCell } from '../../../shared/components';
import { formatInterval } from '../../../shared/utils/intervals';
import { formatCount, getDistinctConveyorName } from '../../../shared/utils/text';
import type { TemplateSummary } from '../templateApi';
import { TemplateStatusPills } from './TemplateStatusPills';

export const TEMPLATE_SORT_VALUES = {
  conveyor: (template: TemplateSummary) => `${template.conveyorCode} ${template.name}`,
  name: (template: TemplateSummary) => template.name,
  updated: (template: TemplateSummary) => Date.parse(template.updatedAt),
};

export const TEMPLATE_COLUMNS: Column<TemplateSummary, keyof typeof TEMPLATE_SORT_VALUES>[] = [
  {
    label: 'Template',
    sortKey: 'name',
    render: ({ id, name, questionCount }) => (
      <TitleCell
        title={name}
        subtitle={formatCount(questionCount, 'question')}
        to={`/templates/${id}`}
      />
    ),
  },
  {
    label: 'Conveyor',
    sortKey: 'conveyor',
    render: (row) => (
      <TitleCell
        title={row.conveyorCode}
        subtitle={getDistinctConveyorName(row.conveyorCode, row.conveyorName)}
      />
    ),
  },
  {
    label: 'Interval',
    isCompact: true,
    isSecondary: true,
    render: ({ intervalDays }) => (intervalDays ? formatInterval(intervalDays) : 'None'),
  },
  {
    label: 'Status',
    render: (template) => (
      <Group gap={6}>
        <TemplateStatusPills template={template} />
      </Group>
    ),
  },
  {
    label: 'Changed',
    sortKey: 'updated',
    firstDirection: 'desc',
    isCompact: true,
    isSecondary: true,
    render: (template) => <TimeCell timestamp={template.updatedAt} />,
  },
];
