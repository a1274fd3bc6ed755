import { Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';

import { describeError, hasErrorCode } from '../../../shared/api/errors';
import { Card, DownloadButton, Notice, QueryState } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/text';
import { downloadLabels, getLabelSummaryQuery } from '../labelApi';
import { buildLabelParameters, type LabelOptions } from '../labelOptions';
import { LabelPreview } from './LabelPreview';

const PREVIEW_DELAY_MS = 400;

export function LabelSummaryCard(props: { conveyorId: string; options: LabelOptions }) {
  const { conveyorId, options } = props;
  const [settledOptions] = useDebouncedValue(options, PREVIEW_DELAY_MS);
  const query = useQuery(getLabelSummaryQuery(conveyorId, buildLabelParameters(settledOptions)));
  if (hasErrorCode(query.error, 'invalid_input')) {
    return (
      <Card title="Preview">
        <div role="alert">
          <Notice tone="corrective">{describeError(query.error)}</Notice>
        </div>
      </Card>
    );
  }
  return (
    <Card title="Preview">
      <QueryState query={query}>
        {({ labelCount, sheetCount, firstLabel, lastLabel }) => (
          <Stack>
            <Text fw={600} aria-live="polite">
              {formatCount(labelCount, 'label')} on {formatCount(sheetCount, 'sheet')}
            </Text>
            <LabelPreview title="First label" label={firstLabel} />
            {labelCount > 1 && <LabelPreview title="Last label" label={lastLabel} />}
            <DownloadButton
              download={() => downloadLabels(conveyorId, buildLabelParameters(options))}
            >
              Download PDF
            </DownloadButton>
            <Text size="sm" c="dimmed">
              Print at actual size (100%), on weatherproof labels.
            </Text>
          </Stack>
        )}
      </QueryState>
    </Card>
  );
}
