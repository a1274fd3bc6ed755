import { Stack, Text } from '@mantine/core';

import type { Schemas } from '../../../shared/api/types';
import classes from './LabelPreview.module.css';

export function LabelPreview({ title, label }: { title: string; label: Schemas['LabelPreview'] }) {
  return (
    <Stack gap={6}>
      <Text size="sm" c="dimmed">
        {title}
      </Text>
      <figure className={classes.label} aria-label={title}>
        <img
          className={classes.code}
          src={`data:image/svg+xml,${encodeURIComponent(label.qrCodeSvg)}`}
          alt={`QR code of ${label.code}`}
        />
        <Stack gap={2} miw={0}>
          <Text size="sm" fw={700} c="var(--color-primary)">
            {label.heading}
          </Text>
          <Text fz={22} fw={700} lh={1.2}>
            {label.code}
          </Text>
          <Text size="sm" lh={1.3} style={{ whiteSpace: 'pre-line' }}>
            {label.description}
          </Text>
          <Text size="xs" c="dimmed">
            {label.siteName}
          </Text>
        </Stack>
      </figure>
    </Stack>
  );
}
