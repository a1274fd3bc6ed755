import { Button, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import { Dialog, OutcomePill, QueryState } from '../../../shared/components';
import type { Content } from '../questions';
import { getVersionQuery } from '../templateApi';

interface Props {
  templateId: string;
  version: number;
  /** Undefined while the builder holds unsaved changes, which this would replace. */
  onEdit?: (content: Content) => void;
  onClose: () => void;
}

export function VersionDialog({ templateId, version, onEdit, onClose }: Props) {
  const query = useQuery(getVersionQuery(templateId, version));
  return (
    <Dialog title={`Version ${version}`} size={760} onClose={onClose}>
      <QueryState query={query}>
        {(content) => (
          <Stack gap={18}>
            <Group justify="space-between">
              <Text c="dimmed">{content.name}</Text>
              <Button variant="light" disabled={!onEdit} onClick={() => onEdit?.(content)}>
                {onEdit ? 'Edit from this version' : 'Save your changes to edit from here'}
              </Button>
            </Group>
            {content.questions.map(({ id, text, required, choices }, index) => (
              <div key={id}>
                <Text size="sm" fw={600}>
                  {index + 1}. {text}
                  {!required && ' (optional)'}
                </Text>
                <Group gap={6} mt={6}>
                  {choices.map((choice) => (
                    <OutcomePill key={choice.id} outcome={choice.outcome} label={choice.label} />
                  ))}
                </Group>
              </div>
            ))}
          </Stack>
        )}
      </QueryState>
    </Dialog>
  );
}
