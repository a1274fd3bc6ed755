import { Progress, Stack, Text, Title } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

import { Card } from '../../../../shared/components';

const TICK_MS = 1000;

export function ImportProgress(props: { uploadedFraction: number; isDryRun: boolean }) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useInterval(() => setElapsedSeconds((seconds) => seconds + 1), TICK_MS, { autoInvoke: true });
  const isUploaded = props.uploadedFraction === 1;
  const percentage = Math.floor(100 * props.uploadedFraction);
  const work = props.isDryRun ? 'Checking every row' : 'Saving the register';
  return (
    <Card>
      <Stack align="center" ta="center" gap={12} py={56}>
        <div role="status">
          <Title order={2}>{isUploaded ? work : 'Uploading the file'}</Title>
        </div>
        <Progress
          aria-label="Upload"
          value={percentage}
          animated={isUploaded}
          size="lg"
          w="100%"
          maw={420}
        />
        <Text size="sm" c="dimmed">
          {isUploaded
            ? `${elapsedSeconds} s so far. A large workbook can take minutes; CSV is quicker.`
            : `${percentage}%`}
        </Text>
      </Stack>
    </Card>
  );
}
