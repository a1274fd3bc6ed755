import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { CriticalNotice } from '../../../shared/components/notices';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ButtonRow } from '../../../shared/components/Stack';
import type { LogKind, StationState } from '../../../shared/database/schema';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';
import { isCriticalDraft, useLogDrafts } from '../../../shared/hooks/useLogDrafts';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { useQueueEntries } from '../../../shared/hooks/useSyncState';
import { formatStationLocation } from '../../../shared/utils/idlerText';
import { joinParts } from '../../../shared/utils/text';
import { CrossSectionCard } from '../components/CrossSectionCard';
import { DraftList } from '../components/DraftList';
import { RollerHistory } from '../components/RollerHistory';
import { SpecificationCard } from '../components/SpecificationCard';
import { StationStepper } from '../components/StationStepper';
import { useOpenLogForm } from '../hooks/useOpenLogForm';
import { useStationDetail } from '../hooks/useStations';
import { returnTarget } from '../returnTarget';
import { getDefaultSlot } from '../status';

export function RollerDetailScreen({ route, navigation }: ScreenProps<'RollerDetail'>) {
  const { t } = useTranslation();
  const { stationId, slot, filter = 'all' } = route.params;
  const { data: detail, error, refetch } = useStationDetail(stationId, filter);
  const { data: queueEntries = [] } = useQueueEntries();
  const drafts = useLogDrafts().filter(({ snapshot }) => snapshot.station.id === stationId);
  const refreshControl = useRefreshControl();
  const checkAgain = useCheckAgainAction();
  const openLogForm = useOpenLogForm();

  const title = t('idlers.roller.title');
  if (detail === undefined) return <LoadingScreen title={title} error={error} onRetry={refetch} />;
  const rollers = detail?.station.rollers ?? [];
  const roller = rollers.find((item) => item.slot === slot) ?? rollers[0];
  if (!detail || !roller) {
    return (
      <Screen header={<ScreenHeader title={title} />} refreshControl={refreshControl}>
        <EmptyState
          icon="circle-off-outline"
          tone="neutral"
          title={t('idlers.roller.missingTitle')}
          message={t('idlers.roller.missingMessage')}
          action={checkAgain}
        />
      </Screen>
    );
  }

  const { conveyorCode, station, previous, next } = detail;
  const hasUnsentCritical =
    drafts.some(isCriticalDraft) || queueEntries.some((entry) => entry.isCritical);
  const openForm = (kind: LogKind, faultId: string | null = null) =>
    openLogForm({ kind, faultId, rollerId: roller.id, stationId: station.id });

  function showStation(target: StationState) {
    returnTarget.setState({ station: target });
    navigation.setParams({ stationId: target.id, slot: getDefaultSlot(target) });
  }

  return (
    <Screen
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title={joinParts(station.code, t(`idlers.slots.${roller.slot}`))}
          subtitle={joinParts(conveyorCode, formatStationLocation(station))}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            grow={1}
            label={t('idlers.fault.title')}
            onPress={() => openForm('fault')}
          />
          <Button
            grow={1}
            label={t('idlers.replacement.title')}
            onPress={() => openForm('replacement')}
          />
        </ButtonRow>
      }
    >
      {hasUnsentCritical && <CriticalNotice />}
      <DraftList drafts={drafts} />
      <CrossSectionCard
        rollers={rollers}
        selectedSlot={roller.slot}
        onSelect={(selectedSlot) => navigation.setParams({ slot: selectedSlot })}
        footer={<StationStepper previous={previous} next={next} onSelect={showStation} />}
      />
      <SpecificationCard roller={roller} />
      <RollerHistory roller={roller} onClearFault={(faultId) => openForm('clearance', faultId)} />
    </Screen>
  );
}
