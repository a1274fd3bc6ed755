import { Group, Stack, Text, Title } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';

import { Card, CardColumns, DownloadButton, IconTile, Notice } from '../../../../shared/components';
import { useSite } from '../../../../shared/session/workspace';
import { FIELDS } from '../../fields';
import { downloadTemplate } from '../../importApi';
import classes from '../register.module.css';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

export function FileChooser({ onChoose }: { onChoose: (file: File) => void }) {
  const site = useSite();
  const [refusal, setRefusal] = useState<string | null>(null);

  /** Imports the bytes that were previewed, even if the file is edited in between. */
  async function copyFile(file: File): Promise<void> {
    try {
      onChoose(new File([await file.arrayBuffer()], file.name));
    } catch {
      setRefusal(`${file.name} could not be opened. Close it in other programs and try again.`);
    }
  }

  return (
    <CardColumns aside={<ColumnGuide />}>
      <Card>
        <Stack pt={4}>
          <Dropzone
            className={classes.dropzone}
            multiple={false}
            maxSize={MAX_FILE_BYTES}
            inputProps={{ 'aria-label': 'Register file' }}
            onDrop={([file]) => file && void copyFile(file)}
            onReject={({ length }) =>
              setRefusal(
                length > 1
                  ? 'Choose one file at a time.'
                  : 'This file is too large. The limit is 50 MB.',
              )
            }
          >
            <Stack align="center" gap={6}>
              <IconTile icon={mdiTrayArrowUp} tone="ok" size={64} />
              <Title order={2} mt={10}>
                Drop your register here, or click to choose it
              </Title>
              <Text size="sm" c="dimmed">
                XLSX, CSV or tab-separated text, up to 50 MB and 500,000 rows.
                <br />
                You see what would change before anything is saved.
              </Text>
            </Stack>
          </Dropzone>
          {refusal && <Notice tone="critical">{refusal}</Notice>}
        </Stack>
      </Card>
      <Card
        title="No spreadsheet yet?"
        description="Fill in the blank template, with one row for each roller."
      >
        <Group gap={10}>
          {(['xlsx', 'csv'] as const).map((format) => (
            <DownloadButton
              key={format}
              variant="default"
              download={() => downloadTemplate(site.id, format)}
            >
              {`Template as ${format.toUpperCase()}`}
            </DownloadButton>
          ))}
        </Group>
      </Card>
    </CardColumns>
  );
}

function ColumnGuide() {
  return (
    <Card title="Columns" description="In any order. Your own headers usually work.">
      <Stack gap={9}>
        {Object.values(FIELDS).map(({ label, example, isRequired }) => (
          <Group key={label} justify="space-between" gap={4}>
            <Text size="sm" fw={isRequired ? 600 : 400}>
              {label}
              {isRequired && ' *'}
            </Text>
            <Text size="xs" c="dimmed">
              {example}
            </Text>
          </Group>
        ))}
        <Text size="xs" c="dimmed" mt={6}>
          * Required. A part that is new to the catalogue also needs its size, bearing and rated
          life.
        </Text>
      </Stack>
    </Card>
  );
}
