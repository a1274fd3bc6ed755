import { Button } from '@mantine/core';
import { mdiArchiveOutline, mdiSwapHorizontal } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { CardColumns, Icon, Notice, Page, Pill, QueryState } from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useIsAdmin, useRecordSite } from '../../../shared/session/workspace';
import { SLOT_LABELS } from '../../../shared/utils/idlerLabels';
import { ReplacementDialog } from '../components/rollers/ReplacementDialog';
import { RollerActions } from '../components/rollers/RollerActions';
import { RollerDialog } from '../components/rollers/RollerDialog';
import { RollerFacts } from '../components/rollers/RollerFacts';
import { RollerHistory } from '../components/rollers/RollerHistory';
import { describeRollerStatus } from '../components/rollerStatus';
import { describeLocation } from '../location';
import { REGISTER_LINK } from '../paths';
import { getRollerQuery, type RollerDetail } from '../rollerApi';

export function RollerPage() {
  const query = useQuery(getRollerQuery(useParams().rollerId!));
  const roller = query.data;
  useRecordSite(roller?.station.siteId);
  return (
    <Page
      title={roller ? `${roller.station.code} · ${SLOT_LABELS[roller.slot]} roller` : 'Roller'}
      description={roller && describeLocation(roller.station)}
      parent={REGISTER_LINK}
      badges={roller && <Pill {...describeRollerStatus(roller)} />}
      actions={roller && <PageActions key={roller.id} roller={roller} />}
    >
      {roller?.station.archivedAt && (
        <Notice tone="neutral" icon={mdiArchiveOutline}>
          This roller’s station is archived, so phones no longer list it.
        </Notice>
      )}
      <QueryState query={query} isPage>
        {(roller) => (
          <CardColumns aside={<RollerFacts roller={roller} />}>
            <RollerHistory roller={roller} />
          </CardColumns>
        )}
      </QueryState>
    </Page>
  );
}

function PageActions({ roller }: { roller: RollerDetail }) {
  const isAdmin = useIsAdmin();
  const dialog = useDialog<'replace' | 'edit'>();
  return (
    <>
      <Button
        leftSection={<Icon path={mdiSwapHorizontal} size={18} />}
        onClick={() => dialog.open('replace')}
      >
        Record replacement
      </Button>
      {isAdmin && <RollerActions roller={roller} onEdit={() => dialog.open('edit')} />}
      {dialog.subject === 'replace' && <ReplacementDialog roller={roller} onClose={dialog.close} />}
      {dialog.subject === 'edit' && (
        <RollerDialog station={roller.station} roller={roller} onClose={dialog.close} />
      )}
    </>
  );
}
