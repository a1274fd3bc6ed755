import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiFileAlertOutline, mdiFileTableOutline } from '@mdi/js';

import { describeError, isTransientError } from '../../../../shared/api/errors';
import { Card, EmptyState, IconTile, TitleCell } from '../../../../shared/components';
import type { RegisterImport } from '../../hooks/useRegisterImport';
import { getImportProblem } from '../../importApi';
import { ColumnMatcher } from './ColumnMatcher';
import { hasChanges, ImportCounts } from './ImportCounts';
import { ImportNotices, ImportPreview } from './ImportPreview';
import { ImportQuestion } from './ImportQuestion';
import { RowErrorList } from './RowErrorList';

/** The server's answer to a file that has not been imported: a preview, a question or errors. */
export function ImportReview({ flow }: { flow: RegisterImport }) {
  const { request, result, error } = flow;
  const [isMatching, matching] = useDisclosure();
  const problem = getImportProblem(error);
  const layout = result?.layout ?? problem?.layout;

  function renderOutcome() {
    if (layout && (isMatching || problem?.question === 'columns')) {
      const description = isMatching ? 'Say what each column holds.' : describeError(error);
      return <ColumnMatcher layout={layout} description={description} onAnswer={flow.answer} />;
    }
    if (result) {
      return (
        <>
          <ImportCounts result={result} />
          <ImportNotices result={result} />
          <ImportPreview result={result} />
        </>
      );
    }
    if (problem?.question && problem.question !== 'columns') {
      return (
        <ImportQuestion question={problem.question} problem={problem} onAnswer={flow.answer} />
      );
    }
    if (problem) return <RowErrorList problem={problem} />;
    const isTransient = isTransientError(error);
    return (
      <Card isFlush>
        <div role="alert">
          <EmptyState
            icon={mdiFileAlertOutline}
            tone="critical"
            title={isTransient ? 'The server did not answer' : 'This file cannot be imported'}
            message={describeError(error)}
            action={isTransient && <Button onClick={flow.retry}>Try again</Button>}
          />
        </div>
      </Card>
    );
  }

  return (
    <>
      <Card>
        <Group justify="space-between" pt={4}>
          <TitleCell
            title={request?.file.name ?? ''}
            subtitle={
              layout &&
              `${layout.sheet ? `Sheet “${layout.sheet}”, headers` : 'Headers'} in row ${layout.headerRow}`
            }
            leading={<IconTile icon={mdiFileTableOutline} tone={result ? 'ok' : 'neutral'} />}
          />
          <Group gap={10}>
            {layout && !problem?.question && (
              <Button variant="subtle" onClick={matching.toggle}>
                {isMatching ? 'Keep the columns' : 'Match columns'}
              </Button>
            )}
            <Button variant="default" onClick={flow.reset}>
              Choose another file
            </Button>
            {result && hasChanges(result) && !isMatching && (
              <Button onClick={flow.confirm}>Import</Button>
            )}
          </Group>
        </Group>
      </Card>
      {renderOutcome()}
    </>
  );
}
