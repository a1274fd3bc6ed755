import { Box, Button, Group, Text } from '@mantine/core';
import { mdiArrowRight } from '@mdi/js';
import { Link, useLocation } from 'react-router';

import { Card, Icon, IconTile } from '../../../shared/components';
import { useSetupGuide } from '../useSetupGuide';

/** Leads on from the page of a finished step, while the site still has steps to do. */
export function NextStepPrompt() {
  const { pathname } = useLocation();
  const { steps, nextStep, doneCount, requiredCount } = useSetupGuide();
  if (!nextStep || !steps.some(({ path, summary }) => summary && pathname.startsWith(path)))
    return null;
  return (
    <Box mt="md" data-print="hidden">
      <Card>
        <Group gap={14} pt={4}>
          <IconTile icon={nextStep.icon} tone="info" />
          <Box flex={1}>
            <Text size="xs" c="dimmed">
              Set-up: {doneCount} of {requiredCount} steps done
            </Text>
            <Text fw={600}>Next: {nextStep.title}</Text>
          </Box>
          <Button
            component={Link}
            to={nextStep.path}
            variant="light"
            rightSection={<Icon path={mdiArrowRight} size={18} />}
          >
            {nextStep.actionLabel}
          </Button>
        </Group>
      </Card>
    </Box>
  );
}
