import { Box, Button, RingProgress, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCheck } from '@mdi/js';
import { Link } from 'react-router';

import { Card, IconTile, Page, Pill, QueryState } from '../../../shared/components';
import { useWorkspace } from '../../../shared/session/workspace';
import { colors } from '../../../shared/theme/theme';
import { SiteDialog } from '../../sites';
import { SITE_STEP } from '../steps';
import { useSetupGuide } from '../useSetupGuide';
import classes from './SetupPage.module.css';

export function SetupPage() {
  const { site } = useWorkspace();
  const { query } = useSetupGuide();
  const [isCreatingSite, siteDialog] = useDisclosure();
  const guide = (
    <>
      <ProgressHero />
      <StepList onCreateSite={siteDialog.open} />
    </>
  );
  return (
    <Page title="Set-up guide">
      {site ? (
        <QueryState query={query} isPage>
          {() => guide}
        </QueryState>
      ) : (
        guide
      )}
      {isCreatingSite && <SiteDialog onClose={siteDialog.close} />}
    </Page>
  );
}

function ProgressHero() {
  const { site } = useWorkspace();
  const { nextStep, doneCount, requiredCount } = useSetupGuide();
  const siteTitle = nextStep ? `Get ${site?.name} ready` : `${site?.name} is ready`;
  return (
    <div className={classes.hero}>
      <Box miw={0}>
        <Title order={2} fz={24}>
          {site ? siteTitle : 'Welcome to Beltround'}
        </Title>
        <Text mt={6} maw={560}>
          {nextStep
            ? 'A few steps take you from here to the first inspection. You can stop and come back at any time.'
            : 'Technicians can sign in on their phones and start. Their inspections and events appear here as they arrive.'}
        </Text>
      </Box>
      <RingProgress
        flex="none"
        size={108}
        thickness={9}
        roundCaps={doneCount > 0}
        rootColor={colors.headerTrack}
        sections={[{ value: (100 * doneCount) / requiredCount, color: colors.onPrimary }]}
        label={
          <Text ta="center" fw={700}>
            {doneCount} of {requiredCount}
          </Text>
        }
      />
    </div>
  );
}

function StepList({ onCreateSite }: { onCreateSite: () => void }) {
  const { site } = useWorkspace();
  const { steps, nextStep } = useSetupGuide();
  return (
    <Card isFlush>
      <ol className={classes.steps}>
        {steps.map(({ path, title, description, icon, summary, actionLabel, isOptional }) => {
          const isNext = path === nextStep?.path;
          const pendingTone = isNext ? 'info' : 'neutral';
          return (
            <li key={path} className={classes.step} aria-current={isNext && 'step'}>
              <IconTile icon={icon} tone={summary ? 'ok' : pendingTone} size={48} />
              <Box flex={1}>
                <Text fw={600} fz={16}>
                  {title}
                  {isOptional && ' (optional)'}
                </Text>
                <Text size="sm" c="dimmed">
                  {description}
                </Text>
              </Box>
              {summary && <Pill tone="ok" icon={mdiCheck} label={summary} />}
              {site && (
                <Button component={Link} to={path} variant={isNext ? 'filled' : 'default'}>
                  {summary ? 'Review' : actionLabel}
                </Button>
              )}
              {!site && path === SITE_STEP.path && (
                <Button onClick={onCreateSite}>{actionLabel}</Button>
              )}
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
