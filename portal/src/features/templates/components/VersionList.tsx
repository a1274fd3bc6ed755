import { Button, Group, Stack } from '@mantine/core';
import { mdiCheck, mdiHistory } from '@mdi/js';

import { Card, EmptyState, IconTile, Pill, TitleCell } from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { formatCount } from '../../../shared/utils/text';
import type { Content } from '../questions';
import type { Template } from '../templateApi';
import { VersionDialog } from './VersionDialog';

export function VersionList(props: { template: Template; onEdit?: (content: Content) => void }) {
  const { template, onEdit } = props;
  const { formatTime } = useSiteDates();
  const dialog = useDialog<number>();
  if (template.versions.length === 0) {
    return (
      <Card isFlush>
        <EmptyState
          icon={mdiHistory}
          tone="neutral"
          title="Not published yet"
          message="Each time you publish, that version is kept here exactly as technicians saw it."
        />
      </Card>
    );
  }
  return (
    <Card title="Published versions" description="A version never changes once it is published.">
      <Stack>
        {template.versions.map(({ version, name, publishedAt, questionCount, inspectionCount }) => {
          const isCurrent = version === template.currentVersion;
          const facts = [
            formatTime(publishedAt),
            formatCount(questionCount, 'question'),
            formatCount(inspectionCount, 'inspection'),
          ];
          return (
            <Group key={version} justify="space-between" wrap="nowrap">
              <TitleCell
                title={`Version ${version} · ${name}`}
                subtitle={facts.join(' · ')}
                leading={<IconTile icon={mdiHistory} tone={isCurrent ? 'ok' : 'neutral'} />}
              />
              <Group wrap="nowrap">
                {isCurrent && <Pill tone="ok" icon={mdiCheck} label="Current" />}
                <Button
                  size="xs"
                  variant="default"
                  aria-label={`View version ${version}`}
                  onClick={() => dialog.open(version)}
                >
                  View
                </Button>
              </Group>
            </Group>
          );
        })}
      </Stack>
      {dialog.subject && (
        <VersionDialog
          templateId={template.id}
          version={dialog.subject}
          onEdit={onEdit}
          onClose={dialog.close}
        />
      )}
    </Card>
  );
}
