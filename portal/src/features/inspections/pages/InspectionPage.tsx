import { mdiMinusCircleOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import type { Outcome, Schemas } from '../../../shared/api/types';
import {
  Card,
  CardColumns,
  Coordinates,
  DownloadButton,
  FactList,
  OUTCOMES,
  Page,
  QueryState,
  StatTiles,
} from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { useRecordSite, useSite } from '../../../shared/session/workspace';
import { formatConveyor } from '../../../shared/utils/text';
import { buildAnswerItems, listFindings } from '../answerItems';
import { AnswerList } from '../components/AnswerList';
import { downloadInspectionReport, getInspectionQuery } from '../inspectionApi';

type Props = { inspection: Schemas['InspectionDetail'] };

export function InspectionPage() {
  const query = useQuery(getInspectionQuery(useParams().inspectionId!));
  const inspection = query.data;
  useRecordSite(inspection?.siteId);
  return (
    <Page
      title={inspection?.templateName ?? 'Inspection'}
      description={inspection && formatConveyor(inspection.conveyorCode, inspection.conveyorName)}
      parent={{ label: 'Inspections', path: '/inspections' }}
      actions={
        inspection && (
          <DownloadButton download={() => downloadInspectionReport(inspection.id)}>
            PDF report
          </DownloadButton>
        )
      }
    >
      <QueryState query={query} isPage>
        {(inspection) => <InspectionReport inspection={inspection} />}
      </QueryState>
    </Page>
  );
}

function InspectionReport({ inspection }: Props) {
  const items = buildAnswerItems(inspection);
  const findings = listFindings(items);
  const countAnswers = (outcome?: Outcome) =>
    items.filter(({ choice }) => choice?.outcome === outcome).length;
  const outcomeStats = (['ok', 'corrective', 'critical'] as const).map((outcome) => ({
    ...OUTCOMES[outcome],
    tone: outcome,
    value: countAnswers(outcome),
  }));
  const skippedStat = { label: 'Skipped', icon: mdiMinusCircleOutline, value: countAnswers() };
  return (
    <>
      <StatTiles stats={[...outcomeStats, skippedStat]} />
      <CardColumns aside={<InspectionFacts inspection={inspection} />}>
        {findings.length > 0 && (
          <Card title="Findings" isFlush>
            <AnswerList items={findings} showsEvents />
          </Card>
        )}
        <Card title="All answers" isFlush>
          <AnswerList items={items} />
        </Card>
      </CardColumns>
    </>
  );
}

function InspectionFacts({ inspection }: Props) {
  const { formatTime } = useSiteDates();
  return (
    <Card title="Details">
      <FactList
        facts={{
          Technician: inspection.technicianName,
          Site: useSite().name,
          Template: `Version ${inspection.templateVersion}`,
          Started: formatTime(inspection.startedAt),
          Submitted: formatTime(inspection.submittedAt),
          Received: formatTime(inspection.receivedAt),
          Location: <Coordinates lat={inspection.lat} lng={inspection.lng} />,
        }}
      />
    </Card>
  );
}
