import { Button, Group, Stepper } from '@mantine/core';
import { mdiCheckAll, mdiLockOutline } from '@mdi/js';
import { Link } from 'react-router';

import { Card, EmptyState, Page, UnsavedWorkGuard } from '../../../shared/components';
import { useIsAdmin, useSite } from '../../../shared/session/workspace';
import { FileChooser } from '../components/import/FileChooser';
import { hasChanges, ImportCounts } from '../components/import/ImportCounts';
import { ImportNotices } from '../components/import/ImportPreview';
import { ImportProgress } from '../components/import/ImportProgress';
import { ImportReview } from '../components/import/ImportReview';
import { type RegisterImport, useRegisterImport } from '../hooks/useRegisterImport';
import { REGISTER_LINK } from '../paths';

const STEPS = ['Choose a file', 'Check the changes', 'Import'];

export function ImportPage() {
  const site = useSite();
  const isAdmin = useIsAdmin();
  return (
    <Page
      title="Import a register"
      description={`Adds and updates the idlers of ${site.name}. It never deletes, and never overwrites a replacement logged in the field.`}
      parent={REGISTER_LINK}
    >
      {isAdmin ? (
        <ImportSteps />
      ) : (
        <Card isFlush>
          <EmptyState
            icon={mdiLockOutline}
            tone="neutral"
            title="For administrators only"
            message="Ask your site administrator to import the register."
          />
        </Card>
      )}
    </Page>
  );
}

function getStepIndex({ request, result }: RegisterImport): number {
  if (!request) return 0;
  if (request.isDryRun) return 1;
  return result ? STEPS.length : 2;
}

function ImportSteps() {
  const flow = useRegisterImport();
  const { result } = flow;
  return (
    <>
      {result?.isDryRun && hasChanges(result) && <UnsavedWorkGuard />}
      <Stepper active={getStepIndex(flow)} size="sm" iconSize={32} maw={640} my={4}>
        {STEPS.map((label) => (
          <Stepper.Step key={label} label={label} renderRoot={(props) => <div {...props} />} />
        ))}
      </Stepper>
      <CurrentStep flow={flow} />
    </>
  );
}

function CurrentStep({ flow }: { flow: RegisterImport }) {
  const { request, result } = flow;
  if (!request) return <FileChooser onChoose={flow.checkFile} />;
  if (flow.isPending) {
    return <ImportProgress uploadedFraction={flow.uploadedFraction} isDryRun={request.isDryRun} />;
  }
  if (!result || result.isDryRun) return <ImportReview flow={flow} />;
  return (
    <>
      <Card isFlush>
        <div role="status">
          <EmptyState
            icon={mdiCheckAll}
            title="The register is imported"
            message="Phones receive the changes as soon as they are online."
            action={
              <Group gap={10}>
                <Button variant="default" onClick={flow.reset}>
                  Import another file
                </Button>
                <Button component={Link} to={REGISTER_LINK.path}>
                  Open the register
                </Button>
              </Group>
            }
          />
        </div>
      </Card>
      <ImportCounts result={result} />
      <ImportNotices result={result} />
    </>
  );
}
